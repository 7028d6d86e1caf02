import { runMutation } from '@trade-service/domain';
import { insertIssuedInvoice } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../../../dev/testing/xero-test.ts';

test('two clients with one name get a contact each', async ({ xero, owner }) => {
  await owner.write(insertIssuedInvoice);
  await xero.sync();

  await owner.write(insertIssuedInvoice);
  await xero.sync();

  const { contacts, invoices } = xero.organisation;
  expect(contacts.map(({ Name }) => Name)).toEqual(['Priya Raman', 'Priya Raman (2)']);
  expect(invoices.map(({ Contact }) => Contact.ContactID)).toEqual(contacts.map(({ ContactID }) => ContactID));
});

test('clients with one name get a contact each across the batches of one sync', async ({ xero, owner }) => {
  await owner.write(async (context) => {
    for (let count = 0; count < 41; count += 1) await insertIssuedInvoice(context);
  });

  await xero.sync();

  expect(new Set(xero.organisation.contacts.map(({ Name }) => Name)).size).toBe(41);
});

test("the owner's contact with the same name and email is used, on the last of several pages", async ({
  xero,
  owner,
}) => {
  const { organisation } = xero;
  organisation.maxPageSize = 2;
  for (const index of range(5)) organisation.saveContact({ Name: `Contact ${index}` });
  const { ContactID } = organisation.saveContact({ Name: 'PRIYA RAMAN', EmailAddress: 'Priya@example.com' });
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(organisation.invoices).toMatchObject([{ Contact: { ContactID } }]);
  expect(xero.listWrites()).toEqual(['PUT /Invoices']);
});

test('a contact with the same name and another email is left alone', async ({ xero, owner }) => {
  xero.organisation.saveContact({ Name: 'Priya Raman', EmailAddress: 'other@example.com' });
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(xero.organisation.contacts).toMatchObject([
    { Name: 'Priya Raman', EmailAddress: 'other@example.com' },
    { Name: 'Priya Raman (2)', EmailAddress: 'priya@example.com', Phones: [{ PhoneNumber: '0491 570 156' }] },
  ]);
});

test('a name with angle brackets, quotes and repeated spaces is accepted', async ({ xero, owner }) => {
  await owner.write((context) => insertIssuedInvoice(context, { clientName: 'Bob  <the "Builder"> & Co' }));

  await xero.sync();

  expect(xero.organisation.contacts).toMatchObject([{ Name: 'Bob the "Builder" & Co' }]);
});

test("an archived contact holds up its own client's invoice and no other", async ({ xero, owner }) => {
  const { organisation } = xero;
  const { clientId } = await owner.write(insertIssuedInvoice);
  await xero.sync();
  organisation.saveContact({ ...organisation.contacts[0], ContactStatus: 'ARCHIVED' });
  await owner.write((context) => insertIssuedInvoice(context, { clientId }));
  await owner.write((context) => insertIssuedInvoice(context, { clientName: 'Tom Nguyen' }));

  await xero.sync();

  expect(await xero.listProblems()).toMatchObject([
    { recordName: 'INV-0002', cause: { code: 'contact_archived', contactName: 'Priya Raman' } },
  ]);
  expect(organisation.invoices.map(({ InvoiceNumber }) => InvoiceNumber)).toEqual(['INV-0001', 'INV-0003']);
});

test('an invoice follows a contact that was merged into another', async ({ xero, owner }) => {
  const { organisation } = xero;
  const { clientId } = await owner.write(insertIssuedInvoice);
  await xero.sync();
  const { ContactID } = organisation.saveContact({ Name: 'Raman Family' });
  organisation.saveContact({ ...organisation.contacts[0], ContactStatus: 'ARCHIVED', MergedToContactID: ContactID });
  await owner.write((context) => insertIssuedInvoice(context, { clientId }));

  await xero.sync();

  expect(organisation.invoices[1]?.Contact).toEqual({ ContactID });
});

test("a client's edit changes only that field in Xero", async ({ xero, owner }) => {
  const { organisation } = xero;
  const { clientId } = await owner.write(insertIssuedInvoice);
  await xero.sync();
  organisation.saveContact({ ...organisation.contacts[0], Name: 'Raman, Priya' });
  await owner.write((context) =>
    runMutation(context, 'updateClient', { clientId, changes: { email: 'new@example.com' } }),
  );

  await xero.sync();

  expect(organisation.contacts).toMatchObject([{ Name: 'Raman, Priya', EmailAddress: 'new@example.com' }]);
});

test('a client renamed to a taken name gets a suffix', async ({ xero, owner }) => {
  xero.organisation.saveContact({ Name: 'Priya Singh' });
  const { clientId } = await owner.write(insertIssuedInvoice);
  await xero.sync();
  await owner.write((context) => runMutation(context, 'updateClient', { clientId, changes: { name: 'Priya Singh' } }));

  await xero.sync();

  expect(xero.organisation.contacts.map(({ Name }) => Name)).toEqual(['Priya Singh', 'Priya Singh (2)']);
});
