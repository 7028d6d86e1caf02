import {
  clientFieldsSchema,
  joinAddress,
  readContactDetails,
  shortTextSchema,
  type CsvProblem,
} from '@trade-service/domain';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import type { AddressPart, ColumnRole } from './csv-headers.ts';
import type { CsvRow, CsvTable } from './read-csv-table.ts';

export interface ParsedClient {
  rowNumber: number;
  name: string;
  email: string | null;
  /** E.164. */
  phone: string | null;
  /** Empty if the row has none. */
  address: string;
  notes: string;
}

type Cell = ColumnRole & { text: string };

const QUOTED_VALUE_LENGTH = 40;

/** The last line of a report, such as "Total: 12" or "Exported on 3 March". */
const FOOTER_PATTERN =
  /^((grand |sub)?totals?( (rows|records|customers|clients|contacts))?\W*(\d.*)?$|(exported|generated|printed) (on|at|by|from|\d)|\d+ (rows|records|customers|clients|contacts)\b|page \d|end of (report|list|file)|#)/i;

/** Reads one client. A value that does not fit its field is reported and kept in the notes. */
export function readClientRow(
  { headers, roles }: CsvTable,
  { rowNumber, cells: texts }: CsvRow,
): { client: ParsedClient | null; problems: CsvProblem[] } {
  const skipRow = (message: string): { client: null; problems: CsvProblem[] } => ({
    client: null,
    problems: [{ rowNumber, message, isSkipped: true }],
  });
  if (texts.slice(headers.length).some(Boolean)) {
    return skipRow('It has more values than there are headings. Put quotation marks around any value with a comma.');
  }

  const cells = texts.flatMap((text, index) => (text && roles[index] ? { ...roles[index], text } : []));
  const { name: nameText, noteLines: nameNoteLines } = readName(cells);
  if (!/[\p{L}\p{N}]/u.test(nameText)) return skipRow('It has no name.');
  const name = clientFieldsSchema.shape.name.safeParse(nameText).data;
  if (!name) return skipRow('The name is over 200 characters.');

  const contact = readContactDetails(
    listTexts(cells, 'phone').flatMap(splitPhones),
    listTexts(cells, 'email').flatMap(splitEmails),
  );
  const [addressText = '', ...otherAddresses] = listAddresses(cells);
  if (!contact.phone && !contact.email && FOOTER_PATTERN.test(name)) {
    return skipRow(`${quoteValue(name)} looks like a total or a footer, not a client.`);
  }

  const address = shortTextSchema.safeParse(addressText).data;
  const noteLines = [
    ...listTexts(cells, 'notes'),
    ...nameNoteLines,
    ...contact.noteLines,
    ...(address === undefined ? [addressText, ...otherAddresses] : otherAddresses).map((text) => `Address: ${text}`),
  ];
  const notes = clientFieldsSchema.shape.notes.safeParse(noteLines.join('\n')).data;
  if (notes === undefined) return skipRow('The notes are over 10,000 characters.');

  const messages = [
    ...contact.invalidPhones.map(describeInvalidPhone),
    ...contact.invalidEmails.map((text) => `${quoteValue(text)} isn't an email address.`),
    ...(address === undefined ? ['The address is over 200 characters.'] : []),
  ];
  return {
    client: { rowNumber, name, email: contact.email, phone: contact.phone, address: address ?? '', notes },
    problems: messages.map((message) => ({ rowNumber, message, isSkipped: false })),
  };
}

function listTexts(cells: Cell[], field: ColumnRole['field']): string[] {
  return cells.filter((cell) => cell.field === field).map(({ text }) => text);
}

/** Chooses the name to invoice, and notes the company or person that it leaves out. */
function readName(cells: Cell[]): { name: string; noteLines: string[] } {
  const joinFields = (...fields: ColumnRole['field'][]): string =>
    fields.flatMap((field) => listTexts(cells, field)[0] ?? []).join(' ');
  const person = joinFields('firstName', 'middleName', 'lastName');
  const company = joinFields('company');
  const contact = joinFields('contactFirstName', 'contactLastName') || joinFields('contactName');
  const isCompany = /^(true|yes|y|1)$/i.test(joinFields('isCompany'));

  const candidates = [joinFields('displayName'), isCompany || contact ? company : '', contact, person, company];
  const name = candidates.find(Boolean) ?? '';
  const otherPeople = uniq([contact, person]).filter((other) => !name.includes(other));
  return {
    name,
    noteLines: [
      ...(name.includes(company) ? [] : [`Company: ${company}`]),
      ...otherPeople.map((other) => `Contact: ${other}`),
    ],
  };
}

/** Splits a cell of several numbers, and undoes a spreadsheet's formatting of one as a quantity. */
function splitPhones(text: string): string[] {
  if (/^\d{1,3}(,\d{3})+(\.0+)?$|^\d+[.,]0{1,2}$/.test(text)) return [text.replace(/[.,]0{1,2}$|,/g, '')];
  // Scientific notation is exact only if it lists every digit.
  const [, digit, fraction = '', exponent] = /^(\d)[.,](\d+)e\+?(\d+)$/i.exec(text) ?? [];
  if (digit) return [fraction.length === Number(exponent) ? digit + fraction : text];
  return splitList(text, /:::|[;,/\n]|\bor\b/);
}

function splitEmails(text: string): string[] {
  return splitList(text, /:::|[;,\n]/).map((part) => /<([^<>]+)>$/.exec(part)?.[1] ?? part.replace(/^mailto:/i, ''));
}

function splitList(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Returns each distinct address, the preferred one first. */
function listAddresses(cells: Cell[]): string[] {
  const addressCells = sortBy(
    cells.filter((cell) => cell.field === 'address'),
    ['rank'],
  );
  const addresses = Object.values(groupBy(addressCells, ({ group }) => group)).map((groupCells) => {
    const listParts = (part: AddressPart): string[] =>
      groupCells.filter((cell) => cell.part === part).map(({ text }) => text);
    const [whole = ''] = listParts('whole');
    const streetLines = [...listParts('street'), ...listParts('poBox')];
    // "Address" is the street when other columns have the rest, and otherwise repeats them.
    const isWholeComplete = streetLines.some((line) => whole.includes(line));
    const getPart = (part: AddressPart): string => listParts(part)[0] ?? '';
    const getMissingPart = (part: AddressPart): string =>
      !isWholeComplete && isAfterStreet(whole, getPart(part)) ? '' : getPart(part);

    return joinAddress({
      streetLines: isWholeComplete ? streetLines : [whole, ...streetLines],
      suburb: getMissingPart('suburb'),
      state: getMissingPart('state'),
      // A spreadsheet drops the zero of a Northern Territory postcode.
      postcode: getMissingPart('postcode').replace(/^[89]\d\d$/, '0$&'),
      country: getMissingPart('country'),
    });
  });
  return uniq(addresses.filter(Boolean));
}

/** Returns true if `part` appears after the street of `address`. */
function isAfterStreet(address: string, part: string): boolean {
  const locality = address.split(/[,\n]/).slice(1).join(' ');
  return ` ${locality} `.includes(` ${part} `);
}

function describeInvalidPhone(text: string): string {
  if (/\de\+?\d/i.test(text)) {
    return `The spreadsheet rounded the phone number to ${quoteValue(text)}. Format that column as Text and save again.`;
  }
  const isLocalNumber = /^[2-9]\d{7}$/.test(text.replace(/\D/g, ''));
  return `${quoteValue(text)} ${isLocalNumber ? 'has no area code' : "isn't a phone number"}.`;
}

function quoteValue(text: string): string {
  return `“${text.length > QUOTED_VALUE_LENGTH ? `${text.slice(0, QUOTED_VALUE_LENGTH)}…` : text}”`;
}
