import type { ChallengeResponse } from '@fsf/contract/auth';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  useAuthentication,
  useStartSession,
  type AuthenticationRequest,
} from '../../data/authentication';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { CodeForm } from './code-form';
import { CredentialsForm, type CredentialsMode } from './credentials-form';
import { IdentityButtons } from './identity-buttons';
import { LegalLinks } from './legal-links';

/** A mailed code that awaits entry, with the request that mails a new one. */
type PendingCode = { challenge: ChallengeResponse; request: AuthenticationRequest };

export function SignInScreen() {
  const params = useLocalSearchParams<{ mode?: string }>();
  const [mode, setMode] = useState<CredentialsMode>(
    params.mode === 'sign-up' ? 'sign-up' : 'sign-in',
  );
  const [pendingCode, setPendingCode] = useState<PendingCode>();
  const authentication = useAuthentication();
  const startSession = useStartSession();
  const result = authentication.data;

  function submitRequest(request: AuthenticationRequest) {
    authentication.mutate(request, {
      onSuccess: (response) => {
        if (response.status !== 'codeSent') return;
        if (pendingCode) showToast('A new code is on its way');
        setPendingCode({ challenge: response.challenge, request });
      },
    });
  }

  function showCredentials(nextMode: CredentialsMode) {
    authentication.reset();
    setPendingCode(undefined);
    setMode(nextMode);
  }

  const hasPreviousStep = pendingCode !== undefined || mode === 'password-reset';
  const showPreviousStep = () => showCredentials(pendingCode ? mode : 'sign-in');
  const formProps = { isBusy: authentication.isPending, onSubmit: submitRequest };
  return (
    <Screen
      header={
        <NavBar fallbackHref="/welcome" onBack={hasPreviousStep ? showPreviousStep : undefined} />
      }
    >
      {pendingCode && <CodeForm {...pendingCode} {...formProps} error={authentication.error} />}
      {/* Hidden rather than unmounted, so that going back keeps what was typed. */}
      <Stack gap="lg" style={pendingCode && { display: 'none' }}>
        <CredentialsForm
          mode={mode}
          onModeChange={showCredentials}
          {...formProps}
          error={pendingCode ? null : authentication.error}
        />
        {mode !== 'password-reset' && <IdentityButtons {...formProps} />}
        <LegalLinks />
      </Stack>
      {result?.status === 'hasOtherAccountEdits' && (
        <ConfirmDialog
          isOpen
          isDestructive
          title="Discard unsent changes?"
          message="This device holds changes that another account hasn’t sent yet. To keep them, sign in to that account first."
          confirmLabel="Discard and sign in"
          isBusy={startSession.isPending}
          onConfirm={() => startSession.mutate(result.account)}
          onCancel={() => showCredentials('sign-in')}
        />
      )}
    </Screen>
  );
}
