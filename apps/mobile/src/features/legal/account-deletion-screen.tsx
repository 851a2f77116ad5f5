import { useRouter } from 'expo-router';

import { useSession } from '../../data/client-context';
import { Button } from '../../ui/button';
import { LegalDocument, type LegalText } from './legal-document';

const DELETION_GUIDE: LegalText = {
  title: 'Delete your account',
  summary:
    'You can delete your Feng Shui Fortune account here, without installing the app. Sign in, so that we know it is yours, and confirm.',
  sections: [
    {
      title: 'What is deleted',
      paragraphs: [
        'Your account, profile, readings, chat, photos, hand measurements, homes, saved people and record of purchases are erased at once. This cannot be undone.',
        'Your other devices erase their copies when they next connect. Copies in our backups expire within 30 days.',
      ],
    },
    {
      title: 'Cancel a subscription first',
      paragraphs: [
        'Deleting your account does not cancel a subscription. Cancel it where you bought it, or it will keep renewing. The store keeps its own record of your payments.',
      ],
    },
  ],
};

/** The public page that Google Play requires for deletion requests. */
export function AccountDeletionScreen() {
  const { account } = useSession();
  const router = useRouter();

  const footer = account ? (
    <Button label="Continue to deletion" onPress={() => router.push('/settings/delete-account')} />
  ) : (
    <Button label="Sign in to continue" onPress={() => router.push('/sign-in')} />
  );
  return <LegalDocument text={DELETION_GUIDE} footer={footer} />;
}
