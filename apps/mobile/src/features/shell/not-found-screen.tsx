import { router } from 'expo-router';
import Sun from 'lucide-react-native/icons/sun';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { CenteredScreen } from './centered-screen.tsx';

export function NotFoundScreen(): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        icon={Unlink}
        title="This link doesn't work"
        message="It may be old, or meant for a newer version of the app."
        action={{ label: 'Go to Today', icon: Sun, onPress: () => router.replace('/') }}
      />
    </CenteredScreen>
  );
}
