// Saves a server database and a phone database as the fixtures of the app's current version. Needs pg_dump.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import appConfig from '../../apps/mobile/app.json' with { type: 'json' };
import { seedDemoBusiness } from '../demo/seed-demo-business.ts';
import { createSqliteOpener } from '../fakes/node/node-sqlite.ts';
import { exitUnlessPostgresIsReachable } from '../server/databases.ts';
import { startTemporaryServer } from '../server/temporary-server.ts';
import { insertStartingRows } from '../testing/convergence/starting-rows.ts';
import { queueEveryMutation } from '../testing/queue-every-mutation.ts';
import { signIn, TestOwner } from '../testing/test-owner.ts';
import { TestPhone } from '../testing/test-phone.ts';
import { FIXTURE_ACCOUNT_NAME, savePhoneDatabase, saveServerDatabase } from '../testing/upgrade/saved-databases.ts';
import { deleteClient } from '@trade-service/domain';
import { insertClient, TEST_NOW } from '@trade-service/domain/testing';

await exitUnlessPostgresIsReachable();
const { version } = appConfig.expo;
const clock = { now: () => TEST_NOW };
const server = await startTemporaryServer({ clock });
const temporaryDirectory = await mkdtemp(join(tmpdir(), 'trade-service-'));
try {
  await seedDemoBusiness(server.dependencies, FIXTURE_ACCOUNT_NAME);
  const owner = await TestOwner.find(server, await signIn(server.url, FIXTURE_ACCOUNT_NAME));
  await owner.write(insertStartingRows);
  const connection = await createSqliteOpener()('phone.db');
  const phone = await TestPhone.connect(owner.session, {
    serverUrl: server.url,
    fetch,
    clock,
    openDatabase: () => Promise.resolve(connection),
  });
  await createSyncIssue(owner, phone);
  await queueEveryMutation(phone);
  phone.stop();

  const phonePath = join(temporaryDirectory, 'phone.db');
  await connection.query('vacuum into ?', [phonePath]);
  await savePhoneDatabase(version, phonePath);
  await saveServerDatabase(version, server.databaseUrl);
  console.info(
    `Saved the fixtures of version ${version}, with ${(await phone.listOutbox()).length} pending mutations.`,
  );
} finally {
  await server.close();
  await rm(temporaryDirectory, { recursive: true });
}

async function createSyncIssue(owner: TestOwner, phone: TestPhone): Promise<void> {
  const clientId = await owner.write(insertClient);
  await phone.sync();
  await phone.mutate('updateClient', { clientId, changes: { notes: 'Typed offline' } });
  await owner.write((context) => deleteClient(context, { clientId }));
  await phone.sync();
}
