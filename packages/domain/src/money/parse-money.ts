import { limits } from '../limits.ts';

/** Returns the amount in cents, or null if `text` is not an amount within the limit. */
export function parseMoney(text: string): number | null {
  const amountCents = parseScaledDecimal(text.replace('$', ''), 2);
  return amountCents !== null && Math.abs(amountCents) <= limits.amountCents ? amountCents : null;
}

/** Returns a positive quantity with at most 3 decimals, or null. */
export function parseQuantity(text: string): number | null {
  const thousandths = parseScaledDecimal(text, 3);
  if (thousandths === null || thousandths <= 0 || thousandths > limits.quantity * 1000) return null;
  return thousandths / 1000;
}

const GROUPED_DIGITS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;

/** Returns the number in `text` multiplied by 10 to the power of `decimalCount`, without floating point. */
function parseScaledDecimal(text: string, decimalCount: number): number | null {
  const signedText = text.trim().replace(/^[−–]/, '-');
  const isNegative = signedText.startsWith('-');
  const unsignedText = (isNegative ? signedText.slice(1) : signedText).trim();

  // A comma that does not group thousands is the decimal key of a keypad in another locale.
  const plainText = GROUPED_DIGITS.test(unsignedText)
    ? unsignedText.replace(/[, ]/g, '')
    : unsignedText.replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(plainText)) return null;

  const [wholeDigits = '', fractionDigits = ''] = plainText.split('.');
  if (fractionDigits.length > decimalCount) return null;
  const magnitude = Number(wholeDigits + fractionDigits.padEnd(decimalCount, '0'));
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}
