import { spacing } from '@trade-service/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Text } from '../../ui/text.tsx';

/** Secondary text beside a section's title or below its card. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

/** Stands in for the card of a section that has no figures. */
export function MessageCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      <CardBody>
        <Text color="textSecondary">{children}</Text>
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
