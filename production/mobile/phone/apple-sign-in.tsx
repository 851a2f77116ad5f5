import type {
  IdentityButtonProps,
  IdentityCredential,
  IdentityProvider,
} from '@fsf/mobile/services';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, useColorScheme } from 'react-native';

import { getErrorCode } from './error-code';

const BUTTON_HEIGHT = 52;

async function requestCredential(): Promise<IdentityCredential> {
  const nonce = randomUUID();
  const { identityToken, authorizationCode } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce,
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or authorizationCode');
  }
  return { idToken: identityToken, authorizationCode, nonce };
}

function AppleButton({ disabled, onCredential, onError }: IdentityButtonProps) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : BLACK;

  function signIn() {
    // Apple's button has no disabled state.
    if (disabled) return;
    requestCredential().then(onCredential, (error: unknown) => {
      if (getErrorCode(error) !== 'ERR_REQUEST_CANCELED') onError(error);
    });
  }

  return (
    <AppleAuthenticationButton
      accessibilityLabel="Sign in with Apple"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={buttonStyle}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={signIn}
    />
  );
}

export const appleSignIn: IdentityProvider = { id: 'apple', Button: AppleButton };

const styles = StyleSheet.create({ button: { width: '100%', height: BUTTON_HEIGHT } });
