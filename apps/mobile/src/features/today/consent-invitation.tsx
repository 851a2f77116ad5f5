import { useConsents, useEnsureConsent } from '../../data/consents';
import { showErrorToast } from '../../error-toast';
import { Button } from '../../ui/button';
import { SparklesIcon } from '../../ui/icons';
import { Notice } from '../../ui/notice';

/** Offers written readings. A seeker who has declined gets only a link, not the offer each day. */
export function ConsentInvitation({ onGranted }: { onGranted: () => void }) {
  const { data: consents, isPending } = useConsents();
  const ensureConsent = useEnsureConsent();

  function requestConsent() {
    ensureConsent('ai').then((isGranted) => isGranted && onGranted(), showErrorToast);
  }

  if (isPending) return null;
  if (consents?.ai === 'declined') {
    return (
      <Button
        label="Turn on written readings"
        variant="text"
        icon={SparklesIcon}
        onPress={requestConsent}
      />
    );
  }
  return (
    <Notice
      title="Would you like it written out?"
      text="An AI can turn these facts into a forecast and a tip each morning."
    >
      <Button label="See what is shared" variant="outline" onPress={requestConsent} />
    </Notice>
  );
}
