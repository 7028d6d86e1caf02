import { formatMoney, joinDetails, type XeroLogEntry } from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { openRecord } from './open-record.ts';
import { useInstantFormatter } from './xero-status-row.tsx';
import { describeLogEvent } from './xero-wording.ts';

const PAGE_ENTRY_COUNT = 15;

const eventTiles: Partial<Record<XeroLogEntry['event'], { icon: IconGlyph; tone?: Tone }>> = {
  problem: { icon: TriangleAlert, tone: 'warning' },
  payment_imported: { icon: ArrowDownLeft, tone: 'success' },
  payment_withdrawn: { icon: Undo2 },
  payment_removed: { icon: Undo2 },
  removed: { icon: Undo2 },
  voided: { icon: Undo2 },
};

export function XeroLogSection({ entries }: { entries: XeroLogEntry[] }): ReactElement {
  const [entryCount, setEntryCount] = useState(PAGE_ENTRY_COUNT);
  return (
    <Section title="Sync log">
      <Card>
        {entries.length === 0 && (
          <Row
            title="Nothing sent yet"
            subtitle="Send an invoice, and it will show here a minute or so later."
            lineCount={0}
          />
        )}
        {entries.slice(0, entryCount).map((entry, index) => (
          <LogRow key={index} entry={entry} />
        ))}
        {entries.length > entryCount && (
          <LinkRow label="Show older" icon={ChevronDown} onPress={() => setEntryCount(entryCount + PAGE_ENTRY_COUNT)} />
        )}
      </Card>
    </Section>
  );
}

function LogRow({ entry }: { entry: XeroLogEntry }): ReactElement {
  const formatInstant = useInstantFormatter();
  return (
    <Row
      leading={<IconTile {...(eventTiles[entry.event] ?? { icon: ArrowUpRight, tone: 'info' })} />}
      title={describeLogEvent(entry)}
      subtitle={joinDetails(entry.recordName, formatInstant(entry.createdAt))}
      lineCount={2}
      trailing={
        entry.amountCents !== null && (
          <Text variant="secondaryStrong" isNumeric>
            {formatMoney(entry.amountCents)}
          </Text>
        )
      }
      onPress={() => openRecord(entry)}
    />
  );
}
