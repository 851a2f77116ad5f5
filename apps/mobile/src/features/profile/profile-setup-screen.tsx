import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useSignOut } from '../../data/account-actions';
import type { ProfileDetails } from '../../data/profile';
import { Button } from '../../ui/button';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ChartReveal } from './chart-reveal';
import { ProfileFields, useProfileForm } from './profile-fields';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  const router = useRouter();
  const signOut = useSignOut();
  const [details, setDetails] = useState<ProfileDetails>();

  if (details) return <ChartReveal details={details} onEdit={() => setDetails(undefined)} />;
  return (
    <Screen
      header={
        <NavBar
          leading="none"
          right={
            <Button
              label="Sign out"
              variant="text"
              onPress={() => signOut.mutate({ discardEdits: true })}
            />
          }
        />
      }
      footer={
        <Button
          label="Reveal my chart"
          onPress={() => void form.handleSubmit((values) => setDetails(values))()}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="title">When were you born?</Text>
        <Text color="secondary">
          Your birth date gives your animal, element and best directions.
        </Text>
      </Stack>
      <ProfileFields form={form} />
      {/* Settings needs a profile, which someone under the minimum age cannot save. */}
      <Button
        label="Delete this account"
        variant="text"
        onPress={() => router.push('/settings/delete-account')}
      />
    </Screen>
  );
}
