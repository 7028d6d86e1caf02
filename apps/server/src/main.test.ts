import { randomUUID } from 'node:crypto';
import { addMinutes, buildOneOffSchedule, getOneOffVisitId } from '@trade-service/domain';
import { buildContent } from '@trade-service/domain/testing';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildFakeIdToken } from '../../../dev/fakes/fake-id-token.ts';
import { createDeployment, PUBLIC_URL } from '../../../dev/testing/production/deployment.ts';
import { RemoteOwner } from '../../../dev/testing/production/remote-owner.ts';
import { EMAIL_DESTINATION, requestNonce, sendRequest, SMS_DESTINATION } from '../../../dev/testing/test-owner.ts';
import { getSyncState } from '../../mobile/src/sync/pull-changes.ts';

const deployment = await createDeployment();
afterAll(() => deployment.close());

// Both start on an empty database, so their migrations race.
const [first, second] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
const createOwner = (serverUrls = [first.url, second.url]) => RemoteOwner.create(deployment.issuer, serverUrls);

describe('npm start', () => {
  test('names an invalid variable and exits', async () => {
    const start = deployment.startProcess({ environment: { TOKEN_ENCRYPTION_KEY: 'short' } });

    await expect(start).rejects.toThrow(/Expected 64 hexadecimal digits\s+→ at TOKEN_ENCRYPTION_KEY/);
  });

  test.for(['/health', '/ready'])('answers %s', async (path) => {
    expect(await (await fetch(first.url + path)).json()).toEqual({ status: 'ok' });
  });

  test("logs JSON with the response's request id", async () => {
    const reqId = (await fetch(`${first.url}/i/unknown`)).headers.get('x-request-id');

    await expect
      .poll(() => first.logLines.map((line): unknown => JSON.parse(line)))
      .toContainEqual(expect.objectContaining({ reqId, req: { method: 'GET', route: '/i/:token' } }));
  });

  test('describes its routes in OpenAPI', async () => {
    const description: unknown = await (await fetch(`${first.url}/openapi.json`)).json();

    const requestBody = { content: { 'application/json': { schema: { required: ['mutations'] } } } };
    expect(description).toMatchObject({
      paths: { '/api/sync/push': { post: { requestBody, security: [{ session: [] }] } } },
    });
  });

  test('rejects the fake identity', async () => {
    const nonce = await requestNonce(first.url);

    const body = { provider: 'google', idToken: buildFakeIdToken('demo', nonce), nonce };
    const response = await sendRequest(`${first.url}/api/auth/sign-in`, { body });

    expect(await response.json()).toMatchObject({ code: 'invalid_identity' });
  });

  test('tells the phone which providers are unconfigured', async () => {
    const owner = await createOwner();

    const response = await owner.post('/api/sync/pull', { cursor: null, pendingMutationIds: [] });

    expect(await response.json()).toMatchObject({ features: { cardPayments: false, sms: false, xero: false } });
  });

  test('refuses an SMS without a provider, and leaves the invoice a draft', async () => {
    const owner = await createOwner();
    const invoice = await owner.createDraftInvoice();

    const response = await owner.sendInvoice(invoice, SMS_DESTINATION);

    expect(await response.json()).toMatchObject({ code: 'sms_unavailable' });
    expect(await owner.getInvoiceNumber(invoice)).toBeNull();
  });

  test.for(['email', 'sms'])('refuses an %s report without its secret', async (channel) => {
    const headers = { authorization: `Basic ${btoa('postmark:undefined')}`, 'x-twilio-signature': '' };

    const response = await fetch(`${first.url}/webhooks/${channel}`, {
      method: 'POST',
      headers,
      body: new URLSearchParams({ MessageStatus: 'failed' }),
    });

    expect(response.status).toBe(401);
  });

  test('answers an open request on SIGTERM, then exits with 0', async () => {
    const third = await deployment.startProcess();
    const owner = await createOwner([third.url]);
    const poll = owner.post('/api/sync/poll', await getSyncState(owner.phone.account.database.reader));
    await expect.poll(() => third.logLines.join()).toContain('/api/sync/poll');

    const exitCode = await third.stop();

    expect({ exitCode, status: (await poll).status }).toEqual({ exitCode: 0, status: 200 });
  });
});

describe('two processes on one database', () => {
  test('sync an edit from one phone to another', async () => {
    const owner = await createOwner();
    const otherPhone = await owner.createPhone();
    const clientId = await owner.createClient();

    await owner.phone.sync();
    await otherPhone.sync();

    expect(await otherPhone.store.get('clients', clientId)).toEqual(await owner.phone.store.get('clients', clientId));
  });

  test('number concurrent invoices with no gap or repeat', async () => {
    const owner = await createOwner();
    const invoices = [];
    for (let index = 0; index < 6; index++) invoices.push(await owner.createDraftInvoice());

    await Promise.all(invoices.map((invoice) => owner.sendInvoice(invoice)));

    const numbers = [];
    for (const invoice of invoices) numbers.push(await owner.getInvoiceNumber(invoice));
    expect(numbers.sort()).toEqual(['INV-0001', 'INV-0002', 'INV-0003', 'INV-0004', 'INV-0005', 'INV-0006']);
  });

  test("complete a poll on one with the other's change", async () => {
    const owner = await createOwner([first.url]);
    const body = await getSyncState(owner.phone.account.database.reader);
    const poll = sendRequest(`${second.url}/api/sync/poll`, { token: owner.session.token, body });
    await expect.poll(() => second.logLines.join()).toContain('/api/sync/poll');

    await owner.createClient();
    await owner.phone.sync();

    expect(await (await poll).json()).toEqual({ hasChanges: true });
  });

  test('share the rate limit of the address that the proxy forwards', async () => {
    const requestNonceFrom = (url: string, address: string) =>
      fetch(`${url}/api/auth/nonce`, { method: 'POST', headers: { 'x-forwarded-for': address } });

    const responses = await Promise.all(
      Array.from({ length: 62 }, (_, index) => requestNonceFrom(index % 2 ? first.url : second.url, '203.0.113.7')),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect((await requestNonceFrom(first.url, '203.0.113.8')).status).toBe(200);
  });

  test('show on one the position that the other received', async () => {
    const owner = await createOwner([first.url]);
    const [jobId, deliveryId, startAt] = [randomUUID(), randomUUID(), new Date().toISOString()];
    const times = { startAt, endAt: addMinutes(startAt, 60) };
    const content = buildContent(await owner.createClient(), { title: 'Leaking tap' });
    await owner.phone.mutate('createJob', { ...content, jobId, schedule: buildOneOffSchedule(times) });
    await owner.phone.sync();
    const message = { ...times, deliveryId, destination: EMAIL_DESTINATION, shouldTrack: true };
    await owner.post(`/api/visits/${getOneOffVisitId(jobId)}/on-my-way`, message);
    const [link = ''] = /https:\S+/.exec(String(deployment.inbox.messages.at(-1)?.text)) ?? [];

    await owner.post(`/api/tracking/${deliveryId}/position`, { lat: -33.9, lng: 151.18 });

    const response = await fetch(`${link.replace(PUBLIC_URL, second.url)}/status`);
    expect(await response.json()).toMatchObject({ position: { lat: -33.9, lng: 151.18 } });
  });

  test('run a scheduled task once', { timeout: 200_000 }, async () => {
    const client = new pg.Client(deployment.environment.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    const listRuns = async () =>
      (await client.query<{ state: string }>("select state from pgboss.job where name = 'enqueueSeriesExtensions'"))
        .rows;
    await client.query("delete from pgboss.job where name = 'enqueueSeriesExtensions'");

    // Moves the daily run to the next minute. The current one could be too old by the next check of the schedule.
    const dueAt = new Date(Date.now() + 60_000);
    const cron = `${dueAt.getUTCMinutes()} ${dueAt.getUTCHours()} * * *`;
    await client.query("update pgboss.schedule set cron = $1 where name = 'enqueueSeriesExtensions'", [cron]);

    await expect.poll(listRuns, { timeout: 190_000, interval: 500 }).toEqual([{ state: 'completed' }]);
  });
});
