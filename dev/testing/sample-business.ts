import { randomUUID } from 'node:crypto';
import { buildImage } from './build-image.ts';
import { sendCardInvoice } from './card-payments.ts';
import { EMAIL_DESTINATION, type TestOwner } from './test-owner.ts';
import { getWebsite, publishSite, uploadPhoto } from './test-website.ts';
import {
  buildOneOffSchedule,
  completeFormEntry,
  getFirstLocationId,
  getFormEntryId,
  getOneOffVisitId,
  previewResponseSchema,
  runMutation,
  type Destination,
  type MutationInput,
  type MutationName,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildEntryReference,
  buildExpenseInput,
  buildFormField,
  buildItem,
  insertDraftQuote,
  insertFormTemplate,
  TEST_TIMES,
} from '@trade-service/domain/testing';

export const SAMPLE_UNIT_COST_CENTS = 4321;
export const SAMPLE_EXPENSE_CENTS = 8765;
const SMS_DESTINATION = { channel: 'sms', recipient: '+61491570156' } as const;
const DESTINATIONS: Destination[] = [EMAIL_DESTINATION, SMS_DESTINATION];

export interface SampleTexts {
  /** Goes in each field that a client sees. At most 40 characters, the length of a service area. */
  publicText: string;
  /** Goes in each field that only the owner sees. */
  privateText: string;
}

export interface SampleBusiness {
  /** The secret of each kind of link, by the first segment of its path. */
  tokens: Record<string, string>;
  /** Returns the URL of this business's page for a public route such as `/i/:token/pdf`. */
  getPublicUrl: (routePath: string) => string;
}

/** Gives `owner` one of each thing that a client can open, and sends each kind of message by email and by SMS. */
export async function createSampleBusiness(
  owner: TestOwner,
  { publicText, privateText }: SampleTexts = { publicText: 'Public text', privateText: 'Private text' },
): Promise<SampleBusiness> {
  const mutate = <Name extends MutationName>(name: Name, input: MutationInput<Name>): Promise<void> =>
    owner.write((context) => runMutation(context, name, input));
  const fileId = await uploadPhoto(owner, await buildImage().png().toBuffer());
  const bankAccount = { name: publicText, bsb: '062000', number: '12345678' };
  const seller = { name: publicText, address: publicText, licence: publicText, payId: publicText, logoFileId: fileId };
  await mutate('updateBusiness', { changes: { ...seller, bankAccount } });

  const location = { label: privateText, address: publicText, accessNotes: privateText };
  const client = buildClientInput({ name: publicText, notes: privateText, location });
  await mutate('createClient', client);
  const items = [buildItem({ description: publicText, kind: 'material', unitCostCents: SAMPLE_UNIT_COST_CENTS })];
  const locationId = getFirstLocationId(client.clientId);
  const content = buildContent(client.clientId, { locationId, title: publicText, notes: publicText, items });

  const jobId = randomUUID();
  await mutate('createJob', { ...content, jobId, notes: privateText, schedule: buildOneOffSchedule(TEST_TIMES) });
  await mutate('createJobNote', { jobNoteId: randomUUID(), jobId, text: privateText });
  const expense = { jobId, supplier: privateText, notes: privateText, amountCents: SAMPLE_EXPENSE_CENTS };
  await mutate('createExpense', buildExpenseInput(expense));
  const depositId = randomUUID();
  await mutate('createStageInvoice', { invoiceId: depositId, jobId, stage: 'deposit', amountCents: 1000 });
  await owner.send('invoices', await owner.store.get('invoices', depositId));

  const quote = await owner.write((context) => insertDraftQuote(context, content));
  const invoice = await sendCardInvoice(owner, content);
  const noteId = randomUUID();
  const adjustment = { invoiceId: invoice.id, reason: publicText, amountCents: 100, gstCode: null };
  await mutate('createAdjustmentNote', { ...adjustment, adjustmentNoteId: noteId });
  const payment = { paymentId: randomUUID(), invoiceId: invoice.id, amountCents: 100, receivedAt: TEST_TIMES.startAt };
  await mutate('recordPayment', { ...payment, method: 'cash', contentHash: null });

  const visitId = getOneOffVisitId(jobId);
  for (const destination of DESTINATIONS) {
    await owner.send('quotes', quote, { destination });
    await owner.send('invoices', invoice, { destination });
    await sendMessage(owner, `/api/invoices/${invoice.id}/follow-up`, { destination, purpose: 'reminder' });
    await sendMessage(owner, `/api/invoices/${invoice.id}/follow-up`, { destination, purpose: 'receipt' });
    await sendMessage(owner, `/api/visits/${visitId}/booking`, { destination, ...TEST_TIMES });
    await sendMessage(owner, `/api/visits/${visitId}/on-my-way`, { destination, shouldTrack: true });
  }
  await emailFormReport(owner, jobId, publicText);

  const faqs = [{ question: publicText, answer: publicText }];
  const texts = { headline: publicText, tagline: publicText, about: publicText, services: [publicText] };
  await publishSite(owner, { ...texts, faqs, areas: [publicText], photoFileIds: [fileId], isAddressShown: true });
  const preview = previewResponseSchema.parse(await (await owner.request('POST', '/api/website/preview')).json());

  const tokens: Record<string, string> = {
    q: String((await owner.store.get('quotes', quote.id)).publicToken),
    i: String(invoice.publicToken),
    b: String((await owner.store.get('visits', visitId)).publicToken),
    'site-preview': String(preview.url.split('/').at(-1)),
    ...(await selectServerOnlyTokens(owner)),
  };
  const { slug } = await getWebsite(owner);
  return {
    tokens,
    getPublicUrl(routePath) {
      const token = tokens[routePath.split('/')[1] ?? ''];
      const params: Record<string, unknown> = { token, slug, noteId, fileId, variant: 'small.webp' };
      const path = routePath.replace(/:(\w+)/g, (_match, name: string) => {
        const value = params[name];
        if (typeof value !== 'string') throw new Error(`The sample business has no ${name} for ${routePath}`);
        return value;
      });
      return owner.server.url + path;
    },
  };
}

async function sendMessage(owner: TestOwner, path: string, fields: object): Promise<void> {
  const response = await owner.request('POST', path, { ...fields, deliveryId: randomUUID() });
  if (!response.ok) throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
}

async function emailFormReport(owner: TestOwner, jobId: string, text: string): Promise<void> {
  const field = buildFormField('text', { label: text });
  const entryId = await owner.write(async (context) => {
    const entry = buildEntryReference(await insertFormTemplate(context, { name: text, fields: [field] }), jobId);
    await runMutation(context, 'addJobForm', entry);
    await runMutation(context, 'answerFormField', { entry, fieldId: field.id, answer: text });
    await completeFormEntry(context, { entry });
    return getFormEntryId(entry);
  });
  const request = { recipient: EMAIL_DESTINATION.recipient, shouldAllowMissingFiles: false };
  await sendMessage(owner, `/api/formEntries/${entryId}/email`, request);
}

async function selectServerOnlyTokens({ server, businessId }: TestOwner): Promise<Record<string, string>> {
  const { database } = server.dependencies;
  const { token } = await database
    .selectFrom('trackingSessions')
    .select('token')
    .where('businessId', '=', businessId)
    .where('isEnded', '=', false)
    .executeTakeFirstOrThrow();
  const { onboardingToken } = await database
    .selectFrom('stripeConnections')
    .select('onboardingToken')
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  return { t: token, 'stripe-setup': onboardingToken };
}
