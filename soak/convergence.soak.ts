import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { expect } from 'vitest';
import { checkConvergence, type ScenarioCoverage } from '../dev/testing/convergence/check-convergence.ts';
import { serverActionNames } from '../dev/testing/convergence/server-actions.ts';
import { test } from '../dev/testing/server-test.ts';
import { phoneMutations } from '@trade-service/domain';

const SEED_COUNT = 1000;

// The last two tests read what the seeds before them covered.
const coverages: ScenarioCoverage[] = [];

test.for(range(1, SEED_COUNT + 1))(
  'two phones end equal to the server, with each edit applied once or reported (seed %i)',
  async (seed, { server }) => {
    coverages.push(await checkConvergence(server, seed));
  },
);

test('every mutation and server action changed a row in some seed', () => {
  const writeNames = coverages.flatMap(({ effectiveWriteNames }) => effectiveWriteNames);
  const countsByName = countBy(writeNames, (name) => name);
  console.info(`${writeNames.length} writes changed a row`, countsByName);

  expect(Object.keys(countsByName).sort()).toEqual([...Object.keys(phoneMutations), ...serverActionNames].sort());
});

test('some seed edited a record that was deleted elsewhere', () => {
  const codes = coverages.flatMap(({ rejectionCodes }) => rejectionCodes);
  const countsByCode = countBy(codes, (code) => code);
  console.info(`${codes.length} edits were rejected`, countsByCode);

  expect(codes).toContain('not_found');
});
