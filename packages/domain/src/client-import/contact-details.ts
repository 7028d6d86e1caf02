import { uniq, uniqBy } from 'es-toolkit/array';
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
