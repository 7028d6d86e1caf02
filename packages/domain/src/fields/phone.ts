import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

/** Parses a phone number as people type it, to E.164. */
export const phoneSchema = z.string().transform((text, context) => {
  const phoneNumber = parsePhoneNumberFromString(text, 'AU');
  if (phoneNumber?.isValid()) return phoneNumber.number;
  context.addIssue({ code: 'custom', message: 'Enter a mobile number, or a landline with its area code.' });
  return z.NEVER;
});

export const mobilePhoneSchema = phoneSchema.refine(isAustralianMobile, 'Enter an Australian mobile number.');

export function isAustralianMobile(phone: string): boolean {
  return /^\+614\d{8}$/.test(phone);
}

export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.countryCallingCode === '61' ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
