import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { FirstSyncProgress } from '../sync-status/first-sync-progress.tsx';
import { OfflineBanner } from '../sync-status/offline-banner.tsx';
import { CreateButton } from './create-button.tsx';

interface TabScreenProps {
  /** A string is shown as a large title. */
  title: ReactNode;
  /** Controls that stay in place above the scrolling content. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The frame of every tab: its title, Search, Create, and the state of the sync. */
export function TabScreen({ title, toolbar, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text variant="largeTitle" role="heading" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <IconButton label="Search" icon={Search} variant="surface" onPress={() => router.push('/search')} />
        <CreateButton />
      </View>
      <OfflineBanner />
      <FirstSyncProgress />
      {toolbar}
    </View>
  );

  // The tab bar already covers the bottom inset.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Screen header={header}>{children}</Screen>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  title: { flex: 1 },
});
