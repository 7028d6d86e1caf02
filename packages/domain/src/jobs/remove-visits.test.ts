import { describe, expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildItem,
  buildSeriesSchedule,
  createTestContext,
  insertJobWithItems,
  listJobVisits,
  saveVisitItem,
} from '../testing/index.ts';
import { getOccurrenceVisitId } from './generate-visits.ts';

const FRIDAYS = 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270124';

/** A series from Tuesday 12 January, which is today, and its visit of `visitDate`. */
async function setUpSeries({ rrule = 'FREQ=WEEKLY;UNTIL=20270124', visitDate = '2027-01-19' } = {}) {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [buildItem()], { schedule: buildSeriesSchedule(rrule) });
  const jobVisit = { job, visit: await context.store.get('visits', getOccurrenceVisitId(job.id, visitDate)) };
  const changeRule = (newRule: string): Promise<void> =>
    runMutation(context, 'scheduleJob', { jobId: job.id, schedule: buildSeriesSchedule(newRule) });

  /** Returns the month and day of each visit, followed by its extra items. */
  async function describeVisits(): Promise<string[]> {
    const extraItems = await context.store.list('extraItems', 'jobId', job.id);
    return (await listJobVisits(context.store, job.id)).map(({ id, occurrenceDate }) => {
      const descriptions = extraItems.filter(({ visitId }) => visitId === id).map(({ item }) => item.description);
      return [occurrenceDate?.slice(5), ...descriptions].join(' ');
    });
  }
  return { context, jobVisit, changeRule, describeVisits };
}

describe('a visit with an extra item, whose date leaves the schedule,', () => {
  test('is replaced by the visit of the same week', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries();
    await saveVisitItem(context, jobVisit);

    await changeRule(FRIDAYS);

    expect(await describeVisits()).toEqual(['01-15', '01-22 Acid']);
  });

  test('is replaced by the nearest of several visits of the week', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries({
      rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270124',
      visitDate: '2027-01-21',
    });
    await saveVisitItem(context, jobVisit);

    await changeRule('FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20270124');

    expect(await describeVisits()).toEqual(['01-15', '01-18', '01-22 Acid']);
  });

  test('is replaced by the visit of the same month if the series is monthly', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries({
      rrule: 'FREQ=MONTHLY;COUNT=2',
      visitDate: '2027-02-12',
    });
    await saveVisitItem(context, jobVisit);

    await changeRule('FREQ=MONTHLY;BYDAY=-1FR;COUNT=2');

    expect(await describeVisits()).toEqual(['01-29', '02-26 Acid']);
  });

  test('comes back with the item if the edit is reversed', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries();
    await saveVisitItem(context, jobVisit);
    await changeRule(FRIDAYS);

    await changeRule('FREQ=WEEKLY;UNTIL=20270124');

    expect(await describeVisits()).toEqual(['01-12', '01-19 Acid']);
  });

  test('is kept if its week has no other visit', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries();
    await saveVisitItem(context, jobVisit);

    await changeRule('FREQ=WEEKLY;INTERVAL=2;COUNT=2');

    expect(await describeVisits()).toEqual(['01-12', '01-19 Acid', '01-26']);
  });

  test("keeps the item off today's visit if the series has ended", async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries({
      rrule: 'FREQ=WEEKLY;BYDAY=TU,FR;UNTIL=20270124',
      visitDate: '2027-01-15',
    });
    await saveVisitItem(context, jobVisit);

    await changeRule('FREQ=WEEKLY;BYDAY=TU,FR;UNTIL=20270112');

    expect(await describeVisits()).toEqual(['01-12', '01-15 Acid']);
  });

  test("is kept if it is today's", async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries({ visitDate: '2027-01-12' });
    await saveVisitItem(context, jobVisit);

    await changeRule(FRIDAYS);

    expect(await describeVisits()).toEqual(['01-12 Acid', '01-15', '01-22']);
  });

  test("is kept if its week's other visit is skipped", async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries({
      rrule: 'FREQ=WEEKLY;BYDAY=TU,FR;UNTIL=20270124',
    });
    await saveVisitItem(context, jobVisit);
    const visit = await context.store.get('visits', getOccurrenceVisitId(jobVisit.job.id, '2027-01-22'));
    await runMutation(context, 'skipVisit', { visit });

    await changeRule(FRIDAYS);

    expect(await describeVisits()).toEqual(['01-15', '01-19 Acid', '01-22']);
  });
});

describe('an extra item that syncs after a schedule edit removed its visit', () => {
  test('goes on the visit of the same week', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries();
    await changeRule(FRIDAYS);

    await saveVisitItem(context, jobVisit);

    expect(await describeVisits()).toEqual(['01-15', '01-22 Acid']);
  });

  test('recreates the visit if its week has no other', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries();
    await changeRule('FREQ=WEEKLY;INTERVAL=2;COUNT=2');

    await saveVisitItem(context, jobVisit);

    expect(await describeVisits()).toEqual(['01-12', '01-19 Acid', '01-26']);
  });

  test('recreates the visit if the item was added on its day', async () => {
    const { context, jobVisit, changeRule, describeVisits } = await setUpSeries({ visitDate: '2027-01-12' });
    await changeRule(FRIDAYS);

    await saveVisitItem(context, jobVisit);

    expect(await describeVisits()).toEqual(['01-12 Acid', '01-15', '01-22']);
  });
});
