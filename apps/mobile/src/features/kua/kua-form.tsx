import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useToday } from '../../data/today';
import { Button } from '../../ui/button';
import { ChoiceChips } from '../../ui/choice-chips';
import { FormField } from '../../ui/form-field';
import { GENDER_OPTIONS } from '../../ui/gender-options';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Seal } from '../../ui/seal';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { createKuaInputSchema, type KuaInput } from './kua-input';

type Props = {
  initialInput: KuaInput | null;
  onSubmit: (input: KuaInput) => void;
  onBack?: () => void;
};

export function KuaForm({ initialInput, onSubmit, onBack }: Props) {
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { control, handleSubmit } = useForm<KuaInput>({
    resolver: zodResolver(createKuaInputSchema(today)),
    defaultValues: initialInput ?? { birthYear: '', isBeforeSpring: false },
  });
  const submitForm = () => void handleSubmit((input) => onSubmit(input))();

  return (
    <Screen
      header={<NavBar title="Kua" onBack={onBack} right={<TermButton term="kua" />} />}
      footer={<Button label="Find my directions" onPress={submitForm} />}
    >
      <Stack gap="md" align="center" style={{ paddingBottom: SPACING.sm }}>
        {!isNarrow && <Seal character="卦" size={56} />}
        <Text variant="title" align="center" style={{ marginTop: SPACING.md }}>
          Which way is yours?
        </Text>
        <Text variant="reading" color="secondary" align="center">
          Your Kua number names four directions to face, and four to turn from.
        </Text>
      </Stack>
      <FormField control={control} name="birthYear">
        {(field) => (
          <TextField
            {...field}
            label="Birth year"
            placeholder="Year"
            inputMode="numeric"
            maxLength={4}
            onSubmitEditing={submitForm}
          />
        )}
      </FormField>
      <FormField control={control} name="gender">
        {(field) => <ChoiceChips {...field} label="Gender" options={GENDER_OPTIONS} />}
      </FormField>
      <FormField control={control} name="isBeforeSpring">
        {(field) => (
          <SwitchRow
            {...field}
            label="Born before 4 February"
            hint="The Chinese year starts then, so you count from the year before."
          />
        )}
      </FormField>
    </Screen>
  );
}
