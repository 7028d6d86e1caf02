import { formatMoney, getReportPeriod, type ExpenseCategory } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { sumExpenses } from './expense-queries.ts';
import { ExportExpensesButton } from './export-expenses-button.tsx';

/** The financial year's spending, with the buttons that scan a receipt and export the list. */
export function SpentCard({ exportedCategory }: { exportedCategory: ExpenseCategory | undefined }): ReactElement {
  const styles = useStyles();
  const { gstRegistered } = useBusiness();
  const { openNewExpense } = useCreateRecord();
  const query = useLiveQuery(sumExpenses, getReportPeriod('year', useToday()));
  const totals = query.status === 'success' ? query.data : null;

  return (
    <View style={styles.card}>
      <View>
        <Text variant="secondary" color="onBrandSecondary">
          Spent since 1 July
        </Text>
        <View style={styles.amounts}>
          <Text variant="largeTitle" color="onBrand" isNumeric>
            {totals ? formatMoney(totals.amountCents) : '—'}
          </Text>
          {gstRegistered && totals && (
            <Text variant="secondaryStrong" color="onBrandSecondary" isNumeric>
              inc {formatMoney(totals.gstCents)} GST
            </Text>
          )}
        </View>
      </View>
      <ButtonRow>
        <Button
          label="Scan receipt"
          icon={ScanLine}
          variant="accent"
          shouldGrow
          onPress={() => openNewExpense({ scan: 'true' })}
        />
        <ExportExpensesButton category={exportedCategory} />
      </ButtonRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandSurface },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
}));
