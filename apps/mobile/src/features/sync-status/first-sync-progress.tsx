import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findFirstSyncPercent } from '../../sync/first-sync.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';

const TITLE = 'Getting your older records';

/** Shown while a first sync is still delivering the business's history. */
export function FirstSyncProgress(): ReactElement | null {
  const styles = useStyles();
  const query = useLiveQuery(findFirstSyncPercent, null);
  if (query.status !== 'success' || query.data === null) return null;

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="secondaryStrong" style={styles.title}>
          {TITLE}
        </Text>
        <Text variant="secondaryStrong" color="primary" isNumeric>
          {query.data}%
        </Text>
      </View>
      <ProgressBar label={TITLE} doneCount={query.data} totalCount={100} />
      <Text variant="caption" color="textSecondary">
        Lists and totals are incomplete until this finishes.
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surface },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
}));
