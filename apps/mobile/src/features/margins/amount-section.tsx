import { formatMoney } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';

interface AmountSectionProps {
  title: string;
  totalCents: number;
  emptyText: string;
  children: ReactElement[];
}

/** A card of `AmountRow`s, under their total. */
export function AmountSection({ title, totalCents, emptyText, children }: AmountSectionProps): ReactElement {
  const total = (
    <Text variant="heading" isNumeric style={styles.total}>
      {formatMoney(totalCents)}
    </Text>
  );
  return (
    <Section title={title} trailing={total}>
      <Card>
        {children}
        {children.length === 0 && (
          <CardBody>
            <Text color="textSecondary">{emptyText}</Text>
          </CardBody>
        )}
      </Card>
    </Section>
  );
}

interface AmountRowProps {
  title: string;
  subtitle: string;
  amountCents: number;
  /** Strikes the amount out, as one that the total leaves out. */
  isExcluded?: boolean;
  onPress?: () => void;
}

export function AmountRow({ amountCents, isExcluded, ...rowProps }: AmountRowProps): ReactElement {
  const amount = (
    <Text color={isExcluded ? 'textSecondary' : 'text'} isNumeric style={isExcluded && styles.excluded}>
      {formatMoney(amountCents)}
    </Text>
  );
  return <Row {...rowProps} lineCount={2} trailing={amount} />;
}

const styles = StyleSheet.create({
  total: { paddingRight: spacing.lg },
  excluded: { textDecorationLine: 'line-through' },
});
