import type { PalmInputs } from '@fsf/contract/palm';
import { useState } from 'react';

import { usePagedRecords } from '../../../data/records';
import { ChoiceChips } from '../../../ui/choice-chips';
import { CaptureScreen } from '../capture/capture-screen';
import { PalmGuide } from './palm-guide';

const HAND_OPTIONS = [
  { value: 'own', label: 'My hand' },
  { value: 'afresh', label: 'My hand, read afresh' },
  { value: 'other', label: 'Someone else’s hand' },
] as const;

const HAND_HINTS: Record<PalmInputs['hand'], string> = {
  own: 'Each hand keeps the traits from its first reading, so a new photo won’t change your fortune.',
  afresh: 'This photo will replace the traits that were kept for this hand.',
  other: 'Ask them first. Your chart is left out, and your own traits stay as they are.',
};

export function PalmCaptureScreen() {
  const [hand, setHand] = useState<PalmInputs['hand']>('own');
  const hasEarlierReading = usePagedRecords('reading', 'palm').records.some(
    ({ data }) => data.status === 'done',
  );
  const options = HAND_OPTIONS.filter(({ value }) => value !== 'afresh' || hasEarlierReading);

  return (
    <CaptureScreen
      kind="palm"
      guide={<PalmGuide />}
      validateFields={(onValid) => onValid({ kind: 'palm', inputs: { hand } })}
    >
      <ChoiceChips
        label="Whose hand is this?"
        hint={HAND_HINTS[hand]}
        options={options}
        value={hand}
        onChange={setHand}
      />
    </CaptureScreen>
  );
}
