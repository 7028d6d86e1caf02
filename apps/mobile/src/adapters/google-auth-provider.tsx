import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import type { AuthProvider, SignInButtonProps } from '../services/services.ts';

export function createGoogleAuthProvider(clientIds: { webClientId: string; iosClientId: string }): AuthProvider {
  return {
    name: 'google',
    Button: GoogleButton,

    async signIn(nonce) {
      // The nonce is part of the configuration, so each attempt configures again.
      GoogleOneTapSignIn.configure({ ...clientIds, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (!isSuccessResponse(response))
        throw new Error(`Google sign-in returned type ${response.type}; expected success`);
      return { idToken: response.data.idToken };
    },
  };
}

function GoogleButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      disabled={false}
      size="wide"
      colorScheme="light"
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%' } });
