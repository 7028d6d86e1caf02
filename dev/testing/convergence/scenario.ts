import * as fc from 'fast-check';
import { editArbitrary, type RandomEdit } from '../random-edits.ts';
import { serverActionArbitrary, type ServerAction } from './server-actions.ts';
import { MINUTES_PER_DAY } from '@trade-service/domain';

const YEAR_MINUTES = 365 * MINUTES_PER_DAY;
const STEP_COUNT = 70;
const OFFLINE_STEP_COUNT = 28;

export type NetworkFault = 'none' | 'loseRequest' | 'loseResponse';

export type Action =
  | { type: 'edit'; edit: RandomEdit }
  | { type: 'sync'; faults: NetworkFault[] }
  | { type: 'restart' }
  | { type: 'setClock'; offsetMinutes: number }
  | { type: 'serverAction'; serverAction: ServerAction };

export interface Step {
  phoneIndex: 0 | 1;
  action: Action;
  /** How far the server's clock advances before the action. */
  elapsedMinutes: number;
}

const faultArbitrary = fc.constantFrom<NetworkFault>('none', 'none', 'none', 'loseRequest', 'loseResponse');

// The two largest offsets put the phone outside the years that the server accepts, 2000 to 2099.
const clockOffsetArbitrary = fc.constantFrom(
  0,
  -3 * MINUTES_PER_DAY,
  3 * MINUTES_PER_DAY,
  -2 * YEAR_MINUTES,
  2 * YEAR_MINUTES,
  -57 * YEAR_MINUTES,
  80 * YEAR_MINUTES,
);

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 26, arbitrary: fc.record({ type: fc.constant('edit'), edit: editArbitrary }) },
  { weight: 6, arbitrary: fc.record({ type: fc.constant('sync'), faults: fc.tuple(faultArbitrary, faultArbitrary) }) },
  { weight: 6, arbitrary: fc.record({ type: fc.constant('serverAction'), serverAction: serverActionArbitrary }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('setClock'), offsetMinutes: clockOffsetArbitrary }) },
);

const stepsArbitrary = fc.array(
  fc.record({ phoneIndex: fc.constantFrom(0, 1), action: actionArbitrary, elapsedMinutes: fc.constant(1) }),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

const scenarioArbitrary = fc
  .tuple(stepsArbitrary, fc.nat(STEP_COUNT - OFFLINE_STEP_COUNT))
  .map(([steps, startIndex]) => addOfflineWeek(steps, startIndex));

export async function generateScenario(seed: number): Promise<Step[]> {
  const scenarios = await fc.sample(fc.noBias(scenarioArbitrary), { seed, numRuns: 1 });
  return scenarios.flat();
}

/** Spreads the steps from `startIndex` over 7 days, in which none of phone 0's requests reaches the server. */
function addOfflineWeek(steps: Step[], startIndex: number): Step[] {
  return steps.map((step, index) => {
    if (index < startIndex || index >= startIndex + OFFLINE_STEP_COUNT) return step;
    const isBlocked = step.phoneIndex === 0 && step.action.type === 'sync';
    return {
      ...step,
      action: isBlocked ? { type: 'sync', faults: ['loseRequest'] } : step.action,
      elapsedMinutes: (7 * MINUTES_PER_DAY) / OFFLINE_STEP_COUNT,
    };
  });
}
