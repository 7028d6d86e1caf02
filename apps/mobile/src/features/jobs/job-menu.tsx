import { isJobOpen, isVisitUpcoming, selectLaterVisits, type Visit } from '@trade-service/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { findRow } from '../../database/synced-rows.ts';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import type { JobDetail } from './job-queries.ts';
import { isVisitExpected, splitUnfinishedVisits } from './select-visits.ts';
import { useOpenJobInvoice } from './use-open-job-invoice.ts';
import { useVisitActions } from './visit-actions-context.ts';

export function JobMenu({ job, client, location, visits }: JobDetail): ReactElement {
  const { feedback } = useServices();
  const { mutate, database } = useAccount();
  const openJobInvoice = useOpenJobInvoice();
  const { openNewInvoice } = useCreateRecord();
  const { completeJob, openCancellationSheet } = useVisitActions();
  const canSend = !useCreationBlock();
  const dateOptions = { today: useToday(), timezone: useBusiness().timezone };
  const { dueVisits } = splitUnfinishedVisits(visits, dateOptions);
  const lastWorkedVisit = dueVisits.at(-1) ?? visits.findLast(({ state }) => state === 'done');
  const createInvoice = useAction(() => openJobInvoice(job.id));

  /** `visit` is the first that the edit cancelled, if it cancelled any. */
  async function offerToTellClient(visit: Visit | undefined): Promise<void> {
    const editedJob = await findRow(database.reader, 'jobs', job.id);
    if (!visit || !editedJob || !canSend) return;
    await mutate('setSkipReminders', { visitIds: [visit.id], hasSkipReminder: true });
    openCancellationSheet([{ visit, job: editedJob, client, location }]);
  }

  const endSeries = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'End this series?',
      message: "Visits after today come off your calendar. Today's and earlier ones stay, and can still be invoiced.",
      confirmLabel: 'End series',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const [visit] = selectLaterVisits(visits, dateOptions);
    await mutate('endSeries', { jobId: job.id });
    await offerToTellClient(visit);
  });

  const cancelJob = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Cancel this job?',
      message: "It comes off your calendar and stays in the client's history.",
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const visit = visits.find((candidate) => isVisitUpcoming(candidate) && isVisitExpected(candidate, dateOptions));
    await mutate('cancelJob', { jobId: job.id });
    await offerToTellClient(visit);
  });

  return (
    <MoreMenu
      title={job.title}
      actions={[
        isJobOpen(job) &&
          job.scheduleType === 'multiday' &&
          lastWorkedVisit !== undefined && {
            label: 'Complete job',
            subtitle: 'Every day at once',
            icon: CheckCheck,
            onPress: () => completeJob({ visit: lastWorkedVisit, job, client, location }),
          },
        {
          label: 'Create invoice',
          subtitle:
            job.scheduleType === 'recurring' ? 'For visits not yet invoiced' : 'The whole job, less any deposits',
          icon: ReceiptText,
          onPress: createInvoice.run,
        },
        {
          label: 'Invoice extra work',
          subtitle: "Separate from the job's price",
          icon: FilePlus,
          onPress: () => openNewInvoice({ clientId: job.clientId, extraJobId: job.id }),
        },
        job.status !== 'cancelled' &&
          job.scheduleType !== 'recurring' && {
            label: 'Deposit or progress invoice',
            icon: Percent,
            onPress: () => router.push(`/jobs/${job.id}/deposit`),
          },
        isJobOpen(job) &&
          job.scheduleType === 'recurring' && { label: 'End series', icon: CalendarOff, onPress: endSeries.run },
        isJobOpen(job) && { label: 'Cancel job', icon: Ban, isDestructive: true, onPress: cancelJob.run },
      ]}
    />
  );
}
