import { getSectorGrid, type Direction, type Sector } from '@fsf/metaphysics';
import { Fragment, type ReactNode } from 'react';

import { Grid } from './grid';

type Props = {
  /** The sector at the bottom center. The default puts south at the top, as published charts do. */
  bottom?: Direction;
  renderCell: (sector: Sector) => ReactNode;
};

export function NineGrid({ bottom = 'N', renderCell }: Props) {
  return (
    <Grid columnCount={3}>
      {getSectorGrid(bottom).map((sector) => (
        <Fragment key={sector}>{renderCell(sector)}</Fragment>
      ))}
    </Grid>
  );
}
