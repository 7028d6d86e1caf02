import {
  addMinutes,
  DomainError,
  extendSeries,
  MINUTES_PER_DAY,
  toVisitReference,
  type Visit,
} from '@trade-service/domain';
import { buildSeriesSchedule, insertJob, listJobVisits, TEST_NOW, TEST_TIMES } from '@trade-service/domain/testing';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../dev/testing/test-owner.ts';
import { TestPhone } from '../../../../dev/testing/test-phone.ts';

const RRULES = [
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;BYDAY=2TU',
  'FREQ=MONTHLY;INTERVAL=2',
  'FREQ=WEEKLY;INTERVAL=4',
  'FREQ=WEEKLY;INTERVAL=8;BYDAY=TU,FR',
];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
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
      server.time.now = TEST_NOW;
      const owner = await TestOwner.create(server);
      const { id: jobId } = await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=MONTHLY')));
      const phones = [await TestPhone.create(owner), await TestPhone.create(owner)] as const;
      const touchedVisits = new Map<string, Set<string>>();

      for (const { phoneIndex, action, choice } of steps) {
        const phone = phoneIndex === 0 ? phones[0] : phones[1];
        const shiftTime = (minutes: number) => ({
          startAt: addMinutes(TEST_TIMES.startAt, minutes),
          endAt: addMinutes(TEST_TIMES.endAt, minutes),
        });
        if (action === 'sync') await phone.sync();
        else if (action === 'editRule')
          await phone.mutate('scheduleJob', {
            jobId,
            schedule: buildSeriesSchedule(String(RRULES[choice % 5]), shiftTime((choice % 3) * 60)),
          });
        else if (action === 'extend') {
          server.time.now = addMinutes(server.time.now, 4 * MINUTES_PER_DAY);
          await owner.write((context) => extendSeries(context, { jobId }));
        } else {
          const visits = await listJobVisits(phone.store, jobId);
          const visit = toVisitReference(visits[choice % Math.min(visits.length, 5)] as Visit);
          const edit =
            action === 'move'
              ? phone.mutate('moveVisits', { moves: [{ visit, ...shiftTime(choice * 1440 + 15) }] })
              : phone.mutate(`${action}Visit`, { visit });
          await edit.then(
            () => touchedVisits.set(visit.id, new Set([...(touchedVisits.get(visit.id) ?? []), action])),
            (error: unknown) => expect(error).toEqual(expect.any(DomainError)),
          );
        }
      }
      for (const phone of [...phones, ...phones]) await phone.sync();

      const visits = await listJobVisits(owner.store, jobId);
      expect(new Set(visits.map(({ occurrenceDate }) => occurrenceDate)).size).toBe(visits.length);
      for (const [visitId, actions] of touchedVisits) {
        const visit = await owner.store.get('visits', visitId);
        if (actions.has('complete')) expect(visit.state).toBe('done');
        else if (actions.has('start')) expect(visit.startedAt).not.toBeNull();
        // Only a move puts a visit at a quarter past the hour.
        if (actions.has('move') && !actions.has('skip') && !actions.has('complete'))
          expect(visit.startAt).toMatch(/:15:00/);
      }
      for (const phone of phones) expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
      phones.forEach((phone) => phone.stop());
    });

    await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
  },
);
