import { parseArgs } from 'node:util';
import { retry } from 'es-toolkit';
import { execaNode } from 'execa';
import getPort, { portNumbers } from 'get-port';
import { DEMO_ACCOUNT } from '../fakes/fake-id-token.ts';
import {
  createDatabaseIfMissing,
  databaseUrl,
  dropDatabase,
  exitUnlessPostgresIsReachable,
} from '../server/databases.ts';
import { INBOX_PATH } from '../server/inbox-page.ts';
import { rootDirectory, runExpo } from './expo-cli.ts';

const { values: options } = parseArgs({
  options: { account: { type: 'string', default: DEMO_ACCOUNT }, reset: { type: 'boolean', default: false } },
});
const host = process.env.DEV_HOST ?? 'localhost';

await exitUnlessPostgresIsReachable();
if (options.reset) await dropDatabase(databaseUrl);
await createDatabaseIfMissing(databaseUrl);

const [serverPort, phonePort, previewPort] = [await findPort(3000), await findPort(8081), await findPort(8090)];
const serverUrl = `http://${host}:${serverPort}`;
const previewUrl = `http://localhost:${previewPort}`;
const appEnvironment = { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_PUBLIC_DEV_ACCOUNT: options.account };

const processes = [
  execaNode('dev/server/main.ts', {
    cwd: rootDirectory,
    nodeOptions: ['--watch', '--watch-preserve-output'],
    ipc: false,
    stdio: 'inherit',
    env: { PUBLIC_URL: serverUrl, PREVIEW_ORIGIN: previewUrl },
  }),
  runExpo(
    'dev/phone',
    ['start', '--dev-client', '--port', String(phonePort), process.env.DEV_HOST ? '--lan' : '--localhost'],
    {
      ...appEnvironment,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  ),
  runExpo('dev/preview', ['start', '--port', String(previewPort), '--localhost'], appEnvironment),
];

// execa stops the other processes when this one exits.
const firstExit = Promise.race(processes).then(
  () => process.exit(0),
  () => process.exit(1),
);

await Promise.all([waitUntilListening(serverUrl), waitUntilListening(previewUrl)]);
console.log(`
  App preview      ${previewUrl}   (the first load bundles the app, which takes about a minute)
  Dev inbox        ${serverUrl}${INBOX_PATH}
  Fake Stripe      ${serverUrl}/dev/stripe
  Fake Xero        ${serverUrl}/dev/xero
  Fake DNS         ${serverUrl}/dev/dns
  Server           ${serverUrl}
  Phone bundler    http://${host}:${phonePort}
`);
await firstExit;

function findPort(firstPort: number): Promise<number> {
  return getPort({ port: portNumbers(firstPort, firstPort + 8) });
}

async function waitUntilListening(url: string): Promise<void> {
  await retry(() => fetch(url, { method: 'HEAD' }), { delay: 300 });
}
