import type { Contacts, ContactsAccess, PhoneContact } from '@trade-service/mobile/src/services/contacts.ts';

// The phone numbers are from the ranges that ACMA reserves for fiction.
const SAMPLE_CONTACTS: Partial<PhoneContact>[] = [
  { name: 'Grace Okafor', phones: ['0491 571 266'], addresses: ['8 Alma Ave, Enmore NSW 2042'] },
  { name: 'Priya Raman', phones: ['+61 491 570 156'] },
  { name: 'Ben Carter', phones: ['(02) 5550 4410', '0491 571 491'], emails: ['ben@example.com'] },
  { name: 'Tom hot water', phones: ['0491570157'] },
  { name: 'Zoë Müller', emails: ['zoe@example.com'] },
  { name: 'Inner West Strata and Building Management Services Pty Ltd', phones: ['02 5550 9021'] },
  { name: 'Hamish Reid', phones: ['5550 3321'] },
  { name: 'Mum', phones: ['0491 571 804'] },
  { phones: ['0491 572 549'] },
];

const LIMITED_CONTACT_COUNT = 3;

interface FakeContactsOptions {
  /** The user's answer to the system's prompt. */
  answer?: ContactsAccess;
  contacts?: Partial<PhoneContact>[];
}

export function createFakeContacts({
  answer = 'granted',
  contacts = SAMPLE_CONTACTS,
}: FakeContactsOptions = {}): Contacts {
  let access: ContactsAccess = 'undetermined';
  let sharedCount = answer === 'limited' ? LIMITED_CONTACT_COUNT : Infinity;
  return {
    getAccess: () => Promise.resolve(access),
    requestAccess() {
      access = answer;
      return Promise.resolve(access);
    },
    extendAccess() {
      sharedCount += LIMITED_CONTACT_COUNT;
      return Promise.resolve();
    },
    listContacts: () =>
      Promise.resolve(
        contacts.slice(0, sharedCount).map((contact, index) => ({
          id: String(index),
          name: '',
          phones: [],
          emails: [],
          addresses: [],
          ...contact,
        })),
      ),
  };
}
