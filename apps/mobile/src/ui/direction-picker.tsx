import { SECTOR_NAMES } from '@fsf/lore/names';
import type { Direction } from '@fsf/metaphysics';
import { View } from 'react-native';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { CompassIcon } from './icons';
import { NineGrid } from './nine-grid';
import { Stack } from './stack';
import { useLargeText } from './use-large-text';

type Props = FieldProps & {
  value: Direction | undefined;
  onChange: (direction: Direction) => void;
};

/** With large text the grid becomes a list, which has no center. */
function CenterCell() {
  if (useLargeText()) return null;
  return (
    <Stack align="center" justify="center" style={{ flexGrow: 1 }}>
      <Icon icon={CompassIcon} color="outline" />
    </Stack>
  );
}

export function DirectionPicker({ label, hint, error, value, onChange }: Props) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        <NineGrid
          renderCell={(sector) =>
            sector === 'C' ? (
              <CenterCell />
            ) : (
              <Chip
                role="radio"
                isInGrid
                label={SECTOR_NAMES[sector]}
                isSelected={sector === value}
                onPress={() => onChange(sector)}
              />
            )
          }
        />
      </View>
    </Field>
  );
}
