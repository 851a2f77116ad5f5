import { normalizeBearing } from '@fsf/metaphysics';
import type { FacingBasis } from '@fsf/metaphysics/home';
import { averageBearings } from '@fsf/metaphysics/home/advice';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCompassHeading } from '../../../data/compass';
import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { CompassNotice } from '../../../ui/compass-notice';
import { CompassIcon } from '../../../ui/icons';
import { Notice } from '../../../ui/notice';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { Luopan } from './luopan';

const STANDING_INSTRUCTIONS: Record<FacingBasis, string> = {
  building: 'Stand at the building’s street side with your back to the wall, looking out.',
  door: 'Stand just inside your open front door, looking straight out.',
  window: 'Stand square to your main window or balcony, looking out.',
};

/** Metal bends the reading at one spot, so each reading is taken at another. */
const READING_INSTRUCTIONS = [
  'Hold the phone flat, pointing straight ahead, away from metal.',
  'Take one step to the left, still looking the same way.',
  'Take two steps to the right, still looking the same way.',
];
const LUOPAN_SIZE = 248;
const READING_COUNT = READING_INSTRUCTIONS.length;

type Props = {
  basis: FacingBasis;
  /** The bearing that the dial shows while the sensor is off. */
  degrees: number | undefined;
  onMeasure: (degrees: number) => void;
};

export function CompassGuide({ basis, degrees, onMeasure }: Props) {
  const { haptics } = useServices().device;
  const [readings, setReadings] = useState<number[]>();
  const isMeasuring = readings !== undefined && readings.length < READING_COUNT;
  // At rest the dial is smaller, which keeps the fields below it in view.
  const { height: windowHeight } = useWindowDimensions();
  const compass = useCompassHeading(isMeasuring);

  function takeReading(heading: number) {
    const nextReadings = [...(readings ?? []), heading];
    setReadings(nextReadings);
    haptics.playEffect('selection');
    if (nextReadings.length === READING_COUNT) onMeasure(averageBearings(nextReadings).degrees);
  }

  return (
    <Stack gap="md">
      <Text color="secondary">{STANDING_INSTRUCTIONS[basis]}</Text>
      <Luopan
        size={isMeasuring ? LUOPAN_SIZE : Math.min(LUOPAN_SIZE, windowHeight * 0.23)}
        degrees={
          compass.status === 'active' ? normalizeBearing(Math.round(compass.degrees)) : degrees
        }
      />
      {compass.status === 'active' && isMeasuring && (
        <>
          <Text align="center" aria-live="polite">
            {READING_INSTRUCTIONS[readings.length]}
          </Text>
          <Button
            label={`Take reading ${readings.length + 1} of ${READING_COUNT}`}
            onPress={() => takeReading(compass.degrees)}
          />
        </>
      )}
      <CompassNotice {...compass} />
      {isMeasuring && (
        <Button label="Type it instead" variant="text" onPress={() => setReadings(undefined)} />
      )}
      {readings?.length === READING_COUNT && <MeasurementResult readings={readings} />}
      {compass.status === 'idle' && (
        <Button
          label={readings ? 'Measure again' : 'Measure with the compass'}
          variant="outline"
          icon={CompassIcon}
          onPress={() => setReadings([])}
        />
      )}
    </Stack>
  );
}

function MeasurementResult({ readings }: { readings: readonly number[] }) {
  const { degrees, spread, isScattered } = averageBearings(readings);

  if (!isScattered) return <Notice text={`Your three readings agree, and average ${degrees}°.`} />;
  return (
    <Notice
      kind="failed"
      title={`Your readings differ by ${spread}°`}
      text="Metal or wiring nearby may be pulling the needle. Move away from cars, railings and door frames, then measure again."
    />
  );
}
