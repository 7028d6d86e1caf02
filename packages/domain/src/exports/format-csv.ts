import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

export interface CsvColumn<Row> {
  heading: string;
  getCell: (row: Row) => CsvCell;
  /** Marks a column that means nothing to a business with no GST. */
  isGstOnly?: boolean;
}

// Without it, Excel decodes a CSV in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

// Papa Parse's own pattern misses a formula that has leading whitespace or spans lines.
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

export function formatCsv<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  return formatCsvHeader(columns) + formatCsvRows(columns, rows);
}

export function formatCsvHeader<Row>(columns: CsvColumn<Row>[]): string {
  return BYTE_ORDER_MARK + formatLines([columns.map(({ heading }) => heading)]);
}

/** Prefixes an apostrophe to each string that a spreadsheet would evaluate. Numbers are written as they are. */
export function formatCsvRows<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  return formatLines(rows.map((row) => columns.map(({ getCell }) => getCell(row))));
}

/** Returns a column that holds dollars, as a number. */
export function defineAmountColumn<Row>(heading: string, getCents: (row: Row) => number): CsvColumn<Row> {
  return { heading, getCell: (row) => getCents(row) / 100 };
}

export function defineGstColumn<Row>(heading: string, getCents: (row: Row) => number): CsvColumn<Row> {
  return { ...defineAmountColumn(heading, getCents), isGstOnly: true };
}

export function selectColumns<Row>(columns: CsvColumn<Row>[], { hasGst }: { hasGst: boolean }): CsvColumn<Row>[] {
  return hasGst ? columns : columns.filter(({ isGstOnly }) => !isGstOnly);
}

function formatLines(lines: CsvCell[][]): string {
  if (lines.length === 0) return '';
  return Papa.unparse(lines, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) + NEWLINE;
}
