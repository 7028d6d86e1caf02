import { DomainError, errorWording } from '@trade-service/domain';
import { radii, sizes, spacing } from '@trade-service/theme';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../services/services-context.ts';
import type { AuthProvider } from '../../services/services.ts';
import { Icon } from '../../ui/icon.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { useSessionManager, useSessionState } from './session-context.ts';
import type { SignOutReason } from './session-manager.ts';
import { SignInIllustration } from './sign-in-illustration.tsx';

const signOutMessages: Record<SignOutReason, string> = {
  expired: 'Your sign-in has expired. Sign in again and your work will still be here.',
  deleted: 'Your account has been deleted.',
  deletedExceptAtApple:
    'Your account has been deleted. To finish, open Settings, tap your name, then Sign in with Apple, and remove Trade Service.',
};

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { authProviders } = useServices();
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const reason = sessionState.status === 'signedOut' ? sessionState.reason : null;
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const notice = failureMessage ?? (reason && signOutMessages[reason]);
  const isConfirmation = failureMessage === null && reason === 'deleted';

  const signIn = useAction(async (provider: AuthProvider) => {
    setFailureMessage(null);
    try {
      const isSignedIn = await sessionManager.signIn(provider);
      if (!isSignedIn) setFailureMessage("Sign-in was cancelled. Try again when you're ready.");
    } catch (error) {
      if (!(error instanceof DomainError)) console.warn(`Sign-in with ${provider.name} failed`, error);
      setFailureMessage(errorWording[error instanceof DomainError ? error.code : 'invalid_identity']);
    }
  });

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <View style={styles.mark}>
            <Icon glyph={Wrench} color="onAccent" size={22} />
          </View>
          <Text variant="heading" color="onBrand">
            Trade Service
          </Text>
        </View>
        <Text variant="display" color="onBrand" role="heading">
          {'Quote it. Book\u00a0it.\n'}
          <Text variant="display" color="accent">
            Get paid.
          </Text>
        </Text>
        <Text color="onBrandSecondary">Run your whole business from the ute, with or without reception.</Text>
        {!isLargeText && <SignInIllustration />}
      </ScrollView>
      <View style={styles.actions}>
        {notice !== null && (
          <Notice
            tone={isConfirmation ? 'success' : 'warning'}
            icon={isConfirmation ? CircleCheck : CircleAlert}
            title={notice}
          />
        )}
        {authProviders.map((provider, index) => (
          <provider.Button key={index} onPress={() => signIn.run(provider)} />
        ))}
        <View style={styles.footnote}>
          {signIn.isRunning && <ActivityIndicator color={colors.onBrand} />}
          <Text variant="secondary" color="onBrandSecondary" isCentered style={styles.footnoteText}>
            {signIn.isRunning ? 'Signing in…' : 'Free for 7 days. Cancel anytime.'}
          </Text>
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brandSurface },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.lg },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.field,
    backgroundColor: colors.accent,
  },
  actions: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.sm },
  footnote: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginTop: spacing.xs },
  footnoteText: { flexShrink: 1 },
}));
