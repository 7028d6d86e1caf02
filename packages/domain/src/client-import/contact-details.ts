import { uniq, uniqBy } from 'es-toolkit/array';
import type { Client } from '../clients/client.ts';
import { emailSchema } from '../fields/email.ts';
import { formatPhone, isAustralianMobile, phoneSchema } from '../fields/phone.ts';

export interface ContactDetails {
  /** The first Australian mobile, or else the first valid number, in E.164. */
  phone: string | null;
  email: string | null;
  /** Every other number and address, valid or not, so that an import loses none. */
  noteLines: string[];
  invalidPhones: string[];
  invalidEmails: string[];
}

/** Chooses a client's one phone and one email from all that an address book or a spreadsheet lists. */
export function readContactDetails(phoneTexts: string[], emailTexts: string[]): ContactDetails {
  const phones = partitionValid(phoneTexts, (text) => phoneSchema.safeParse(text).data);
  const emails = partitionValid(emailTexts, (text) => emailSchema.safeParse(text).data);
  const phone = phones.validValues.find(isAustralianMobile) ?? phones.validValues[0] ?? null;
  const [email = null, ...otherEmails] = uniqBy(emails.validValues, (address) => address.toLowerCase());
  const otherPhones = phones.validValues.filter((other) => other !== phone).map(formatPhone);

  return {
    phone,
    email,
    noteLines: [
      ...[...otherPhones, ...phones.invalidTexts].map((text) => `Phone: ${text}`),
      ...[...otherEmails, ...emails.invalidTexts].map((text) => `Email: ${text}`),
    ],
    invalidPhones: phones.invalidTexts,
    invalidEmails: emails.invalidTexts,
  };
}

type ClientDetails = Pick<Client, 'phone' | 'email' | 'notes'>;

/** Returns the details of `target` with those of `source` added. A second phone or email goes into the notes. */
export function mergeClientDetails(target: ClientDetails, source: ClientDetails): ClientDetails {
  const phone = target.phone ?? source.phone;
  const email = target.email ?? source.email;
  const notes = appendNotes(target.notes, [
    source.notes,
    source.phone && source.phone !== phone ? `Phone: ${formatPhone(source.phone)}` : '',
    source.email && source.email.toLowerCase() !== email?.toLowerCase() ? `Email: ${source.email}` : '',
  ]);
  return { phone, email, notes };
}

/** Appends each of `lines` that is not empty, unless `notes` already has it as whole lines. */
export function appendNotes(notes: string, lines: string[]): string {
  const newLines = lines.filter((line) => line !== '' && !`\n${notes}\n`.includes(`\n${line}\n`));
  return [notes, ...newLines].join('\n').trim();
}

export interface AddressParts {
  streetLines: string[];
  suburb: string;
  state: string;
  postcode: string;
  country: string;
}

/** Formats "14 Kent St, Newtown NSW 2042", with the country only if it is not Australia. Any part may be empty. */
export function joinAddress({ streetLines, suburb, state, postcode, country }: AddressParts): string {
  const locality = [suburb, state, postcode].filter(Boolean).join(' ');
  const lines = [...streetLines.flatMap((text) => text.split('\n')), locality]
    .map((line) => line.trim().replace(/,$/, ''))
    .filter(Boolean);
  const isAbroad = lines.length > 0 && !/^(australia|aus?|)$/i.test(country);
  return [...lines, ...(isAbroad ? [country] : [])].join(', ');
}

function partitionValid(
  texts: string[],
  parse: (text: string) => string | undefined,
): { validValues: string[]; invalidTexts: string[] } {
  const results = uniq(texts).map((text) => ({ text, value: parse(text) }));
  return {
    validValues: uniq(results.flatMap(({ value }) => value ?? [])),
    invalidTexts: results.filter(({ value }) => value === undefined).map(({ text }) => text),
  };
}
