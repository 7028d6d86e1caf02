import type { Client } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { listMatchingClients } from './matching-clients.ts';

const unmatchedPerson = { name: 'Jack Wu', phone: null, email: null };

test.for<[Partial<Client>, string[]]>([
  [{ phone: '+61491570156' }, ['phone']],
  [{ email: 'PRIYA@example.com' }, ['email']],
  [{ name: 'raman, priya' }, ['name']],
  [{ name: 'Priya Raman', phone: '+61491570156' }, ['phone']],
  [{ name: 'Priya' }, []],
  [{ name: '' }, []],
  [{}, []],
])('a person with %j matches Priya Raman by %j', async ([fields, reasons], { phone }) => {
  await phone.mutate('createClient', buildClientInput());

  const matches = await listMatchingClients(phone.account.database.reader, { ...unmatchedPerson, ...fields });

  expect(matches.map(({ reason }) => reason)).toEqual(reasons);
});
