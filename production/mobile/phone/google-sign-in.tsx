import type { IdentityButtonProps, IdentityProvider } from '@fsf/mobile/services';
import {
  GoogleSignin,
  GoogleSigninButton,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

import { getErrorCode } from './error-code';

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

/** Resolves to undefined if the user cancels. */
async function requestIdToken(clientIds: GoogleClientIds): Promise<string | undefined> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return undefined;

  // The server issues its own session. Google's would skip the account chooser next time.
  await GoogleSignin.signOut();
  if (!response.data.idToken) throw new Error('Google returned no ID token for webClientId');
  return response.data.idToken;
}

export function createGoogleSignIn(clientIds: GoogleClientIds): IdentityProvider {
  function GoogleButton({ disabled, onCredential, onError }: IdentityButtonProps) {
    async function signIn() {
      try {
        const idToken = await requestIdToken(clientIds);
        if (idToken) onCredential({ idToken });
      } catch (error) {
        if (getErrorCode(error) !== statusCodes.IN_PROGRESS) onError(error);
      }
    }

    return (
      <GoogleSigninButton
        accessibilityLabel="Sign in with Google"
        size={GoogleSigninButton.Size.Wide}
        style={styles.button}
        disabled={disabled}
        onPress={() => void signIn()}
      />
    );
  }

  return { id: 'google', Button: GoogleButton };
}

const styles = StyleSheet.create({ button: { width: '100%' } });
