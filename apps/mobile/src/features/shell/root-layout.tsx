import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useServices } from '../../services/services-context.ts';
import { fontAssets } from '../../ui/fonts.ts';
import { OverlayStackProvider } from '../../ui/overlays/overlay-stack.tsx';
import { SnackbarProvider } from '../../ui/overlays/snackbar.tsx';
import { ErrorState } from '../../ui/states/empty-state.tsx';
import { useColors, useIsDark } from '../../ui/theme.ts';
import { SessionManagerContext, useSessionManager, useSessionState } from '../auth/session-context.ts';
import { createSessionManager } from '../auth/session-manager.ts';
import { CenteredScreen } from './centered-screen.tsx';

export function RootLayout(): ReactElement {
  const services = useServices();
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const [sessionManager] = useState(() => createSessionManager(services));
  useEffect(() => {
    void sessionManager.restore();
    return () => sessionManager.stop();
  }, [sessionManager]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
          <StatusBar style="auto" />
          <SessionManagerContext value={sessionManager}>
            <SnackbarProvider>
              <OverlayStackProvider>
                <RootNavigator />
              </OverlayStackProvider>
            </SnackbarProvider>
          </SessionManagerContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootNavigator(): ReactElement | null {
  const sessionManager = useSessionManager();
  const { status } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'error') {
    return (
      <CenteredScreen>
        <ErrorState onRetry={() => void sessionManager.restore()} />
      </CenteredScreen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
