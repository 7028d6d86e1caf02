import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useSyncStatus } from '../../sync/account-context.ts';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';

// An App Store page's address needs the id that Apple assigns at the first release, so iOS opens the store itself.
const store =
  Platform.OS === 'android'
    ? { label: 'Open Google Play', url: 'https://play.google.com/store/apps/details?id=au.tradeservice.app' }
    : { label: 'Open the App Store', url: 'itms-apps://apps.apple.com' };

export function useIsUpdateRequired(): boolean {
  return useSyncStatus(({ errorCode }) => errorCode === 'update_required');
}

export function UpdatePrompt({ message }: { message: string }): ReactElement {
  const openStore = useAction(() => Linking.openURL(store.url));
  return (
    <EmptyState
      icon={CircleArrowUp}
      title="Update Trade Service"
      message={message}
      action={{ label: store.label, icon: ExternalLink, onPress: openStore.run }}
    />
  );
}
