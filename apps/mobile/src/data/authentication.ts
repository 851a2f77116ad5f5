import {
  idTokenResponseSchema,
  type ChallengeResponse,
  type ConfirmRequest,
  type IdTokenRequest,
  type PasswordResetConfirmRequest,
  type PasswordResetRequest,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
} from '@fsf/contract/auth';
import { useMutation } from '@tanstack/react-query';

import { countOtherAccountEdits, startSession } from './account';
import { useClient } from './client-context';

/** `action` is the route under `/auth`. */
export type AuthenticationRequest =
  | { action: 'sign-up'; body: SignUpRequest }
  | { action: 'sign-in'; body: SignInRequest }
  | { action: 'id-token'; body: IdTokenRequest }
  | { action: 'confirm'; body: ConfirmRequest }
  | { action: 'password-reset'; body: PasswordResetRequest }
  | { action: 'password-reset/confirm'; body: PasswordResetConfirmRequest };

type AuthenticationResult =
  | { status: 'signedIn' }
  | { status: 'codeSent'; challenge: ChallengeResponse }
  /** The session has not started: starting it would discard another account's unsent edits. */
  | { status: 'hasOtherAccountEdits'; account: SessionResponse };

export function useAuthentication() {
  const client = useClient();
  return useMutation({
    mutationFn: async ({ action, body }: AuthenticationRequest): Promise<AuthenticationResult> => {
      const response = await client.api.request(`/auth/${action}`, {
        method: 'POST',
        body,
        schema: idTokenResponseSchema,
      });
      if ('challengeId' in response) return { status: 'codeSent', challenge: response };
      if ((await countOtherAccountEdits(client, response.userId)) > 0) {
        return { status: 'hasOtherAccountEdits', account: response };
      }
      await startSession(client, response);
      return { status: 'signedIn' };
    },
  });
}

export function useStartSession() {
  const client = useClient();
  return useMutation({ mutationFn: (account: SessionResponse) => startSession(client, account) });
}
