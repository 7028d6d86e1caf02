import { expect, test } from 'vitest';
import { defineAmountColumn, formatCsv, formatCsvRows, type CsvColumn } from './format-csv.ts';

const textColumns: CsvColumn<string>[] = [{ heading: 'Supplier', getCell: (text) => text }];
const amountColumns = [defineAmountColumn<number>('Total', (amountCents) => amountCents)];

test('a CSV starts with a byte order mark, so that Excel keeps accents', () => {
  expect(formatCsv(textColumns, ['Café Kovač'])).toBe('\uFEFFSupplier\r\nCafé Kovač\r\n');
});

test.for(['=1+1', '+61 2', '-2+3', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\n2', '＝1+1'])(
  'the text %j is not a formula',
  (text) => {
    expect(formatCsvRows(textColumns, [text])).toBe(`"'${text}"\r\n`);
  },
);

test('commas, quotes and line breaks stay in one cell', () => {
  expect(formatCsvRows(textColumns, ['Smith, "Jo"\nUnit 2'])).toBe('"Smith, ""Jo""\nUnit 2"\r\n');
});

test.for([
  [179_855, '1798.55'],
  [-7040, '-70.4'],
  [1, '0.01'],
  [-0, '0'],
  [1_000_000_000, '10000000'],
] as const)('%i cents is the number %s', ([amountCents, expected]) => {
  expect(formatCsvRows(amountColumns, [amountCents])).toBe(`${expected}\r\n`);
});

test('a CSV of no rows has only its header', () => {
  expect(formatCsv(textColumns, [])).toBe('\uFEFFSupplier\r\n');
});
