import { createRowPicker } from './pick-row.ts';
import { buildInputs, mutationNames } from './random-edits.ts';
import type { TestPhone } from './test-phone.ts';
import { DomainError, type MutationName } from '@trade-service/domain';

const MAX_CHOICE = 60;

/** These remove or close the rows that other mutations need, so they go last, in an order in which each finds a row. */
const finalNames: MutationName[] = [
  'createAdjustmentNote',
  'reversePayment',
  'completeFormEntry',
  'removeJobForm',
  'endSeries',
  'cancelJob',
  'deleteFormTemplate',
  'deleteProject',
  'deleteLead',
  'deleteSavedItem',
  'deleteClient',
];

/** Queues each mutation once. The phone must have the rows of `insertStartingRows`. */
export async function queueEveryMutation(phone: TestPhone): Promise<void> {
  const otherNames = mutationNames.filter((name) => !finalNames.includes(name));
  const creationNames = otherNames.filter((name) => name.startsWith('create'));
  for (const name of new Set([...creationNames, ...otherNames, ...finalNames])) await queueMutation(phone, name);
}

/** Tries inputs until the phone accepts one. */
async function queueMutation(phone: TestPhone, name: MutationName): Promise<void> {
  const rowsByTable = await phone.getAllRows();
  for (let choice = 0; choice <= MAX_CHOICE; choice += 1) {
    const input = buildInputs(createRowPicker(rowsByTable, choice, Infinity), choice)[name];
    try {
      if (input) return await phone.mutate(name, input);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  throw new Error(`The phone accepted no input for ${name}`);
}
