// Starts the server from a copy that has no dev/ and only its production dependencies, and sends an invoice through it.
import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { execa } from 'execa';
import { exitUnlessPostgresIsReachable } from '../server/databases.ts';
import { createDeployment } from '../testing/production/deployment.ts';
import { RemoteOwner } from '../testing/production/remote-owner.ts';
import { rootDirectory } from './expo-cli.ts';

const COPIED_PATHS = ['package.json', 'package-lock.json', '.npmrc', 'apps', 'packages'];

await exitUnlessPostgresIsReachable();
const projectDirectory = await mkdtemp(join(tmpdir(), 'trade-service-production-'));
const deployment = await createDeployment(projectDirectory);
try {
  for (const path of COPIED_PATHS) {
    await cp(join(rootDirectory, path), join(projectDirectory, path), {
      recursive: true,
      filter: (source) => basename(source) !== 'node_modules',
    });
  }
  await execa('npm', ['ci', '--omit=dev', '--workspace=apps/server', '--prefer-offline'], { cwd: projectDirectory });

  const { url } = await deployment.startProcess();
  const owner = await RemoteOwner.create(deployment.issuer, [url]);
  await owner.sendInvoice(await owner.createDraftInvoice());
  owner.phone.stop();

  const attachmentNames = deployment.inbox.messages.flatMap(({ attachments }) =>
    attachments.map((file) => file.filename),
  );
  assert.deepEqual(attachmentNames, ['Tax Invoice INV-0001.pdf']);
  console.log('The production install started, signed an owner in, and emailed an invoice');
} finally {
  await deployment.close();
  await rm(projectDirectory, { recursive: true });
}
