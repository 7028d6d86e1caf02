import type { Contacts } from '@trade-service/mobile/src/services/contacts.ts';
import type { FilePicker } from '@trade-service/mobile/src/services/file-picker.ts';
import { z } from 'zod';
import { createFakeContacts } from '../fakes/device/fake-contacts.ts';

const answerSchema = z.enum(['granted', 'limited', 'denied']).catch('granted');

/** A browser has no address book. The `contactsAccess` key of `localStorage` sets the answer to the prompt. */
export function createBrowserContacts(): Contacts {
  return createFakeContacts({ answer: answerSchema.parse(localStorage.getItem('contactsAccess')) });
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, readBytes: () => file.bytes() } : null);
      });
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};
