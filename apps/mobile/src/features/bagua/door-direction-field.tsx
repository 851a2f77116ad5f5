import { formatSector } from '@fsf/lore/names';
import { getDirectionAtBearing, type Direction } from '@fsf/metaphysics';
import { useState } from 'react';

import { useCompassHeading } from '../../data/compass';
import { Button } from '../../ui/button';
import { CompassNotice } from '../../ui/compass-notice';
import { DirectionPicker } from '../../ui/direction-picker';
import { CompassIcon } from '../../ui/icons';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';

type Props = { value: Direction | undefined; onChange: (direction: Direction) => void };

export function DoorDirectionField({ value, onChange }: Props) {
  const [isCompassOn, setIsCompassOn] = useState(false);
  const compass = useCompassHeading(isCompassOn);
  const measured = compass.status === 'active' ? getDirectionAtBearing(compass.degrees) : undefined;

  function selectDirection(direction: Direction) {
    setIsCompassOn(false);
    onChange(direction);
  }

  return (
    <Stack gap="sm">
      <DirectionPicker
        label="The front door faces"
        hint="Stand inside the door, looking out."
        value={value}
        onChange={selectDirection}
      />
      <CompassNotice {...compass} />
      {measured && (
        <Notice
          title={`You are facing ${formatSector(measured)}`}
          text="Hold your phone flat, pointing out through the door."
        >
          <Button
            label={`Use ${formatSector(measured)}`}
            onPress={() => selectDirection(measured)}
          />
        </Notice>
      )}
      {compass.status !== 'unsupported' && (
        <Button
          variant="text"
          icon={CompassIcon}
          label={isCompassOn ? 'Close the compass' : 'Measure with the compass'}
          onPress={() => setIsCompassOn(!isCompassOn)}
        />
      )}
    </Stack>
  );
}
