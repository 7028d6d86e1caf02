export interface ClientPrefill {
  name?: string;
  phone?: string;
  email?: string;
  address?: string;
}

/** Returns the field of a new client that `search` was most likely typed for. */
export function getSearchPrefill(search: string): ClientPrefill {
  const text = search.trim();
  if (/^[\d\s()+-]+$/.test(text)) return { phone: text };
  if (text.includes('@')) return { email: text };
  return /^\d\S*\s.*\s/.test(text) ? { address: text } : { name: text };
}
