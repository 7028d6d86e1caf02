/** Formats cents as "$1,798.50". */
export function formatMoney(amountCents: number): string {
  const sign = amountCents < 0 ? '-' : '';
  const groupedAmount = formatPlainAmount(Math.abs(amountCents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${sign}$${groupedAmount}`;
}

/** Formats cents as "1798.50", the initial text of an amount field. */
export function formatPlainAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}
