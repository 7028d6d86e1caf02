// Runs the jest-expo tests against a real server, which cannot run inside Jest's React Native environment.
import { join } from 'node:path';
import { execa } from 'execa';
import { z } from 'zod';
import { seedDemoBusiness } from '../demo/seed-demo-business.ts';
import { exitUnlessPostgresIsReachable } from '../server/databases.ts';
import { startTemporaryServer } from '../server/temporary-server.ts';
import { rootDirectory } from './expo-cli.ts';
import { TEST_NOW } from '@trade-service/domain/testing';

await exitUnlessPostgresIsReachable();

const server = await startTemporaryServer({
  clock: { now: () => TEST_NOW },
  configure(app) {
    app.post(
      '/dev/demo/:accountName',
      { schema: { params: z.object({ accountName: z.string() }) } },
      async (request) => {
        await seedDemoBusiness(server.dependencies, request.params.accountName);
        return {};
      },
    );
  },
});

const { failed } = await execa('jest', process.argv.slice(2), {
  cwd: join(rootDirectory, 'apps/mobile'),
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
  env: { TEST_SERVER_URL: server.url },
});
await server.close();
process.exit(failed ? 1 : 0);
