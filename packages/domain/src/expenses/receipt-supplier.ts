/** The supplier's name is expected within this many lines of the top. */
const HEADER_LINE_COUNT = 5;

const HEADING_PATTERN =
  /\b(tax invoice|invoice|receipt|(customer|merchant) copy|duplicate|reprint|original|eftpos|credit note|adjustment note|welcome$|thank you.*|thanks.*)\b/gi;
const NAME_PREFIX_PATTERN = /^(welcome to|from:|supplier:)\s*/i;

/** A line with one of these comes after the name, so a name that has not been seen by then was not recognised. */
const DETAIL_PATTERNS = [
  /^(a\.?b\.?n|a\.?c\.?n|ph|phone|tel|fax|date|description|qty|attn|to)\b/i,
  /^((sub ?)?total|gst|amount)( |$)(inc|ex|due|$)/i,
  /^(bill(ed)?|sold|ship|deliver|invoice) to\b|^customer(?! copy)|^account\b/i,
  /\d{3}|\d[.,:/]\d|^\d+[a-z]? |^(shop|unit|level|lot|page) \d|@|www\.|:/i,
];

export function findReceiptSupplier(lines: string[]): string | undefined {
  for (const line of lines.slice(0, HEADER_LINE_COUNT)) {
    const text = line.replace(NAME_PREFIX_PATTERN, '');
    if (DETAIL_PATTERNS.some((pattern) => pattern.test(text))) return undefined;
    const name = text.replace(HEADING_PATTERN, '').replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
    if (isMostlyLetters(name)) return name;
  }
  return undefined;
}

/** A logo or a barcode is often recognised as a few symbols. */
function isMostlyLetters(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return /\p{L}{2}/u.test(text) && letterCount >= text.replaceAll(' ', '').length * 0.7;
}
