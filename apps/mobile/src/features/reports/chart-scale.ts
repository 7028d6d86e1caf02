const MIN_STEP_CENTS = 10_000;
const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the chart's grid values from the top down: round numbers that include 0 and enclose `amounts`. */
export function listGridValues(amounts: number[]): number[] {
  const maxCents = Math.max(0, ...amounts);
  const minCents = Math.min(0, ...amounts);
  const targetCents = Math.max(MIN_STEP_CENTS, (maxCents - minCents) / 2);
  const magnitude = 10 ** Math.floor(Math.log10(targetCents));
  const stepCents = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= targetCents) ?? 10);

  const bottomIndex = Math.floor(minCents / stepCents);
  const topIndex = Math.max(Math.ceil(maxCents / stepCents), bottomIndex + 2);
  return Array.from({ length: topIndex - bottomIndex + 1 }, (_value, index) => (topIndex - index) * stepCents);
}

/** Formats a grid value as "$500", "$2.5k" or "$1.2m". */
export function formatGridValue(amountCents: number): string {
  const sign = amountCents < 0 ? '-' : '';
  const dollars = Math.abs(amountCents) / 100;
  if (dollars >= 1_000_000) return `${sign}$${dollars / 1_000_000}m`;
  return dollars >= 1000 ? `${sign}$${dollars / 1000}k` : `${sign}$${dollars}`;
}
