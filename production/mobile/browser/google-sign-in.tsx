import type { IdentityButtonProps, IdentityProvider } from '@fsf/mobile/services';
import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import { useState } from 'react';
import { useColorScheme } from 'react-native';

export function createGoogleSignIn(clientId: string): IdentityProvider {
  function GoogleButton({ disabled, onCredential, onError }: IdentityButtonProps) {
    const [nonce] = useState(() => crypto.randomUUID());
    const theme = useColorScheme() === 'dark' ? 'filled_black' : 'outline';
    const reportMissingToken = () => onError(new Error('Google returned no ID token'));

    // The provider loads Google's script, so nothing is requested before the sign-in screen.
    return (
      <GoogleOAuthProvider clientId={clientId}>
        <GoogleLogin
          containerProps={{ inert: disabled, style: { alignSelf: 'center' } }}
          nonce={nonce}
          text="continue_with"
          theme={theme}
          width={280}
          onSuccess={({ credential }) =>
            credential ? onCredential({ idToken: credential, nonce }) : reportMissingToken()
          }
          onError={reportMissingToken}
        />
      </GoogleOAuthProvider>
    );
  }

  return { id: 'google', Button: GoogleButton };
}
