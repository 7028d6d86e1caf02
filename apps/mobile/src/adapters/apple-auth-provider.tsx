import { radii, sizes } from '@trade-service/theme';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AuthProvider, SignInButtonProps } from '../services/services.ts';

export const appleAuthProvider: AuthProvider = {
  name: 'apple',
  Button: AppleButton,

  async signIn(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (identityToken === null) throw new Error('Sign in with Apple returned no identityToken');
      return { idToken: identityToken, authorizationCode: authorizationCode ?? undefined };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

function AppleButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.button}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.button } });
