import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { parseClientCsv } from './parse-client-csv.ts';
import type { ParsedClientCsv } from './parsed-client-csv.ts';

const CLEAN_LINES = [
  'name,email,phone',
  '"Lee, Sam",sam@example.com,0491 570 156',
  'Renée Dubois,renee@example.com,0491 570 157',
];
const CLEAN_TEXT = `${CLEAN_LINES.join('\n')}\n`;
const TAB_TEXT =
  'name\temail\tphone\r\nLee, Sam\tsam@example.com\t0491 570 156\r\nRenée Dubois\trenee@example.com\t0491 570 157\r\n';

const parseLines = (...lines: string[]): ParsedClientCsv => parseClientCsv(Buffer.from(lines.join('\n')));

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
