import { joinAddress } from '@trade-service/domain';
import { compact } from 'es-toolkit/array';
import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
  type ExistingAddress,
} from 'expo-contacts';
import type { Contacts, ContactsAccess } from '../services/contacts.ts';
import { toPermissionStatus } from './permission-status.ts';

// ContactField.NOTE is left out, because iOS rejects it without an entitlement.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

export const nativeContacts: Contacts = {
  getAccess: async () => toAccess(await getPermissionsAsync()),
  requestAccess: async () => toAccess(await requestPermissionsAsync()),

  async extendAccess() {
    await Contact.presentAccessPicker();
  },

  async listContacts() {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(({ id, fullName, company, phones, emails, addresses }) => ({
      id,
      name: fullName || (company ?? ''),
      phones: compact(phones.map(({ number }) => number)),
      emails: compact(emails.map(({ address }) => address)),
      addresses: compact(addresses.map(formatAddress)),
    }));
  },
};

function toAccess(response: ContactsPermissionResponse): ContactsAccess {
  return response.accessPrivileges === 'limited' ? 'limited' : toPermissionStatus(response);
}

// iOS names the state `state` and Android names it `region`.
function formatAddress({ street, city, state, region, postcode, country }: ExistingAddress): string {
  return joinAddress({
    streetLines: [street ?? ''],
    suburb: city ?? '',
    state: state || (region ?? ''),
    postcode: postcode ?? '',
    country: country ?? '',
  });
}
