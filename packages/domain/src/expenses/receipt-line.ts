import { parseMoney } from '../money/parse-money.ts';

const labelPatterns = {
  total: /^(grand )?total( (inc|incl|including|inclusive) (gst|tax))?$/,
  due: /^(total |balance )?(due|payable|to pay)( (inc|incl|including) gst)?$/,
  gst: /^(total includes |total |includes |plus )?(gst|tax)( (included|incl|inc)( in total)?| total| component)?$/,
  change: /^change( due)?$/,
  other: /^(sub ?total|total (ex|excl|excluding) gst|cash|tendered|eftpos|card|visa|mastercard|rounding)$/,
};

export type LabelKind = keyof typeof labelPatterns;
const LABEL_KINDS: LabelKind[] = ['total', 'due', 'gst', 'change', 'other'];

const FILLER_WORDS = new Set(['a', 'amount', 'amt', 'aud', 'for', 'invoice', 'item', 'items', 'of', 's', 'sale']);

/** An amount with cents at the end of a line, with a minus on either side if it is negative. */
const AMOUNT_PATTERN =
  /(?:^|[^\d.,$-]|\.\.)(-?\$? ?-?(?:\d{1,3}(?:,\d{3})+\.|\d+[.,])\d\d)(-| ?CR)?(?: ?AUD)?(?: ?[*#])?$/i;

/** Digits just before an amount may be part of it, as in "1 232.00", so the amount is not trusted. */
const SPLIT_AMOUNT_PATTERN = /\d[.,]? \d[\d,]*[.,]\d\d\D*$/;

export interface ReceiptLine {
  /** Null if the line's words are not a known label. */
  kind: LabelKind | null;
  hasWords: boolean;
  amountCents: number | null;
}

export function parseReceiptLine(line: string): ReceiptLine {
  const match = SPLIT_AMOUNT_PATTERN.test(line) ? null : AMOUNT_PATTERN.exec(line);
  // A zero between letters is a misread O, as in "T0TAL".
  const text = line
    .toLowerCase()
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/g\.s\.t/, 'gst')
    .replace(/cr$/, '');
  const label = (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER_WORDS.has(word)).join(' ');
  return {
    kind: LABEL_KINDS.find((kind) => labelPatterns[kind].test(label)) ?? null,
    hasWords: label !== '',
    amountCents: match && parseSignedAmount(match[1] ?? '', match[2] !== undefined),
  };
}

function parseSignedAmount(text: string, hasNegativeSuffix: boolean): number | null {
  const amountCents = parseMoney(text);
  return amountCents !== null && hasNegativeSuffix ? -amountCents : amountCents;
}
