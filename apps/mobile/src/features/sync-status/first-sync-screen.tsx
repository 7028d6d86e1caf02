import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useColors } from '../../ui/theme.ts';
import { useSignOut } from '../auth/use-sign-out.ts';
import { CenteredScreen } from '../shell/centered-screen.tsx';
import { useConnectionProblem } from './offline-banner.tsx';
import { UpdatePrompt, useIsUpdateRequired } from './update-prompt.tsx';
import { useSyncNow } from './use-sync-now.ts';

/** Shown between signing in on a phone and the arrival of the business. */
export function FirstSyncScreen(): ReactElement {
  const colors = useColors();
  const problem = useConnectionProblem();
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  const isUpdateRequired = useIsUpdateRequired();

  if (isUpdateRequired) {
    return (
      <CenteredScreen>
        <UpdatePrompt message="This version is too old to download your business. Everything will be here once you update." />
        <TextButton label="Sign out" onPress={signOut.run} />
      </CenteredScreen>
    );
  }

  if (problem === null) {
    return (
      <CenteredScreen>
        <EmptyState
          icon={CloudDownload}
          title="Getting your business"
          message="This happens once. After that, it all works without reception."
        />
        <ActivityIndicator color={colors.primary} />
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen>
      <EmptyState
        icon={CloudOff}
        title={problem}
        message="Your business needs to download once. It will carry on by itself when there's a connection."
        action={{ label: 'Try again', icon: RotateCw, onPress: syncNow.run }}
      />
      <TextButton label="Sign out" onPress={signOut.run} />
    </CenteredScreen>
  );
}
