import type { ConsentKind } from '@fsf/contract/consents';

import { getErrorMessage } from '../../data/api-error';
import { useConsents, useSetConsent } from '../../data/consents';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

function getConsentCopy(kind: ConsentKind, aiProviderName: string) {
  switch (kind) {
    case 'ai':
      return {
        title: 'Let an AI write your readings?',
        paragraphs: [
          `Readings and the master’s replies are written by an outside AI, from ${aiProviderName}.`,
          'It is sent your calculated chart, the day’s facts, the types and directions of your rooms, and any question, message or photo that you submit. We never add your name or e-mail address.',
          'The calculators work either way, and you can change your mind in Settings.',
        ],
      };
    case 'palm':
      return {
        title: 'May we measure your hand?',
        paragraphs: [
          'To read a palm, our server measures the outline and creases of the hand in your photo. The measurements are never used to identify anyone.',
          'The photo and its measurements are kept until you delete the reading, withdraw this consent in Settings, or delete your account.',
        ],
      };
  }
}

type Props = { kind: ConsentKind; onClose: (isGranted: boolean) => void };

export function ConsentSheet({ kind, onClose }: Props) {
  const setConsent = useSetConsent();
  const { title, paragraphs } = getConsentCopy(
    kind,
    useConsents().data?.aiProviderName ?? 'our provider',
  );

  function grantConsent() {
    setConsent.mutate({ kind, granted: true }, { onSuccess: () => onClose(true) });
  }

  // Nothing is shared without a grant, so declining does not wait for the server to record it.
  function declineConsent() {
    setConsent.mutate({ kind, granted: false });
    onClose(false);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={() => onClose(false)}
      footer={
        <>
          <Button label="I agree" isBusy={setConsent.isPending} onPress={grantConsent} />
          <Button
            label="Not now"
            variant="text"
            isDisabled={setConsent.isPending}
            onPress={declineConsent}
          />
        </>
      }
    >
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {setConsent.isError && <Notice kind="failed" text={getErrorMessage(setConsent.error)} />}
    </Sheet>
  );
}
