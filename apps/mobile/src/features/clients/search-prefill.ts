export const PREFILL_FIELDS = ['name', 'phone', 'email', 'address'] as const;
type PrefillField = (typeof PREFILL_FIELDS)[number];

export type ClientPrefill = Partial<Record<PrefillField, string>>;

/** Returns true if each field of `values` contains its text in `prefill`, ignoring case. */
export function matchesPrefill(values: Partial<Record<PrefillField, string | null>>, prefill: ClientPrefill): boolean {
  return PREFILL_FIELDS.every((field) =>
    (values[field] ?? '').toLowerCase().includes((prefill[field] ?? '').toLowerCase()),
  );
}

/** Returns the field of a new client that `search` was most likely typed for. */
export function getSearchPrefill(search: string): ClientPrefill {
  const text = search.trim();
  if (/^[\d\s()+-]+$/.test(text)) return { phone: text };
  if (text.includes('@')) return { email: text };
  return /^\d\S*\s.*\s/.test(text) ? { address: text } : { name: text };
}
