import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { z } from 'zod';
import { buildMutationInputs } from '../foreign-inputs/build-mutation-inputs.ts';
import type { TestOwner } from '../test-owner.ts';
import { buildInputArbitrary, collectValuesByField } from './input-arbitrary.ts';
import { phoneMutations, pushResponseSchema, type MutationName } from '@trade-service/domain';

export interface GeneratedRun {
  seed: number;
  /** For each mutation or route. */
  inputCount: number;
}

export interface MutationReport {
  /** Each mutation that hit an unexpected error, with its input. */
  failures: string[];
  appliedNames: MutationName[];
}

const OTHER_VALID_VALUES = {
  rrule: ['FREQ=DAILY;COUNT=3', 'FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20270301', 'FREQ=MONTHLY;BYDAY=-1FR', 'FREQ=YEARLY'],
  bsb: '062000',
  number: '12345678',
};

/** Pushes generated inputs to every mutation, in a random order, over a business that has one row of each kind. */
export async function pushGeneratedMutations(
  owner: TestOwner,
  { seed, inputCount }: GeneratedRun,
): Promise<MutationReport> {
  const examples = await buildMutationInputs(owner);
  const valuesByField = collectValuesByField([examples, OTHER_VALID_VALUES]);
  const mutations: { name: MutationName; input: unknown }[] = [];
  for (const [index, name] of (Object.keys(phoneMutations) as MutationName[]).entries()) {
    const schema = z.toJSONSchema(phoneMutations[name].inputSchema, { io: 'input' });
    const arbitrary = buildInputArbitrary(schema, { example: examples[name], valuesByField });
    const inputs = await fc.sample(arbitrary, { seed: seed * 1000 + index, numRuns: inputCount });
    mutations.push(...inputs.map((input) => ({ name, input })));
  }
  const shuffledArbitrary = fc.shuffledSubarray(mutations, { minLength: mutations.length });

  const report: MutationReport = { failures: [], appliedNames: [] };
  for (const { name, input } of (await fc.sample(shuffledArbitrary, { seed, numRuns: 1 })).flat()) {
    const mutation = { id: randomUUID(), name, input, createdAt: owner.server.dependencies.clock.now() };
    const response = await owner.request('POST', '/api/sync/push', { mutations: [mutation] });
    const result = pushResponseSchema.safeParse(await response.json()).data?.results[0];
    // The JSON parser refuses a `__proto__` key.
    if (!result && response.status !== 400) report.failures.push(`seed ${seed}: ${name} ${JSON.stringify(input)}`);
    if (result?.rejection === null) report.appliedNames.push(name);
  }
  return report;
}
