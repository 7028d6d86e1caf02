import { formatDate, formatMoney, getBalanceCents, joinDetails, type Invoice } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';

export function BalanceCard({ invoice, isCardAccepted }: { invoice: Invoice; isCardAccepted: boolean }): ReactElement {
  const styles = useStyles();
  const { issueDate, dueDate, paidCents } = invoice;
  const balanceCents = getBalanceCents(invoice);
  const isOwing = balanceCents > 0;
  const settledLabel = paidCents > 0 ? 'Paid in full' : 'Nothing to pay';
  return (
    <View style={styles.card}>
      <Text variant="secondary" color="onBrandSecondary">
        {isOwing ? 'Amount due' : settledLabel}
      </Text>
      <Text variant="largeTitle" color="onBrand" isNumeric>
        {formatMoney(isOwing ? balanceCents : paidCents)}
      </Text>
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(
          issueDate && `Issued ${formatDate(issueDate, 'full')}`,
          isOwing && dueDate && `Due ${formatDate(dueDate, 'day')}`,
        )}
      </Text>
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
}));
