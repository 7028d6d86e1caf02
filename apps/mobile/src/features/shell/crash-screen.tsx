import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { CenteredScreen } from './centered-screen.tsx';

/**
 * The error boundary of the routes below the root layout, which keeps the session and its database open.
 * It restarts from Today, because the screen that threw would throw again.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  async function restartApp(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <CenteredScreen>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Start again', icon: RotateCw, onPress: () => void restartApp() }}
      />
    </CenteredScreen>
  );
}
