import { formatDayAndTime } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useNow } from '../../sync/account-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';

export function RescheduleRequestRow({ summary }: { summary: VisitSummary }): ReactElement | null {
  const { timezone } = useBusiness();
  const now = useNow();
  const { acceptRequestedTime, openMoveSheet, openVisitSheet } = useVisitActions();
  const { requestedTime, startAt } = summary.visit;
  if (requestedTime === null) return null;

  return (
    <View>
      <Row
        leading={<IconTile icon={CalendarClock} tone="warning" />}
        title={`${summary.client.name} asked to reschedule`}
        subtitle={`Prefers ${formatDayAndTime(requestedTime, timezone)}\nBooked ${formatDayAndTime(startAt, timezone)}`}
        lineCount={0}
        onPress={() => openVisitSheet(summary)}
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button label="Pick another" variant="secondary" shouldGrow onPress={() => openMoveSheet(summary)} />
          {requestedTime > now && (
            <Button label="Accept time" shouldGrow onPress={() => acceptRequestedTime(summary)} />
          )}
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
