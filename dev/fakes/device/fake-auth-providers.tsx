import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildFakeIdToken } from '../fake-id-token.ts';
import type { AuthProvider, SignInButtonProps } from '@trade-service/mobile/src/services/services.ts';
import { Text } from '@trade-service/mobile/src/ui/text.tsx';
import { Touchable } from '@trade-service/mobile/src/ui/touchable.tsx';
import { lightColors, radii, sizes } from '@trade-service/theme';

/** Stand-ins for the Apple and Google buttons. Both report one provider, so that both open `accountName`. */
export function createFakeAuthProviders(accountName: string): AuthProvider[] {
  return [AppleButton, GoogleButton].map((Button) => ({
    name: 'google',
    Button,
    signIn: (nonce) => Promise.resolve({ idToken: buildFakeIdToken(accountName, nonce) }),
  }));
}

function AppleButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.button, styles.apple]}>
      <Text variant="bodyStrong" color="onAccent">
        Continue with Apple
      </Text>
    </Touchable>
  );
}

function GoogleButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="onBrand">
        Continue with Google
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radii.button,
    backgroundColor: lightColors.brandSurfaceRaised,
  },
  apple: { backgroundColor: lightColors.surface },
});
