import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { parseClientCsv, type ParsedClientCsv } from './parse-client-csv.ts';

const CLEAN_LINES = [
  'name,email,phone',
  '"Lee, Sam",sam@example.com,0491 570 156',
  'Renée Dubois,renee@example.com,0491 570 157',
];
const CLEAN_TEXT = `${CLEAN_LINES.join('\n')}\n`;
const TAB_TEXT =
  'name\temail\tphone\r\nLee, Sam\tsam@example.com\t0491 570 156\r\nRenée Dubois\trenee@example.com\t0491 570 157\r\n';

const parseLines = (...lines: string[]): ParsedClientCsv => parseClientCsv(Buffer.from(lines.join('\n')));

/** Parses a file of one client, given as its values by header. */
function parseRecord(valuesByHeader: Record<string, string>): ParsedClientCsv {
  const toLine = (cells: string[]): string => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(',');
  return parseLines(toLine(Object.keys(valuesByHeader)), toLine(Object.values(valuesByHeader)));
}

test.for<[string, Uint8Array]>([
  ['UTF-8', Buffer.from(CLEAN_TEXT)],
  ['a byte order mark', Buffer.from(`\uFEFF${CLEAN_TEXT}`)],
  ['Windows-1252', Buffer.from(CLEAN_TEXT.replaceAll('\n', '\r\n'), 'latin1')],
  ['UTF-16LE and tabs', Buffer.from(`\uFEFF${TAB_TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').swap16()],
  ['Mac Roman', Buffer.from(CLEAN_LINES.join('\r').replace('é', '\x8E'), 'latin1')],
  ['decomposed accents', Buffer.from(CLEAN_TEXT.normalize('NFD'))],
  ['a stray NUL', Buffer.from(CLEAN_TEXT.replace('Dubois', 'Dub\0ois'))],
  ['semicolons', Buffer.from(TAB_TEXT.replaceAll('\t', ';'))],
  ['a sep= line', Buffer.from(`sep=|\r\n${TAB_TEXT.replaceAll('\t', '|')}`)],
  ['carriage returns', Buffer.from(CLEAN_LINES.join('\r'))],
  ['mixed line endings', Buffer.from(CLEAN_TEXT.replace('\n', '\r\n'))],
  ['repeated headers', Buffer.from(CLEAN_TEXT.replace('Renée', 'name,email,phone\nRenée'))],
  ['a million blank rows at the end', Buffer.from(CLEAN_TEXT + ',,\n'.repeat(1_000_000))],
  [
    'a title row, blank rows and lost zeros',
    Buffer.from(
      'Customer list,,\n,,\nCustomer Name,E-mail,Mobile\n"Lee, Sam",sam@example.com,491570156\n,,\nRenée Dubois,renee@example.com,491570157\n',
    ),
  ],
  [
    'spaces around values',
    Buffer.from(
      'Name , Email , Phone\n "Lee, Sam" , sam@example.com , 0491 570 156\nRenée Dubois , renee@example.com , 0491570157 ',
    ),
  ],
])('a file with %s gives the same two clients', ([, bytes]) => {
  const { clients, errors } = parseClientCsv(bytes);

  expect(clients).toMatchObject([
    { name: 'Lee, Sam', email: 'sam@example.com', phone: '+61491570156', address: '', notes: '' },
    { name: 'Renée Dubois', email: 'renee@example.com', phone: '+61491570157', address: '', notes: '' },
  ]);
  expect(errors).toEqual([]);
});

test('a UTF-16 file that ends inside a character is refused', () => {
  const bytes = Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').subarray(0, -1);

  expect(parseClientCsv(bytes).errors).toMatchObject([
    { rowNumber: null, message: "This isn't a CSV text file. Open it in your spreadsheet and save it as CSV UTF-8." },
  ]);
});

test('Windows-1252 apostrophes are not taken for Shift-JIS', () => {
  const bytes = Buffer.from(`Name\n${'Sam O\x92Brien\n'.repeat(40)}`, 'latin1');

  expect(parseClientCsv(bytes).clients[0]?.name).toBe('Sam O’Brien');
});

test.for(['utf8', 'latin1'] as const)('an accent at the end of a long %s file is decoded', (encoding) => {
  const bytes = Buffer.from(`Name,Notes\n${`Tom,${'x'.repeat(1000)}\n`.repeat(500)}Zoë,`, encoding);

  expect(parseClientCsv(bytes).clients.at(-1)?.name).toBe('Zoë');
});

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

test('a value in column 500 is read, whatever padding follows it', () => {
  const { clients } = parseLines(`${'Other,'.repeat(499)}Name`, `${','.repeat(499)}Sam Lee${','.repeat(16_000)}`, '');

  expect(clients).toMatchObject([{ name: 'Sam Lee' }]);
});

test('a value in column 501 is refused', () => {
  const { errors } = parseLines('Name', `Sam Lee${','.repeat(500)}a`);

  expect(errors[0]?.message).toContain('more than 500 columns');
});

test('20,000 rows are within the limit', () => {
  expect(parseLines('Name', range(20_000).join('\n')).clients).toHaveLength(20_000);
});

test.for<[string, string]>([
  ['This file is empty', ' \r\n'],
  ['no clients under them', 'Name,Phone\n'],
  ["can't tell which column has the names", 'Sam Lee,sam@example.com\nJo Wu,jo@example.com'],
  ["“Name” and “Customer” could each be the client's name, and they differ in row 2", 'Name,Customer\nSam,Bay Strata'],
  ['Row 3 has a quotation mark', 'Name,Phone\nSam,\n"Jo,0491 570 156\nAna,'],
  ['Row 2 has a quotation mark', 'Name,Notes\nJo,"Side gate\nAna,\nSam,"Dog"'],
  ['Excel workbook', 'PK\x03\x04\x14\0\0\0'],
  ['vCard', 'BEGIN:VCARD\nFN:Sam'],
  ["isn't a CSV text file", '\x01\x02\0\0\x03'],
  ['more than 20,000 rows', `Name\n${'Sam\n'.repeat(20_001)}`],
  ['bigger than 10 MB', 'x'.repeat(10_000_001)],
])('a file is refused with the cause: %s', ([message, text]) => {
  expect(parseClientCsv(Buffer.from(text))).toMatchObject({
    clients: [],
    errors: [{ rowNumber: null, message: expect.stringContaining(message) as string }],
  });
});
