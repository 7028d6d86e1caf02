import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import * as fc from 'fast-check';
import type { FaultySystem } from './faulty-system.ts';
import type { Workload } from './workload.ts';

/** The seed fixes these. The order in which concurrent requests reach the server still varies between runs. */
interface FaultTiming {
  requestCount: number;
  delayMs: number;
  statementCount: number;
  truncationPercentages: number[];
}

const timingArbitrary = fc.record<FaultTiming>({
  requestCount: fc.integer({ min: 1, max: 12 }),
  delayMs: fc.integer({ min: 0, max: 60 }),
  statementCount: fc.integer({ min: 1, max: 150 }),
  truncationPercentages: fc.array(fc.integer({ min: 0, max: 99 }), { minLength: 2, maxLength: 6 }),
});

interface Round {
  timing: FaultTiming;
  /** Resolves when the round's work has finished. */
  work: Promise<void>;
}

const faults: ((system: FaultySystem, round: Round) => Promise<void>)[] = [
  killServer,
  dropConnections,
  truncateResponses,
  restartPhone,
];

/** Runs `roundCount` rounds of the workload, with the faults in turn, one in each. */
export async function runFaultRounds(
  system: FaultySystem,
  workload: Workload,
  { seed, roundCount }: { seed: number; roundCount: number },
): Promise<void> {
  await workload.runRound();

  const timings = await fc.sample(fc.noBias(timingArbitrary), { seed, numRuns: roundCount });
  for (const [index, timing] of timings.entries()) {
    const work = workload.runRound();
    await Promise.all([work, faults[index % faults.length]?.(system, { timing, work })]);
  }

  // Without faults, so that no pending truncation applies to a request of the checks.
  system.proxy.truncateResponses([]);
  await workload.runRound();
}

async function killServer(system: FaultySystem, round: Round): Promise<void> {
  await waitForFaultTime(system, round);
  await system.killAndRestartServer();
}

async function dropConnections(system: FaultySystem, round: Round): Promise<void> {
  await waitForFaultTime(system, round);
  await system.dropServerConnections();
}

async function truncateResponses(system: FaultySystem, round: Round): Promise<void> {
  await waitForFaultTime(system, round);
  system.proxy.truncateResponses(round.timing.truncationPercentages.map((percentage) => percentage / 100));
}

async function restartPhone(system: FaultySystem, round: Round): Promise<void> {
  // A round's first edits are saved before its first request, so only a crash that does not wait can interrupt them.
  if (round.timing.requestCount > 3) await waitForFaultTime(system, round);
  await Promise.race([system.phone.crashAfter(round.timing.statementCount), round.work]);
  system.phone.stop();
  await system.phone.launch();
}

async function waitForFaultTime({ proxy }: FaultySystem, { timing, work }: Round): Promise<void> {
  for (let index = 0; index < timing.requestCount; index++) await Promise.race([once(proxy, 'request'), work]);
  await setTimeout(timing.delayMs);
}
