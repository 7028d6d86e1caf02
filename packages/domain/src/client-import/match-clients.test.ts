import { expect, test } from 'vitest';
import { createClientIndex, type ClientIdentity } from './match-clients.ts';

const renee = {
  name: 'Renée O’Neil',
  phone: '+61491570156',
  email: 'renee@example.com',
  addresses: ['1 High St, Glebe'],
};
const blank = { name: renee.name, phone: null, email: null, addresses: [] };

test.for<[string, Partial<ClientIdentity>, boolean]>([
  ['the name alone', {}, true],
  ['the name in another order, case and spelling of accents', { name: "O'NEIL, Renee" }, true],
  ['the phone and another email', { phone: renee.phone, email: 'work@example.com' }, true],
  ['the email in capitals and another address', { email: 'RENEE@example.com', addresses: ['2 Low St'] }, true],
  ['the address without punctuation', { addresses: ['1 high st glebe'] }, true],
  ['another phone', { phone: '+61491570157' }, false],
  ['another address', { addresses: ['2 Low St'] }, false],
  ['the phone and another name', { name: 'Jo Wu', phone: renee.phone }, false],
])('findSamePerson with %s', ([, details, isSamePerson]) => {
  expect(createClientIndex([renee]).findSamePerson({ ...blank, ...details })).toBe(isSamePerson ? renee : undefined);
});

test('names in another script stay distinct', () => {
  expect(createClientIndex([{ ...blank, name: '王伟' }]).findSamePerson({ ...blank, name: '李娜' })).toBeUndefined();
});

test('a person with the same name and a detail that the client lacks is similar, and not a duplicate', () => {
  const client = { ...blank, phone: renee.phone };
  const index = createClientIndex([client]);
  const sameNamePerson = { ...blank, email: 'other@example.com' };

  expect([index.findDuplicate(sameNamePerson), index.findSimilar(sameNamePerson)]).toEqual([
    undefined,
    { client, reason: 'name' },
  ]);
});

test('findSimilar names the shared detail', () => {
  const match = createClientIndex([renee]).findSimilar({ ...blank, name: 'Jo Wu', email: renee.email });

  expect(match).toEqual({ client: renee, reason: 'email' });
});
