import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { getFirstLocationId, runMutation } from '@trade-service/domain';
import { insertAdjustmentNote, insertExpense, insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect, onTestFinished } from 'vitest';
import { downloadArchive, EVERYTHING_QUERY, JANUARY_QUERY } from '../../../../dev/testing/download-archive.ts';
import { readClientOutput, type ClientOutput } from '../../../../dev/testing/read-client-output.ts';
import { createSampleBusiness } from '../../../../dev/testing/sample-business.ts';
import { test, type TestServer } from '../../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, TestOwner } from '../../../../dev/testing/test-owner.ts';
import { XeroDriver } from '../../../../dev/testing/xero-driver.ts';

async function readOutputFor(server: TestServer, text: string, contentType: string): Promise<ClientOutput[]> {
  const business = await createSampleBusiness(await TestOwner.create(server), { publicText: text, privateText: text });
  return (await readClientOutput(server, business)).filter((output) => output.contentType === contentType);
}

test('markup opens no element and closes no attribute in a page or an email', async ({ server }) => {
  const pages = await readOutputFor(server, `zq" zq="1' zq='1</script><zq>&zq;`, 'text/html');

  // JSON-LD is not decoded as HTML, so only `<` matters there.
  const htmlPattern = /zq="|zq='|&zq;/;
  const unescapedPages = pages.filter(
    ({ text }) => text.includes('<zq>') || htmlPattern.test(text.replace(/ld\+json">[^<]*</g, '')),
  );
  expect(unescapedPages.map(({ source }) => source)).toEqual([]);
  expect(pages.filter(({ text }) => text.includes('zq')).map(({ source }) => source)).toEqual(
    expect.arrayContaining(['/q/:token', '/i/:token', '/b/:token', '/t/:token', '/s/:slug', '/site-preview/:token']),
  );
});

test('every PDF prints markup and PDF operators as they were typed', async ({ server }) => {
  const text = '<b>a</b> ) Tj \\( &amp; %PDF';

  const pdfs = await readOutputFor(server, text, 'application/pdf');

  expect(pdfs.length).toBeGreaterThan(3);
  expect(pdfs.filter((pdf) => !pdf.text.includes(text)).map(({ source }) => source)).toEqual([]);
});

test('every SMS has its text as it was typed, and no line that a name added', async ({ server, owner }) => {
  await createSampleBusiness(owner, { publicText: "O'Neil & <Sons>\nPay here", privateText: 'Private' });

  const bodies = server.inbox.messages.filter(({ channel }) => channel === 'sms').map(({ text }) => text);

  expect(bodies).toHaveLength(6);
  expect(bodies.filter((body) => !body.includes("O'Neil & <Sons> Pay here") || /^Pay here/m.test(body))).toEqual([]);
});

test('a name adds no header, sender or recipient to an email', async ({ server, owner }) => {
  await createSampleBusiness(owner, { publicText: 'A" <b@example.com>\r\nBcc: c@example.com', privateText: 'Private' });

  const emails = server.inbox.messages.filter(({ channel, deliveryKey }) => channel === 'email' && deliveryKey);

  expect(emails.length).toBeGreaterThan(6);
  for (const { to, from, replyTo, subject } of emails) {
    expect({ to, replyTo }).toEqual({ to: EMAIL_DESTINATION.recipient, replyTo: 'hello@example.com' });
    expect(from).toMatch(/^".*" <documents@example\.com>$/);
    expect(subject).toContain('A" <b@example.com> Bcc: c@example.com');
  }
});

test('a calendar file escapes separators, and gains no property', async ({ server }) => {
  const [calendar] = await readOutputFor(server, 'a;b,c\\\r\nATTENDEE:x', 'text/calendar');

  const lines = calendar?.text.replaceAll('\r\n ', '').split('\r\n') ?? [];

  expect(lines.filter((line) => line.includes('ATTENDEE'))).toEqual([
    String.raw`SUMMARY:a\;b\,c\\ ATTENDEE:x: a\;b\,c\\ ATTENDEE:x`,
    String.raw`LOCATION:a\;b\,c\\ ATTENDEE:x`,
  ]);
});

test.for([EVERYTHING_QUERY, JANUARY_QUERY])(
  'no cell in the CSVs of the archive with %s is a formula',
  async (query, { owner }) => {
    await createSampleBusiness(owner, { publicText: '=1+1,"a"', privateText: '@SUM(A1)' });

    const archive = await downloadArchive(owner, query);

    const csvPaths = archive.paths.filter((path) => path.endsWith('.csv'));
    const cells = csvPaths.flatMap((path) => archive.readCsv(path).flatMap((row) => Object.values(row)));
    expect(cells).toEqual(expect.arrayContaining([`'=1+1,"a"`, "'@SUM(A1)"]));
    expect(cells.filter((cell) => /^\s*([=+@]|-\D)/.test(cell))).toEqual([]);
  },
);

test('a name gives no attachment or archived file a directory or a special character', async ({ server, owner }) => {
  const text = '../..\\a"b:c*\u202Eexe';
  await createSampleBusiness(owner, { publicText: text, privateText: text });
  const { logoFileId } = await owner.store.get('businesses', owner.businessId);
  await owner.write((context) => insertExpense(context, { supplier: text, receiptFileId: logoFileId }));

  const archive = await downloadArchive(owner, EVERYTHING_QUERY);

  const attachmentNames = server.inbox.messages.flatMap(({ attachments }) => attachments.map((file) => file.filename));
  expect(attachmentNames.length).toBeGreaterThan(3);
  expect(attachmentNames.filter((name) => !/^[\w -]+\.pdf$/.test(name))).toEqual([]);
  expect(archive.paths.filter((path) => !/^([\w -]+\/)*[\w -]+\.\w+$/.test(path))).toEqual([]);
});

test("none of the owner's text goes into the address of a Xero request", async ({ owner }) => {
  const text = 'zq" OR Name!="';
  const xero = new XeroDriver(owner);
  await xero.connect();
  await owner.write(async (context) => {
    const invoice = await insertIssuedInvoice(context, { clientName: text, title: text });
    const locationId = getFirstLocationId(invoice.clientId);
    await runMutation(context, 'updateLocation', { locationId, changes: { address: text } });
    await insertAdjustmentNote(context, invoice, 100);
    await insertExpense(context, { supplier: text, notes: text });
  });
  const urls: string[] = [];
  const recordUrl = (message: unknown): void => void urls.push((message as { request: { path: string } }).request.path);
  subscribe('undici:request:create', recordUrl);
  onTestFinished(() => void unsubscribe('undici:request:create', recordUrl));

  await xero.sync();

  expect(urls.join()).toContain('where=CreditNoteNumber');
  expect(urls.filter((url) => url.includes('zq'))).toEqual([]);
  expect(xero.organisation.contacts[0]).toMatchObject({ Name: text });
});

test("an invoice prefix, which Xero's queries do hold, cannot have a quote or a comma", async ({ owner }) => {
  const mutations = ['A"', 'A,B'].map((invoicePrefix) =>
    owner.buildMutation('updateBusiness', { changes: { invoicePrefix } }),
  );

  const results = await owner.push(...mutations);

  expect(results.map(({ rejection }) => rejection?.code)).toEqual(['invalid_input', 'invalid_input']);
});
