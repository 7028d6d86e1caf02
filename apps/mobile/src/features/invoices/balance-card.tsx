import { formatDate, formatMoney, getBalanceCents, joinDetails, type Invoice } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { describeLateness } from './describe-lateness.ts';

export function BalanceCard({ invoice, isCardAccepted }: { invoice: Invoice; isCardAccepted: boolean }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { issueDate, dueDate, paidCents } = invoice;
  const balanceCents = getBalanceCents(invoice);
  const isOwing = balanceCents > 0;
  const settledLabel = paidCents > 0 ? 'Paid in full' : 'Nothing to pay';
  const lateness = isOwing && dueDate !== null ? describeLateness(dueDate, today) : null;
  return (
    <View style={styles.card}>
      <View style={styles.labels}>
        <Text variant="secondary" color="onBrandSecondary">
          {isOwing ? 'Amount due' : settledLabel}
        </Text>
        {lateness !== null && (
          <Text variant="secondaryStrong" color="accent">
            {lateness}
          </Text>
        )}
      </View>
      <Text variant="largeTitle" color="onBrand" isNumeric>
        {formatMoney(isOwing ? balanceCents : paidCents)}
      </Text>
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(
          issueDate && `Issued ${formatDate(issueDate, 'full')}`,
          isOwing && dueDate && `Due ${formatDate(dueDate, 'full')}`,
        )}
      </Text>
      {isOwing && paidCents > 0 && (
        <Text variant="secondaryStrong" color="onBrand">
          {formatMoney(paidCents)} paid so far
        </Text>
      )}
      {isOwing && isCardAccepted && (
        <Text variant="secondaryStrong" color="onBrand">
          They can pay by card from the link
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 2, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandSurface },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
}));
