import {
  expenseCategoryLabels,
  formatDate,
  formatMoney,
  joinDetails,
  type Expense,
  type ExpenseCategory,
} from '@trade-service/domain';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Fuel from 'lucide-react-native/icons/fuel';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';

const categoryIcons: Record<ExpenseCategory, IconGlyph> = {
  materials: Package,
  fuel: Fuel,
  tools: Hammer,
  subcontractor: HardHat,
  vehicle: Car,
  insurance: Shield,
  phone: Smartphone,
  advertising: Megaphone,
  office: Briefcase,
  other: Tag,
};

/** Shows `linkTitle`, the expense's job or project, in place of its category. */
export function ExpenseRow({ expense, linkTitle }: { expense: Expense; linkTitle?: string | null }): ReactElement {
  return (
    <Row
      leading={<IconTile icon={categoryIcons[expense.category]} />}
      title={expense.supplier}
      subtitle={joinDetails(formatDate(expense.date, 'short'), linkTitle ?? expenseCategoryLabels[expense.category])}
      lineCount={2}
      trailing={
        <View style={styles.amount}>
          <Text variant="bodyStrong" color={expense.amountCents < 0 ? 'success' : 'text'} isNumeric>
            {formatMoney(expense.amountCents)}
          </Text>
          {expense.receiptFileId === null && (
            <Text variant="caption" color="warning">
              No receipt
            </Text>
          )}
        </View>
      }
      onPress={() => router.push(`/expenses/${expense.id}`)}
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end', gap: 2 } });
