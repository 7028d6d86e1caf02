import { range } from 'es-toolkit/math';
import { checkConvergence } from '../../../../dev/testing/convergence/check-convergence.ts';
import { test } from '../../../../dev/testing/server-test.ts';

test.for(range(1, 26))(
  'two phones end equal to the server, with each edit applied once or reported (seed %i)',
  async (seed, { server }) => {
    await checkConvergence(server, seed);
  },
);
