import { randomUUID } from 'node:crypto';
import { EMAIL_DESTINATION, type TestOwner } from '../../../dev/testing/test-owner.ts';
import {
  buildOneOffSchedule,
  getFirstLocationId,
  runMutation,
  type MutationContext,
  type Schedule,
  type StoreReader,
  type Visit,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildSeriesSchedule,
  listJobVisits,
  TEST_TIMES,
} from '@trade-service/domain/testing';

interface CancellationCase {
  schedule: Schedule;
  /** Receives the job's first visit, which is today's. */
  cancel: (context: MutationContext, visit: Visit) => Promise<void>;
}

const oneOffSchedule = buildOneOffSchedule(TEST_TIMES);
const seriesSchedule = buildSeriesSchedule('FREQ=WEEKLY;COUNT=3');
const skipVisit: CancellationCase['cancel'] = (context, visit) => runMutation(context, 'skipVisit', { visit });
const cancelJob: CancellationCase['cancel'] = (context, { jobId }) => runMutation(context, 'cancelJob', { jobId });
const endSeries: CancellationCase['cancel'] = (context, { jobId }) => runMutation(context, 'endSeries', { jobId });

const cancellationCases: CancellationCase[] = [
  { schedule: oneOffSchedule, cancel: skipVisit },
  { schedule: seriesSchedule, cancel: skipVisit },
  { schedule: oneOffSchedule, cancel: cancelJob },
  { schedule: seriesSchedule, cancel: cancelJob },
  { schedule: seriesSchedule, cancel: endSeries },
  {
    schedule: seriesSchedule,
    async cancel(context, visit) {
      await runMutation(context, 'completeVisit', { visit });
      await endSeries(context, visit);
    },
  },
];

/** Emails each wording of the cancellation, with `text` as the client's name and address and the job's title. */
export async function sendSampleCancellations(owner: TestOwner, text: string): Promise<void> {
  const client = buildClientInput({ name: text, location: { label: '', address: text, accessNotes: '' } });
  await owner.write((context) => runMutation(context, 'createClient', client));
  const content = buildContent(client.clientId, { locationId: getFirstLocationId(client.clientId), title: text });

  for (const { schedule, cancel } of cancellationCases) {
    const jobId = randomUUID();
    await owner.write(async (context) => {
      await runMutation(context, 'createJob', { ...content, jobId, schedule });
      await cancel(context, await getFirstVisit(context, jobId, 'planned'));
    });
    const { id } = await getFirstVisit(owner, jobId, 'skipped');
    const request = { deliveryId: randomUUID(), destination: EMAIL_DESTINATION };
    const response = await owner.request('POST', `/api/visits/${id}/cancellation`, request);
    if (!response.ok) throw new Error(`The cancellation of visit ${id} returned ${response.status}`);
  }
}

async function getFirstVisit({ store }: { store: StoreReader }, jobId: string, state: Visit['state']): Promise<Visit> {
  const visit = (await listJobVisits(store, jobId)).find((candidate) => candidate.state === state);
  if (!visit) throw new Error(`Job ${jobId} has no visit with state ${state}`);
  return visit;
}
