import { useSaveProfile } from '../../data/profile';
import { useSeeker } from '../../data/seeker';
import { showErrorToast } from '../../error-toast';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { ProfileFields, useProfileForm } from './profile-fields';

export function EditProfileScreen() {
  const form = useProfileForm(useSeeker().profile);
  const saveProfile = useSaveProfile();
  const goBack = useGoBack('/settings');
  const submitForm = form.handleSubmit((details) =>
    saveProfile.mutate(details, {
      onSuccess: () => {
        showToast('Profile saved');
        goBack();
      },
      onError: showErrorToast,
    }),
  );

  return (
    <Screen
      header={<NavBar title="Edit profile" fallbackHref="/settings" />}
      footer={
        <Button label="Save" isBusy={saveProfile.isPending} onPress={() => void submitForm()} />
      }
    >
      <ProfileFields form={form} />
      <DiscardGuard
        hasChanges={form.formState.isDirty && (saveProfile.isIdle || saveProfile.isError)}
      />
    </Screen>
  );
}
