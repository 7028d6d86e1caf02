import { describeDnsProblem, type DnsRecord } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useCopyText } from './use-copy-text.ts';

const statusBadges: Record<DnsRecord['status'], BadgeProps> = {
  unchecked: { label: 'Not checked', tone: 'neutral' },
  found: { label: 'Found', tone: 'success' },
  missing: { label: 'Not found', tone: 'warning' },
  mismatch: { label: 'Wrong value', tone: 'warning' },
  conflict: { label: 'In use', tone: 'warning' },
};

export function DnsRecordSection({ record }: { record: DnsRecord }): ReactElement {
  const problem = describeDnsProblem(record);
  return (
    <Section title={`${record.type} record`} trailing={<Badge {...statusBadges[record.status]} />}>
      {problem !== null && <Notice tone="warning" icon={CircleAlert} title={problem} />}
      <Card>
        <CopyableValue label="Name or host" copyLabel={`Copy ${record.type} name`} value={record.name} />
        <CopyableValue label="Value" copyLabel={`Copy ${record.type} value`} value={record.value} />
      </Card>
    </Section>
  );
}

function CopyableValue({ label, copyLabel, value }: { label: string; copyLabel: string; value: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="secondaryStrong" selectable>
          {value}
        </Text>
      </View>
      <IconButton label={copyLabel} icon={Copy} onPress={() => copyText(value)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
