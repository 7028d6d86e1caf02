export interface PhoneContact {
  id: string;
  /** Empty if the contact has neither a name nor a company. */
  name: string;
  /** As they were typed. */
  phones: string[];
  emails: string[];
  addresses: string[];
}

/** `limited` means that the user shares only some contacts, which iOS allows. */
export type ContactsAccess = 'granted' | 'limited' | 'denied' | 'undetermined';

/** Read-only access to the phone's address book. */
export interface Contacts {
  getAccess(): Promise<ContactsAccess>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestAccess(): Promise<ContactsAccess>;
  /** Lets a user with limited access share more contacts. */
  extendAccess(): Promise<void>;
  listContacts(): Promise<PhoneContact[]>;
}
