import {
  buildBillableVisits,
  formatDayAndTime,
  getLocalDate,
  isBookingOpen,
  isLateChargeDue,
  isRoutineVisit,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useNow, useToday } from '../../sync/account-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { DoubleTapGuard } from '../../ui/buttons/double-tap-guard.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import type { JobDetail } from './job-queries.ts';
import { selectCurrentVisit } from './select-visits.ts';
import { useVisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

/** The footer of a job, which leads with its next step: schedule, confirm, start, complete, then invoice. */
export function JobButtons(detail: JobDetail): ReactElement {
  const { job, client, location, visits } = detail;
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  const visit = selectCurrentVisit(visits, { visitId, today: useToday(), timezone: useBusiness().timezone });
  const summary = visit && { visit, job, client, location };

  if (job.status === 'draft') {
    return (
      <Button
        label="Schedule job"
        icon={CalendarPlus}
        onPress={() => router.push(`/jobs/${job.id}/edit?shouldSchedule=true`)}
      />
    );
  }
  return (
    <>
      {summary && visits.length > 1 && <VisitCaption summary={summary} />}
      <DoubleTapGuard stepKey={`${visit?.id} ${visit?.state}`}>
        {summary ? <VisitButtons summary={summary} /> : <InvoiceButton {...detail} />}
      </DoubleTapGuard>
    </>
  );
}

/** Says which of several visits the buttons act on. */
function VisitCaption({ summary }: { summary: VisitSummary }): ReactElement {
  const { timezone } = useBusiness();
  const { openVisitSheet } = useVisitActions();
  return (
    <View style={styles.caption}>
      <Text variant="secondaryStrong" style={styles.captionText}>
        Visit on {formatDayAndTime(summary.visit.startAt, timezone)}
      </Text>
      <TextButton label="Options" accessibleName="Visit options" onPress={() => openVisitSheet(summary)} />
    </View>
  );
}

function VisitButtons({ summary }: { summary: VisitSummary }): ReactElement {
  const { visit } = summary;
  const { startVisit, completeVisit, openBookingSheet, openMoveSheet, skipVisits } = useVisitActions();
  const isDue = getLocalDate(visit.startAt, useBusiness().timezone) <= useToday();
  const now = useNow();
  // From the start time on, the owner is more likely to complete the visit than to ask the client to confirm it.
  const canConfirm = isBookingOpen(visit, now) && visit.startAt > now;

  if (visit.state === 'started')
    return <Button label="Complete visit" icon={Check} onPress={() => completeVisit(summary)} />;
  if (!isDue && isRoutineVisit(summary)) {
    return (
      <ButtonRow>
        <Button label="Move" variant="secondary" shouldGrow onPress={() => openMoveSheet(summary)} />
        <Button label="Skip" variant="secondary" shouldGrow onPress={() => skipVisits([summary])} />
      </ButtonRow>
    );
  }
  if (!isDue) {
    return (
      <ButtonRow>
        <Button label="Move" variant="secondary" onPress={() => openMoveSheet(summary)} />
        <Button label="Send confirmation" icon={Send} shouldGrow onPress={() => openBookingSheet(summary)} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {canConfirm && visit.bookingStatus === 'unconfirmed' && !isRoutineVisit(summary) ? (
        <Button label="Send confirmation" variant="secondary" shouldGrow onPress={() => openBookingSheet(summary)} />
      ) : (
        <Button label="Complete" variant="secondary" onPress={() => completeVisit(summary)} />
      )}
      <Button label="Start visit" icon={Play} shouldGrow onPress={() => startVisit(summary)} />
    </ButtonRow>
  );
}

function InvoiceButton({ job, visits, extraItems, invoices }: JobDetail): ReactElement {
  const { openNewInvoice } = useCreateRecord();
  const hasUnbilledVisit =
    job.scheduleType === 'recurring' && visits.some(({ state, invoiceId }) => state === 'done' && invoiceId === null);
  const hasAmountToBill = hasUnbilledVisit || isLateChargeDue(buildBillableVisits({ job, visits, extraItems }));
  const invoice = hasAmountToBill
    ? undefined
    : invoices.findLast(({ status, stage, extraJobId }) => status !== 'void' && stage === null && extraJobId === null);
  if (invoice)
    return (
      <Button
        label="View invoice"
        icon={ReceiptText}
        variant="secondary"
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
    );
  return <Button label="Create invoice" icon={ReceiptText} onPress={() => openNewInvoice({ jobId: job.id })} />;
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, marginLeft: spacing.xs },
  captionText: { flex: 1 },
});
