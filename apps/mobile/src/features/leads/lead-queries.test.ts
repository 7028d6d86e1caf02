import { randomUUID } from 'node:crypto';
import type { LeadFields } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { listMatchingClients } from './lead-queries.ts';

const stranger = { name: 'Jack Wu', phone: null, email: null, address: '', message: '' };

test.for<[Partial<LeadFields>, string[]]>([
  [{ phone: '0491 570 156' }, ['phone']],
  [{ email: 'PRIYA@example.com' }, ['email']],
  [{ name: 'raman, priya' }, ['name']],
  [{ name: 'Priya Raman', phone: '0491 570 156' }, ['phone']],
  [{ name: 'Priya' }, []],
  [{}, []],
])('a lead with %j matches Priya Raman by %j', async ([fields, reasons], { phone }) => {
  const leadId = randomUUID();
  await phone.mutate('createClient', buildClientInput());
  await phone.mutate('createLead', { ...stranger, ...fields, leadId });

  const matches = await listMatchingClients(phone.account.database.reader, await phone.store.get('leads', leadId));

  expect(matches.map(({ reason }) => reason)).toEqual(reasons);
});
