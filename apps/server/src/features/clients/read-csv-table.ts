import { CSV_TOO_LARGE_WORDING, csvLimits } from '@trade-service/domain';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { maxBy, trimEnd } from 'es-toolkit';
import { guess_bytes as guessBytes } from 'ftfy-js';
import { UnicodeDecodeError } from 'ftfy-js/bad-codecs';
import { CsvFileError } from './csv-file-error.ts';
import { matchHeaders, NAME_FIELDS, type ColumnRole } from './csv-headers.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_COLUMN_COUNT = 500;
const FILE_SIGNATURE_LENGTH = 16;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 65_536;

/** Parsing stops here. It allows for a blank row between every two. */
const MAX_RECORD_COUNT = 2 * csvLimits.rowCount + HEADER_SEARCH_ROW_COUNT + 1;

const NOT_TEXT_WORDING = "This isn't a CSV text file. Open it in your spreadsheet and save it as CSV UTF-8.";

const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
} satisfies Options;

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  roles: (ColumnRole | null)[];
  /** The rows below the headers, without blank rows and repeats of the headers. */
  rows: CsvRow[];
}

/** Finds the table of clients in a file. Throws a `CsvFileError` if there is none, or if it exceeds a limit. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  if (bytes.length > csvLimits.byteCount) throw new CsvFileError(CSV_TOO_LARGE_WORDING);
  const decodedText = decodeText(bytes);
  assertDelimitedText(decodedText);

  // Excel shows no row for a "sep=" line, can pad a sheet with blank rows, and old programs end a file with Ctrl-Z.
  const text = trimEnd(decodedText.replace(/^"?sep=."?.*\r?\n?/i, ''), [...DELIMITERS, '\r', '\n', ' ', '\x1A']);
  if (text === '') throw new CsvFileError('This file is empty.');

  const { delimiter, headerIndex } = findHeaderRow(text);
  const records = parseRecords(text, delimiter);
  const headers = records[headerIndex] ?? [];
  const rows = records
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== '' && cell !== headers[index]));

  if (rows.length > csvLimits.rowCount || records.length === MAX_RECORD_COUNT) {
    throw new CsvFileError('This file has more than 20,000 rows. Split it into smaller files, and import each one.');
  }
  if (rows.length === 0) throw new CsvFileError('This file has headings, but no clients under them.');
  return { headers, roles: matchHeaders(headers), rows };
}

function decodeText(bytes: Uint8Array): string {
  try {
    return guessBytes(bytes).text.replace(/^\uFEFF/, '');
  } catch (error) {
    throw error instanceof UnicodeDecodeError ? new CsvFileError(NOT_TEXT_WORDING) : error;
  }
}

function assertDelimitedText(text: string): void {
  if (text.startsWith('PK\x03\x04')) {
    throw new CsvFileError(
      'This is an Excel workbook, Numbers or ZIP file, not a CSV file. Open it and save it as CSV.',
    );
  }
  if (text.startsWith('BEGIN:VCARD')) {
    throw new CsvFileError('This is a vCard file, not a CSV file. Export it as CSV, or import from your contacts.');
  }
  if (text.startsWith('%PDF') || text.slice(0, FILE_SIGNATURE_LENGTH).includes('\0')) {
    throw new CsvFileError(NOT_TEXT_WORDING);
  }
}

/** Returns the delimiter and row that give the most recognised headers, one of which must be a name. */
function findHeaderRow(text: string): { delimiter: string; headerIndex: number } {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { ...PARSE_OPTIONS, delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    return parse(text.slice(0, HEADER_SEARCH_LENGTH), options).map((cells, headerIndex) => {
      const roles = matchHeaders(cells.map((cell) => cell.trim())).filter((role) => role !== null);
      const hasName = roles.some(({ field }) => NAME_FIELDS.includes(field));
      return { delimiter, headerIndex, score: hasName ? roles.length : 0 };
    });
  });
  const bestCandidate = maxBy(candidates, ({ score }) => score);
  if (!bestCandidate?.score) {
    throw new CsvFileError(
      "We can't tell which column has the names. Add a first row of headings, such as Name, Phone, Email and Address.",
    );
  }
  return bestCandidate;
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    // The rest of a wider row stays in one cell, so that a row of millions of delimiters allocates no cell for each.
    const options = { ...PARSE_OPTIONS, delimiter, to: MAX_RECORD_COUNT, ignore_last_delimiters: MAX_COLUMN_COUNT + 1 };
    return parse(text, options).map((cells) => removePadding(cells, delimiter).map(cleanCell));
  } catch (error) {
    // PARSE_OPTIONS leave misplaced quotes as the only errors.
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw new CsvFileError(
      `Row ${rowNumber} has a quotation mark (") that isn't closed at the end of its value. Remove it and try again.`,
    );
  }
}

/** Drops the empty columns past the limit, with which a spreadsheet can pad a row. Throws if one has a value. */
function removePadding(cells: string[], delimiter: string): string[] {
  if (new RegExp(`[^\\s"${delimiter}]`).test(cells[MAX_COLUMN_COUNT] ?? '')) {
    throw new CsvFileError(`This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you don't need.`);
  }
  return cells.slice(0, MAX_COLUMN_COUNT);
}

/** Removes invisible characters, placeholders, and the marks that make a spreadsheet treat a value as text. */
function cleanCell(cell: string): string {
  const text = cell
    .replace(/[\0\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d=+@-])/, '$1');
  return /^(-+|[–—?]|#?n\/a|none|null|nil)$/i.test(text) ? '' : text;
}
