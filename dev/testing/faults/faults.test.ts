import { afterAll, beforeAll } from 'vitest';
import { defineFaultTests } from './define-fault-tests.ts';
import { startFaultySystem } from './faulty-system.ts';
import { runFaultRounds } from './run-fault-rounds.ts';
import { Workload } from './workload.ts';

const system = await startFaultySystem();
afterAll(() => system.close());

const workload = new Workload(system);
beforeAll(() => runFaultRounds(system, workload, { seed: 1, roundCount: 4 }), 120_000);

defineFaultTests(system, workload);
