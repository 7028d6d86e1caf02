import { getStarterContent, tradeLabels, tradeSchema, type Trade } from '@trade-service/domain';
import { radii, spacing, websiteAccentColors } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAction } from '../../ui/use-action.ts';
import { tradeIcons } from './trade-icons.ts';

export function TradePicker(): ReactElement {
  const styles = useStyles();
  const { mutate } = useAccount();
  const createWebsite = useAction((trade: Trade) => mutate('createWebsite', { content: getStarterContent(trade) }));

  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          What&apos;s your trade?
        </Text>
        <Text color="textSecondary">
          Pick one and your website is written. You can change every word, and nobody sees it until you publish.
        </Text>
      </View>
      <View style={styles.grid}>
        {tradeSchema.options.map((trade) => (
          <TradeTile key={trade} trade={trade} onPress={() => createWebsite.run(trade)} />
        ))}
      </View>
    </>
  );
}

function TradeTile({ trade, onPress }: { trade: Trade; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const Glyph = tradeIcons[trade];
  const { brand, highlight } = websiteAccentColors[getStarterContent(trade).accent];
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={[styles.disc, { backgroundColor: brand }]}>
        <Glyph color={highlight} size={24} />
      </View>
      <Text variant="bodyStrong" isCentered>
        {tradeLabels[trade]}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  disc: { padding: spacing.md, borderWidth: 1, borderColor: colors.border, borderRadius: radii.round },
}));
