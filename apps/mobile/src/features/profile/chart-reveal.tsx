import { useSaveProfile, type ProfileDetails } from '../../data/profile';
import { showErrorToast } from '../../error-toast';
import { Button } from '../../ui/button';
import { ChartOverview } from './chart-overview';

export function ChartReveal({ details, onEdit }: { details: ProfileDetails; onEdit: () => void }) {
  const saveProfile = useSaveProfile();
  const submitProfile = () => saveProfile.mutate(details, { onError: showErrorToast });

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
