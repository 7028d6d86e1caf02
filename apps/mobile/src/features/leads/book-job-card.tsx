import type { Lead } from '@trade-service/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useLeadConversion } from './use-lead-conversion.tsx';

export function BookJobCard({ lead }: { lead: Lead }): ReactElement {
  const { startConversion, sheet } = useLeadConversion(lead);
  return (
    <>
      <Card>
        <Row
          leading={<IconTile icon={CalendarPlus} tone="success" />}
          title="Book a job"
          subtitle="For a call-out that needs no quote"
          lineCount={2}
          onPress={() => startConversion(() => router.push(`/leads/${lead.id}/jobs/new`))}
        />
      </Card>
      {sheet}
    </>
  );
}
