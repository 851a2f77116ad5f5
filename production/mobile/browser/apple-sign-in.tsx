import type { IdentityButtonProps, IdentityProvider } from '@fsf/mobile/services';
import { useState } from 'react';
import AppleSignInButton, { type AppleAuthResponse } from 'react-apple-signin-auth';
import { useColorScheme } from 'react-native';

const CANCELLATION_CODES = [
  'popup_closed_by_user',
  'user_cancelled_authorize',
  'user_trigger_new_signin_flow',
];

const FRAME_STYLE = { display: 'grid', alignSelf: 'center', width: 280, height: 44 };

export function createAppleSignIn(servicesId: string): IdentityProvider {
  function AppleButton({ disabled, onCredential, onError }: IdentityButtonProps) {
    const [nonce] = useState(() => crypto.randomUUID());
    const uiType = useColorScheme() === 'dark' ? 'light' : 'dark';

    return (
      <div inert={disabled} style={FRAME_STYLE}>
        <AppleSignInButton
          uiType={uiType}
          authOptions={{
            clientId: servicesId,
            scope: 'email',
            // The server's APPLE_REDIRECT_URL must be the same URL.
            redirectURI: `${location.origin}/sign-in`,
            nonce,
            usePopup: true,
          }}
          onSuccess={({ authorization }: AppleAuthResponse) =>
            onCredential({
              idToken: authorization.id_token,
              authorizationCode: authorization.code,
              nonce,
            })
          }
          onError={(failure: { error?: string }) => {
            if (!CANCELLATION_CODES.includes(failure.error ?? '')) onError(failure);
          }}
        />
      </div>
    );
  }

  return { id: 'apple', Button: AppleButton };
}
