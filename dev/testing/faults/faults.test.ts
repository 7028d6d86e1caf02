import { afterAll } from 'vitest';
import { defineFaultTests } from './define-fault-tests.ts';
import { startFaultySystem } from './faulty-system.ts';
import { runFaultRounds } from './run-fault-rounds.ts';

const system = await startFaultySystem();
afterAll(() => system.close());

await defineFaultTests(system, await runFaultRounds(system, { seed: 1, roundCount: 4 }));
