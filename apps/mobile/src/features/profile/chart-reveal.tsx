import { getErrorMessage } from '../../data/api-error';
import { useSaveProfile, type ProfileDetails } from '../../data/profile';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { ChartOverview } from './chart-overview';

export function ChartReveal({ details, onEdit }: { details: ProfileDetails; onEdit: () => void }) {
  const saveProfile = useSaveProfile();
  const submitProfile = () =>
    saveProfile.mutate(details, { onError: (error) => showToast(getErrorMessage(error), 'error') });

  return (
    <ChartOverview
      details={details}
      onBack={onEdit}
      footer={
        <>
          <Button
            label="Save and see today"
            isBusy={saveProfile.isPending}
            onPress={submitProfile}
          />
          <Button label="Change my details" variant="text" onPress={onEdit} />
        </>
      }
    />
  );
}
