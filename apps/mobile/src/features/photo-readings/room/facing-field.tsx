import { formatSector } from '@fsf/lore/names';
import { getDirectionAtBearing } from '@fsf/metaphysics';
import { useState } from 'react';

import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { CompassIcon } from '../../../ui/icons';
import { TextField } from '../../../ui/text-field';
import { CompassSheet } from './compass-sheet';
import { facingFieldSchema } from './room-form';

type Props = { value: string; onChange: (value: string) => void; error?: string };

export function FacingField(field: Props) {
  const { compass } = useServices().device;
  const [isCompassOpen, setIsCompassOpen] = useState(false);
  const facing = facingFieldSchema.safeParse(field.value).data;
  const hint =
    facing === undefined
      ? 'The way that the camera looked: 0 is north, 90 is east.'
      : `The photo looks ${formatSector(getDirectionAtBearing(facing))}.`;

  function chooseBearing(bearing: number) {
    field.onChange(String(bearing));
    setIsCompassOpen(false);
  }

  return (
    <>
      <TextField
        label="Facing in degrees (optional)"
        hint={hint}
        inputMode="numeric"
        maxLength={3}
        {...field}
      />
      {compass && (
        <Button
          label="Use the compass"
          variant="outline"
          icon={CompassIcon}
          onPress={() => setIsCompassOpen(true)}
        />
      )}
      {isCompassOpen && (
        <CompassSheet onChoose={chooseBearing} onClose={() => setIsCompassOpen(false)} />
      )}
    </>
  );
}
