import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildClientInput } from '../testing/builders.ts';
import { insertLead, leadFields } from '../testing/insert-lead.ts';
import { createTestContext, insertClient } from '../testing/test-context.ts';
import { getLeadClientId } from './convert-lead.ts';

test("converting creates a client with the lead's details and address", async () => {
  const context = await createTestContext();
  const leadId = await insertLead(context);

  await runMutation(context, 'convertLead', { leadId, clientId: null });

  const { name, phone, email, address } = leadFields;
  expect(context.store.getAllRows()).toMatchObject({
    leads: [{ clientId: getLeadClientId(leadId), status: 'contacted' }],
    clients: [{ id: getLeadClientId(leadId), name, phone, email }],
    locations: [{ address }],
  });
});

test('converting on two phones creates one client', async () => {
  const context = await createTestContext();
  const leadId = await insertLead(context);
  await runMutation(context, 'convertLead', { leadId, clientId: null });
  const rowsBefore = context.store.getAllRows();

  await runMutation(context, 'convertLead', { leadId, clientId: null });

  expect(context.store.getAllRows()).toEqual(rowsBefore);
});

test('an existing client gains only the details that they lack', async () => {
  const context = await createTestContext();
  const input = buildClientInput({ email: null });
  await runMutation(context, 'createClient', input);

  await runMutation(context, 'convertLead', { leadId: await insertLead(context), clientId: input.clientId });

  expect(context.store.getAllRows().clients).toMatchObject([
    { name: input.name, phone: input.phone, email: leadFields.email },
  ]);
});

test.for([
  ['14 kent st newtown nsw 2042', 1],
  ['', 1],
  ['27 Station St', 2],
] as const)('a lead at "%s" leaves its existing client with %i locations', async ([address, locationCount]) => {
  const context = await createTestContext();
  const clientId = await insertClient(context);

  await runMutation(context, 'convertLead', { leadId: await insertLead(context, { address }), clientId });

  expect(await context.store.list('locations', 'clientId', clientId)).toHaveLength(locationCount);
});

test('deleting the client keeps the lead, unlinked', async () => {
  const context = await createTestContext();
  const leadId = await insertLead(context);
  await runMutation(context, 'convertLead', { leadId, clientId: null });

  await runMutation(context, 'deleteClient', { clientId: getLeadClientId(leadId) });

  expect(await context.store.get('leads', leadId)).toMatchObject({ ...leadFields, clientId: null });
});
