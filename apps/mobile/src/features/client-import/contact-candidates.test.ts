import { buildClientInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import type { PhoneContact } from '../../services/contacts.ts';
import { filterCandidates, listContactCandidates, type ContactCandidate } from './contact-candidates.ts';

const BUSINESS_ID = '7b0f6b0c-52a5-4c0e-9f0a-3d1f6f1f2a10';

function listCandidates(phone: TestPhone, ...contacts: Partial<PhoneContact>[]): Promise<ContactCandidate[]> {
  const blank = { id: '1', name: '', phones: [], emails: [], addresses: [] };
  return listContactCandidates(
    phone.account.database.reader,
    BUSINESS_ID,
    contacts.map((contact) => ({ ...blank, ...contact })),
  );
}

test("a contact's mobile is chosen, and their other numbers go in the notes", async ({ phone }) => {
  const candidates = await listCandidates(phone, { name: 'Ben', phones: ['02 5550 4410', '5550 3321', '0491571491'] });

  expect(candidates).toMatchObject([
    { client: { phone: '+61491571491', notes: 'Phone: (02) 5550 4410\nPhone: 5550 3321' } },
  ]);
});

test('a contact with no name is named by its number, and an empty one is left out', async ({ phone }) => {
  const candidates = await listCandidates(phone, { phones: ['+61491571491'] }, {});

  expect(candidates).toMatchObject([{ client: { name: '0491 571 491' } }]);
});

test('a second contact with the same name and mobile is marked as similar', async ({ phone }) => {
  const contact = { name: 'Ben', phones: ['0491571491'] };

  const candidates = await listCandidates(phone, contact, { ...contact, emails: ['ben@example.com'] });

  expect(candidates.map(({ similarClient }) => similarClient?.reason)).toEqual([undefined, 'phone']);
});

test('a contact that two accounts hold is listed once', async ({ phone }) => {
  const candidates = await listCandidates(
    phone,
    { name: 'Ben', phones: ['0491571491'] },
    { name: 'Ben', phones: ['+61 491 571 491'] },
  );

  expect(candidates).toHaveLength(1);
});

test('existing and similar clients are marked', async ({ phone }) => {
  await phone.mutate('createClient', buildClientInput());

  const candidates = await listCandidates(phone, { name: 'Raj', phones: ['0491570156'] }, { name: 'Priya Raman' });

  expect(candidates).toMatchObject([
    { client: { name: 'Priya Raman' }, isExistingClient: true },
    { isExistingClient: false, similarClient: { client: { name: 'Priya Raman' }, reason: 'phone' } },
  ]);
});

test.for(['zoe mul', '0491 571', '+61491'])('the search %s finds a contact', async (search, { phone }) => {
  const candidates = await listCandidates(phone, { name: 'Zoë Müller', phones: ['0491571491'] }, { name: 'Ben' });

  expect(filterCandidates(candidates, search).map(({ client }) => client.name)).toEqual(['Zoë Müller']);
});

test('two offline phones that import one contact create one client', async ({ owner, phone, otherPhone }) => {
  for (const device of [phone, otherPhone]) {
    const candidates = await listCandidates(device, { name: 'Ben', addresses: ['1 High St'] });
    await device.mutate('importClients', { clients: candidates.map(({ client }) => client) });
  }

  await phone.sync();
  await otherPhone.sync();

  expect(await owner.getAllRows()).toMatchObject({ clients: [{ name: 'Ben' }], locations: [{ address: '1 High St' }] });
  expect(await otherPhone.listIssues()).toEqual([]);
});
