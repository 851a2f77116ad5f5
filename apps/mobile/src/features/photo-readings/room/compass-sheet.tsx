import { SECTOR_NAMES } from '@fsf/lore/names';
import { getDirectionAtBearing, normalizeBearing } from '@fsf/metaphysics';

import { useCompassHeading } from '../../../data/compass';
import { Button } from '../../../ui/button';
import { CompassNotice } from '../../../ui/compass-notice';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

type Props = { onChoose: (bearing: number) => void; onClose: () => void };

export function CompassSheet({ onChoose, onClose }: Props) {
  const heading = useCompassHeading(true);
  const bearing =
    heading.status === 'active' ? normalizeBearing(Math.round(heading.degrees)) : undefined;

  return (
    <Sheet isOpen title="Which way did you face?" onClose={onClose}>
      <Text color="secondary">
        Hold the phone flat, and point its top edge the way that the camera looked.
      </Text>
      <CompassNotice {...heading} />
      {bearing !== undefined && (
        <>
          <Stack align="center">
            <Text variant="numeral">{`${bearing}°`}</Text>
            <Text variant="label">{SECTOR_NAMES[getDirectionAtBearing(bearing)]}</Text>
          </Stack>
          <Button label="Use this facing" onPress={() => onChoose(bearing)} />
        </>
      )}
    </Sheet>
  );
}
