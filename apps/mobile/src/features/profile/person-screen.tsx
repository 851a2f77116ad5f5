import { createPersonFormSchema, type Person } from '@fsf/contract/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useSavePerson } from '../../data/people';
import { useRecord } from '../../data/records';
import { useToday } from '../../data/today';
import { showErrorToast } from '../../error-toast';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormField } from '../../ui/form-field';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useGoBack } from '../../ui/use-go-back';
import { BirthDateFields, BirthTimeFields } from './birth-fields';

/** With `?next=compatibility`, saving opens the new person's result instead of going back. */
export function NewPersonScreen() {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [id] = useState(randomUUID);
  const router = useRouter();
  const goBack = useGoBack('/compatibility');
  const openResult = () => router.replace(`/compatibility/${id}`);
  return <PersonForm id={id} onSaved={next === 'compatibility' ? openResult : goBack} />;
}

export function EditPersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useRecord('person', id);
  const goBack = useGoBack('/compatibility');
  if (!person) return <Redirect href="/compatibility" />;
  return <PersonForm id={id} person={person} onSaved={goBack} />;
}

function PersonForm({ id, person, onSaved }: { id: string; person?: Person; onSaved: () => void }) {
  const savePerson = useSavePerson();
  const form = useForm({
    resolver: zodResolver(createPersonFormSchema(useToday())),
    defaultValues: person ?? { name: '', birthDate: '' },
  });
  const submitForm = form.handleSubmit((details) =>
    savePerson.mutate(
      { id, person: { ...details, createdAt: person?.createdAt ?? new Date().toISOString() } },
      { onSuccess: onSaved, onError: showErrorToast },
    ),
  );

  return (
    <Screen
      header={
        <NavBar title={person ? 'Edit person' : 'Add a person'} fallbackHref="/compatibility" />
      }
      footer={
        <Button label="Save" isBusy={savePerson.isPending} onPress={() => void submitForm()} />
      }
    >
      <FormProvider {...form}>
        <FormField control={form.control} name="name">
          {(field) => (
            <TextField label="Name" autoCapitalize="words" autoComplete="off" {...field} />
          )}
        </FormField>
        <BirthDateFields isGenderOptional />
        <BirthTimeFields />
      </FormProvider>
      <DiscardGuard
        hasChanges={form.formState.isDirty && (savePerson.isIdle || savePerson.isError)}
      />
    </Screen>
  );
}
