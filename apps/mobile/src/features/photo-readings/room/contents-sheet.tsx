import type { RoomCorrection, RoomFacts } from '@fsf/contract/room';
import { CLUTTER_NAMES, FURNISHING_NAMES } from '@fsf/lore/room';
import { CLUTTER_LEVELS, FURNISHINGS } from '@fsf/metaphysics';
import { useForm } from 'react-hook-form';

import { ChoiceChips } from '../../../ui/choice-chips';
import { FormField } from '../../../ui/form-field';
import { MultiChoiceChips } from '../../../ui/multi-choice-chips';
import { CorrectionSheet } from '../result/correction-sheet';
import type { Correction } from '../result/use-correction';

const FURNISHING_OPTIONS = FURNISHINGS.map((value) => ({ value, label: FURNISHING_NAMES[value] }));
const CLUTTER_OPTIONS = CLUTTER_LEVELS.map((value) => ({ value, label: CLUTTER_NAMES[value] }));

type Props = {
  facts: RoomFacts;
  correction: Correction;
  onConfirm: (contents: RoomCorrection) => void;
  onClose: () => void;
};

export function ContentsSheet({
  facts: { contents, correctionCount },
  correction,
  onConfirm,
  onClose,
}: Props) {
  const { control, formState, getValues } = useForm<RoomCorrection>({
    defaultValues: {
      furnishings: contents.items.map(({ furnishing }) => furnishing),
      clutter: contents.clutter,
    },
  });

  return (
    <CorrectionSheet
      title="What’s in this room?"
      submitLabel="Update the reading"
      correction={correction}
      correctionCount={correctionCount}
      canSubmit={formState.isDirty}
      onSubmit={() => onConfirm(getValues())}
      onClose={onClose}
    >
      <FormField control={control} name="furnishings">
        {(field) => (
          <MultiChoiceChips
            label="Furniture and fittings"
            options={FURNISHING_OPTIONS}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="clutter">
        {(field) => <ChoiceChips label="How full it feels" options={CLUTTER_OPTIONS} {...field} />}
      </FormField>
    </CorrectionSheet>
  );
}
