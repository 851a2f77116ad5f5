import type { Kua, Sector, StarChart } from '@fsf/metaphysics';
import { View } from 'react-native';

import { NineGrid } from '../../ui/nine-grid';
import { StarCell } from './star-cell';

type Props = {
  label: string;
  kua: Kua;
  stars: StarChart;
  selectedSector: Sector | undefined;
  onSelect: (sector: Sector) => void;
};

export function StarGrid({ label, kua, stars, selectedSector, onSelect }: Props) {
  return (
    <View role="group" aria-label={label}>
      <NineGrid
        renderCell={(sector) => (
          <StarCell
            kua={kua}
            sector={sector}
            star={stars[sector]}
            isSelected={sector === selectedSector}
            onPress={() => onSelect(sector)}
          />
        )}
      />
    </View>
  );
}
