import {
  addMinutes,
  DomainError,
  extendSeries,
  MINUTES_PER_DAY,
  toVisitReference,
  type TimeRange,
  type Visit,
} from '@trade-service/domain';
import { buildSeriesSchedule, insertJob, listJobVisits, TEST_NOW, TEST_TIMES } from '@trade-service/domain/testing';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test, type TestServer } from '../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../dev/testing/test-owner.ts';
import { TestPhone } from '../../../../dev/testing/test-phone.ts';

const RRULES = [
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;BYDAY=2TU',
  'FREQ=MONTHLY;INTERVAL=2',
  'FREQ=WEEKLY;INTERVAL=4',
  'FREQ=WEEKLY;INTERVAL=8;BYDAY=TU,FR',
];

type VisitAction = 'move' | 'skip' | 'start' | 'complete';

interface Step {
  phoneIndex: 0 | 1;
  action: VisitAction | 'editRule' | 'extend' | 'sync';
  /** Picks the visit or the rule, and varies the times. */
  choice: number;
}

/** A monthly job that two phones edit. */
interface Series {
  server: TestServer;
  owner: TestOwner;
  phones: [TestPhone, TestPhone];
  jobId: string;
  /** The edits of visits that a phone accepted. */
  visitEdits: { visitId: string; action: VisitAction }[];
}

const stepArbitrary = fc.record<Step>({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.noBias(
    fc.constantFrom('editRule', 'editRule', 'move', 'skip', 'start', 'complete', 'extend', 'sync', 'sync'),
  ),
  choice: fc.nat(59),
});

test(
  'no rule edits, moves, skips and extensions duplicate an occurrence or lose a moved, started or done visit',
  { timeout: 300_000 },
  async ({ server }) => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), async (steps) => {
      const series = await setUpSeries(server);
      const { owner, phones, jobId, visitEdits } = series;

      for (const step of steps) await runStep(series, step);
      for (const phone of [...phones, ...phones]) await phone.sync();

      const visits = await listJobVisits(owner.store, jobId);
      expect(new Set(visits.map(({ occurrenceDate }) => occurrenceDate)).size).toBe(visits.length);
      for (const [visitId, edits] of Map.groupBy(visitEdits, (edit) => edit.visitId)) {
        expectEditsKept(await owner.store.get('visits', visitId), new Set(edits.map(({ action }) => action)));
      }
      for (const phone of phones) expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
      phones.forEach((phone) => phone.stop());
    });

    await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
  },
);

async function setUpSeries(server: TestServer): Promise<Series> {
  server.time.now = TEST_NOW;
  const owner = await TestOwner.create(server);
  const { id: jobId } = await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=MONTHLY')));
  const phones: Series['phones'] = [await TestPhone.create(owner), await TestPhone.create(owner)];
  return { server, owner, phones, jobId, visitEdits: [] };
}

async function runStep(
  { server, owner, phones, jobId, visitEdits }: Series,
  { phoneIndex, action, choice }: Step,
): Promise<void> {
  const phone = phones[phoneIndex];
  if (action === 'sync') return phone.sync();
  if (action === 'editRule') {
    const schedule = buildSeriesSchedule(String(RRULES[choice % RRULES.length]), shiftTimes((choice % 3) * 60));
    return phone.mutate('scheduleJob', { jobId, schedule });
  }
  if (action === 'extend') {
    server.time.now = addMinutes(server.time.now, 4 * MINUTES_PER_DAY);
    return owner.write((context) => extendSeries(context, { jobId }));
  }

  const firstVisits = (await listJobVisits(phone.store, jobId)).slice(0, 5);
  const visit = toVisitReference(firstVisits[choice % firstVisits.length] ?? expect.fail('The series has no visit'));
  try {
    await (action === 'move'
      ? phone.mutate('moveVisits', { moves: [{ visit, ...shiftTimes(choice * MINUTES_PER_DAY + 15) }] })
      : phone.mutate(`${action}Visit`, { visit }));
    visitEdits.push({ visitId: visit.id, action });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
  }
}

function shiftTimes(minuteCount: number): TimeRange {
  return { startAt: addMinutes(TEST_TIMES.startAt, minuteCount), endAt: addMinutes(TEST_TIMES.endAt, minuteCount) };
}

function expectEditsKept(visit: Visit, actions: Set<VisitAction>): void {
  if (actions.has('complete')) return expect(visit.state).toBe('done');
  if (actions.has('start')) expect(visit.startedAt).not.toBeNull();
  // Only a move puts a visit at a quarter past the hour.
  if (actions.has('move') && !actions.has('skip')) expect(visit.startAt).toMatch(/:15:00/);
}
