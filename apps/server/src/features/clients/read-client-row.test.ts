import { describe, expect, test } from 'vitest';
import { parseClientCsv } from './parse-client-csv.ts';
import type { ParsedClientCsv } from './parsed-client-csv.ts';

const parseLines = (...lines: string[]): ParsedClientCsv => parseClientCsv(Buffer.from(lines.join('\n')));

/** Parses a file of one client, given as its values by header. */
function parseRecord(valuesByHeader: Record<string, string>): ParsedClientCsv {
  const toLine = (cells: string[]): string => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(',');
  return parseLines(toLine(Object.keys(valuesByHeader)), toLine(Object.values(valuesByHeader)));
}

describe('the layout of an export', () => {
  const address = '14 Kent St, Newtown NSW 2042';
  const sam = { name: 'Sam Lee', email: 'sam@example.com', phone: '+61491570156', address };

  test('Xero', () => {
    const { clients } = parseRecord({
      '*ContactName': 'Bay Strata',
      AccountNumber: '1042',
      EmailAddress: 'sam@example.com',
      FirstName: 'Sam',
      LastName: 'Lee',
      POAddressLine1: 'PO Box 12',
      POCity: 'Balmain',
      SAAddressLine1: '14 Kent St',
      SACity: 'Newtown',
      SARegion: 'NSW',
      SAPostalCode: '2042',
      SACountry: 'Australia',
      PhoneNumber: '02 5550 1234',
      FaxNumber: '02 5550 9999',
      MobileNumber: '0491 570 156',
      Person1FirstName: 'Jo',
    });

    const notes = 'Contact: Sam Lee\nPhone: (02) 5550 1234\nAddress: PO Box 12, Balmain';
    expect(clients).toMatchObject([{ ...sam, name: 'Bay Strata', notes }]);
  });

  test('MYOB', () => {
    const { clients } = parseLines(
      '{}',
      'Co./Last Name\tFirst Name\tCard ID\tAddr 1 - Line 1\t  - Line 2\t  - City\t  - State\t  - Postcode\t  - Phone # 1\t  - Email',
      'Lee\tSam\t*None\t14 Kent St\t\tNewtown\tNSW\t2042\t0491 570 156\tsam@example.com',
      'Bay Strata\t\t*None',
    );

    expect(clients).toMatchObject([sam, { name: 'Bay Strata' }]);
  });

  test('ServiceM8', () => {
    const { clients } = parseRecord({
      'Company Name': 'Corner Café',
      'Contact First': 'Sam',
      'Contact Last': 'Lee',
      'Email Address': 'sam@example.com',
      'Mobile Number': '0491570156',
      'Billing Address': address,
      Address: '14 Kent St,\nNewtown NSW 2042',
    });

    expect(clients).toMatchObject([{ ...sam, name: 'Corner Café', notes: 'Contact: Sam Lee' }]);
  });

  test('Jobber', () => {
    const { clients } = parseRecord({
      Title: 'Mr',
      'First Name': 'Sam',
      'Last Name': 'Lee',
      'Company Name': 'Corner Café',
      'Is Company?': 'true',
      'Main Phone #s': '0491 570 156',
      'E-mails': 'sam@example.com, cafe@example.com',
      'Service Property Name': 'Shop',
      'Service Street 1': '14 Kent St',
      'Service City': 'Newtown',
      'Service State': 'NSW',
      'Service Zip code': '2042',
    });

    expect(clients).toMatchObject([
      { ...sam, name: 'Corner Café', notes: 'Contact: Sam Lee\nEmail: cafe@example.com' },
    ]);
  });

  test('Google Contacts', () => {
    const { clients } = parseRecord({
      'First Name': 'Sam',
      'Last Name': 'Lee',
      'Phonetic First Name': 'Sahm',
      'Organization Name': 'Corner Café',
      'E-mail 1 - Label': '* Home',
      'E-mail 1 - Value': 'sam@example.com',
      'Phone 1 - Label': 'Mobile',
      'Phone 1 - Value': '+61 491 570 156 ::: 0491570156',
      'Address 1 - Label': 'Home',
      'Address 1 - Formatted': '14 Kent St\nNewtown NSW 2042\nAU',
      'Address 1 - Street': '14 Kent St',
      'Address 1 - City': 'Newtown',
      'Address 1 - Region': 'NSW',
      'Address 1 - Postal Code': '2042',
      'Address 1 - Country': 'AU',
    });

    expect(clients).toMatchObject([{ ...sam, notes: 'Company: Corner Café' }]);
  });

  test('Outlook', () => {
    const { clients } = parseRecord({
      'First Name': 'Sam',
      'Last Name': 'Lee',
      'Job Title': 'Owner',
      'Business Street': '',
      'Business Country/Region': 'Australia',
      'Home Street': '14 Kent St',
      'Home City': 'Newtown',
      'Home State': 'NSW',
      'Home Postal Code': '2042',
      "Assistant's Phone": '0491 570 158',
      'Mobile Phone': '0491 570 156',
      'E-mail Address': 'sam@example.com',
      'E-mail Display Name': 'Sam Lee (sam@example.com)',
      Notes: 'Side gate\r\nDog',
    });

    expect(clients).toMatchObject([{ ...sam, notes: 'Side gate\nDog' }]);
  });
});

test.for([
  ['61491570156', '+61491570156'],
  ['+61 (0) 491 570 156', '+61491570156'],
  ['255501234', '+61255501234'],
  ['491570156.0', '+61491570156'],
  ['491,570,156', '+61491570156'],
  ['4.91570156E+08', '+61491570156'],
  ["'+61491570156", '+61491570156'],
  ['="0491570156"', '+61491570156'],
  ['\u202A0491\u00A0570\u00A0156\u202C', '+61491570156'],
  ['02 5550 1234 / 0491 570 156', '+61491570156'],
  ['+64 21 123 4567', '+64211234567'],
  ['N/A', null],
] as const)('the phone %s is read as %s', ([text, phone]) => {
  expect(parseRecord({ Name: 'Sam', Phone: text })).toMatchObject({ clients: [{ phone }], errors: [] });
});

test.for<[Record<string, string>, string]>([
  [{ Address: '14 Kent St', Suburb: 'Newtown', State: 'NSW' }, '14 Kent St, Newtown NSW'],
  [{ Address: '14 Kent St, Newtown NSW', Suburb: 'Newtown', Postcode: '2042' }, '14 Kent St, Newtown NSW, 2042'],
  [{ Address: '3 Newtown Rd', Suburb: 'Newtown' }, '3 Newtown Rd, Newtown'],
  [
    { 'Address 1': 'Unit 2', 'Address 2': '9 Park Rd', City: 'Darwin', 'Post code': '800' },
    'Unit 2, 9 Park Rd, Darwin 0800',
  ],
  [{ 'Street address': '1 Queen St', Town: 'Auckland', Country: 'New Zealand' }, '1 Queen St, Auckland, New Zealand'],
])('the columns %j give the address %s', ([values, address]) => {
  expect(parseRecord({ Name: 'Sam', ...values }).clients[0]?.address).toBe(address);
});

test.for([
  ['Phone', '5550 1234', '“5550 1234” has no area code.'],
  ['Phone', 'ask Jo', "“ask Jo” isn't a phone number."],
  [
    'Phone',
    '4.92E+08',
    'The spreadsheet rounded the phone number to “4.92E+08”. Format that column as Text and save again.',
  ],
  ['Email', 'sam@', "“sam@” isn't an email address."],
] as const)('the %s %s is reported and kept in the notes', ([header, text, message]) => {
  expect(parseRecord({ Name: 'Sam', [header]: text })).toMatchObject({
    clients: [{ name: 'Sam', phone: null, email: null, notes: `${header}: ${text}` }],
    errors: [{ rowNumber: 2, message, isSkipped: false }],
  });
});

test.for([
  [',jo@example.com', 'It has no name.'],
  ['```', 'It has no name.'],
  ['Lee, Jo,jo@example.com', 'It has more values than there are headings'],
  [`${'x'.repeat(201)},`, 'The name is over 200 characters.'],
  ['Total: 2,', 'looks like a total or a footer'],
] as const)('the row %s is skipped, and the others are read', ([line, message]) => {
  const { clients, errors } = parseLines('Clients', 'Name,Email', 'Sam,', '', line, 'Total Plumbing,');

  expect(clients.map(({ name }) => name)).toEqual(['Sam', 'Total Plumbing']);
  expect(errors).toEqual([{ rowNumber: 5, message: expect.stringContaining(message) as string, isSkipped: true }]);
});

test('a formula and markup stay text', () => {
  const { clients } = parseRecord({ Name: '=1+1', Notes: '<b>5" pipe</b>' });

  expect(clients).toMatchObject([{ name: '=1+1', notes: '<b>5" pipe</b>' }]);
});

test('the columns that hold data are listed by the field that they fill', () => {
  const { columns } = parseLines('First name,Surname,Mobile,Email,Balance', 'Sam,Lee,0491 570 156,,12.50');

  expect(columns).toEqual({
    name: ['First name', 'Surname'],
    phone: ['Mobile'],
    email: [],
    address: [],
    notes: [],
    ignored: ['Balance'],
  });
});
