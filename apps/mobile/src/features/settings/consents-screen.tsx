import type { ConsentKind } from '@fsf/contract/consents';
import { useState } from 'react';

import { getErrorMessage } from '../../data/api-error';
import { useConsents, useEnsureConsent, useSetConsent } from '../../data/consents';
import { showErrorToast } from '../../error-toast';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';

export function ConsentsScreen() {
  const { data: consents, error, refetch } = useConsents();

  return (
    <Screen header={<NavBar title="Consents" fallbackHref="/settings" />}>
      <Text color="secondary">
        The calculators, calendar and home planner work without either of these.
      </Text>
      {error && (
        <Notice kind="failed" text={getErrorMessage(error)} onRetry={() => void refetch()} />
      )}
      {!consents && !error && <Skeleton />}
      {consents?.aiProviderName && (
        <ConsentSwitch
          kind="ai"
          isGranted={consents.ai === 'granted'}
          label="AI writing"
          hint={`Your chart, questions and photos go to ${consents.aiProviderName}, without your name.`}
          withdrawalEffect="No new readings or replies will be written. Those in History stay."
        />
      )}
      {consents?.aiProviderName === null && (
        <Panel>
          <Text variant="strong">AI writing</Text>
          <Text variant="note">
            Readings are written on our own server, so nothing goes to an outside AI.
          </Text>
        </Panel>
      )}
      {consents && (
        <ConsentSwitch
          kind="palm"
          isGranted={consents.palm === 'granted'}
          label="Palm measurements"
          hint="Our server measures the hand in a photo that you submit."
          withdrawalEffect="Your palm photos, measurements and palm readings will be deleted."
        />
      )}
    </Screen>
  );
}

type Props = {
  kind: ConsentKind;
  isGranted: boolean;
  label: string;
  hint: string;
  withdrawalEffect: string;
};

function ConsentSwitch({ kind, isGranted, label, hint, withdrawalEffect }: Props) {
  const ensureConsent = useEnsureConsent();
  const setConsent = useSetConsent();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Panel>
      <SwitchRow
        label={label}
        hint={hint}
        value={isGranted}
        onChange={(isOn) =>
          isOn ? void ensureConsent(kind).catch(showErrorToast) : setIsConfirming(true)
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Withdraw this consent?"
        message={withdrawalEffect}
        confirmLabel="Withdraw"
        isBusy={setConsent.isPending}
        onConfirm={() =>
          setConsent.mutate(
            { kind, granted: false },
            { onError: showErrorToast, onSettled: () => setIsConfirming(false) },
          )
        }
        onCancel={() => setIsConfirming(false)}
      />
    </Panel>
  );
}
