import {
  getDirectionAtBearing,
  getDirectionBearing,
  parseDay,
  type Direction,
} from '@fsf/metaphysics';
import type { Layout } from '@fsf/metaphysics/home';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useToday } from '../../../data/today';
import { Button } from '../../../ui/button';
import { ChoiceChips } from '../../../ui/choice-chips';
import { DirectionPicker } from '../../../ui/direction-picker';
import { DiscardGuard } from '../../../ui/discard-guard';
import { FormField } from '../../../ui/form-field';
import { Grid } from '../../../ui/grid';
import { SunriseIcon } from '../../../ui/icons';
import { NavBar } from '../../../ui/nav-bar';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { TermButton } from '../../../ui/term-button';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { CompassGuide } from './compass-guide';
import {
  createFacingFormSchema,
  type FacingFormInput,
  type FacingFormOutput,
} from './facing-form-schema';
import { FacingSideField } from './facing-side-field';

const BASIS_OPTIONS = [
  { value: 'building', label: 'Street side' },
  { value: 'door', label: 'Front door' },
  { value: 'window', label: 'Main window' },
] as const;

const PERIOD_OPTIONS = [
  { value: 'completion', label: 'When it was built' },
  { value: 'move_in', label: 'When I moved in' },
] as const;

type Props = {
  layout: Layout;
  defaultValues: FacingFormInput;
  stepLabel?: string;
  submitLabel: string;
  /** True from a valid submission until the screen is left. */
  isSaving: boolean;
  onSubmit: (values: FacingFormOutput) => void;
};

export function FacingForm({
  layout,
  defaultValues,
  stepLabel,
  submitLabel,
  isSaving,
  onSubmit,
}: Props) {
  const schema = createFacingFormSchema(parseDay(useToday()).year);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const { isDirty, isSubmitted } = formState;
  const [facing, periodBasis] = useWatch({ control, name: ['facing', 'periodBasis'] });
  const degrees = schema.shape.facing.shape.degrees.safeParse(facing.degrees).data;
  const [isEstimating, setIsEstimating] = useState(false);

  function setDegrees(value: number | string, isEstimate = false) {
    setValue('facing.degrees', String(value), { shouldDirty: true, shouldValidate: isSubmitted });
    setValue('facing.isEstimate', isEstimate);
  }

  function estimateDirection(direction: Direction) {
    setDegrees(getDirectionBearing(direction), true);
    setIsEstimating(false);
  }

  return (
    <Screen
      header={
        <NavBar title="Facing" right={<TermButton term="facing" />} fallbackHref="/planner" />
      }
      footer={
        <Button
          label={submitLabel}
          isBusy={isSaving}
          onPress={() => void handleSubmit(onSubmit)()}
        />
      }
    >
      <DiscardGuard hasChanges={isDirty && !isSaving} />
      <Stack gap="xs">
        {stepLabel ? <Text variant="label">{stepLabel}</Text> : null}
        <Text variant="heading">Which way does it face?</Text>
      </Stack>
      <FormField control={control} name="facing.basis">
        {(field) => <ChoiceChips label="Measure from" options={BASIS_OPTIONS} {...field} />}
      </FormField>
      <CompassGuide basis={facing.basis} degrees={degrees} onMeasure={setDegrees} />
      <Stack>
        <Grid columnCount={2} gap="md">
          <FormField control={control} name="facing.degrees">
            {(field) => (
              <TextField
                {...field}
                label="Degrees"
                hint={facing.isEstimate ? 'A rough figure' : 'From magnetic north'}
                inputMode="decimal"
                maxLength={5}
                onChange={setDegrees}
              />
            )}
          </FormField>
          <FormField control={control} name="periodYear">
            {(field) => (
              <TextField
                {...field}
                label={periodBasis === 'completion' ? 'Year built' : 'Year moved in'}
                hint="Optional, for its stars"
                inputMode="numeric"
                maxLength={4}
              />
            )}
          </FormField>
        </Grid>
        <Button
          label="I only know it roughly"
          variant="text"
          icon={SunriseIcon}
          onPress={() => setIsEstimating(true)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      </Stack>
      {facing.basis !== 'door' && (
        <FormField control={control} name="facing.side">
          {({ value, onChange }) => (
            <FacingSideField
              label={facing.basis === 'window' ? 'Window on the plan' : 'Street on the plan'}
              layout={layout}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="periodBasis">
        {(field) => (
          <ChoiceChips
            label="Date the home from"
            hint="Most schools use the year it was built."
            options={PERIOD_OPTIONS}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="name">
        {(field) => <TextField label="Name of this home" {...field} />}
      </FormField>
      <Sheet
        isOpen={isEstimating}
        title="Roughly which way?"
        onClose={() => setIsEstimating(false)}
      >
        <DirectionPicker
          label="Looking out, you face"
          hint="The sun rises in the east and sets in the west. Measure when you are next at home."
          value={degrees === undefined ? undefined : getDirectionAtBearing(degrees)}
          onChange={estimateDirection}
        />
      </Sheet>
    </Screen>
  );
}
