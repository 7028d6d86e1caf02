import type { CsvColumns } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardBody } from '../../ui/lists/card.tsx';
import { Text } from '../../ui/text.tsx';

const FIELD_LABELS = [
  ['name', 'Name'],
  ['phone', 'Phone'],
  ['email', 'Email'],
  ['address', 'Address'],
  ['notes', 'Notes'],
  ['ignored', 'Left out'],
] as const;

/** Shows which of the file's columns fill each of a client's fields. */
export function MatchedColumns({ columns }: { columns: CsvColumns }): ReactElement {
  const fields = FIELD_LABELS.filter(([field]) => field !== 'ignored' || columns.ignored.length > 0);
  return (
    <CardBody>
      <Text variant="secondaryStrong" role="heading">
        Matched columns
      </Text>
      {fields.map(([field, label]) => (
        <View key={field} style={styles.line}>
          <Text variant="secondary" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondary" color={columns[field].length > 0 ? 'text' : 'textSecondary'} style={styles.headers}>
            {columns[field].join(', ') || 'Not in this file'}
          </Text>
        </View>
      ))}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  label: { minWidth: 64 },
  headers: { flex: 1 },
});
