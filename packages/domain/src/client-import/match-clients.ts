/** The details by which a person is recognised. */
export interface ClientIdentity {
  name: string;
  /** E.164. */
  phone: string | null;
  email: string | null;
  addresses: string[];
}

export type MatchReason = 'phone' | 'email' | 'name';

export interface ClientMatch<Client> {
  client: Client;
  reason: MatchReason;
}

/** Looks clients up by phone, email and name, in constant time for each detail. */
export interface ClientIndex<Client> {
  /** Call it again after a client gains a detail. */
  addClient(client: Client): void;
  /** Returns a client with the same name and no evidence of being someone else. */
  findSamePerson(identity: ClientIdentity): Client | undefined;
  /** Like `findSamePerson`, but a name alone is not enough if `identity` has a phone, an email or an address. */
  findDuplicate(identity: ClientIdentity): Client | undefined;
  /** Returns a client with the same phone or email, whatever their name, or else the result of `findSamePerson`. */
  findSimilar(identity: ClientIdentity): ClientMatch<Client> | undefined;
}

/** Bounds the comparisons for a name that thousands of clients share, such as "Tenant". */
const MAX_SAME_NAME_COUNT = 20;

export function createClientIndex<Client extends ClientIdentity>(clients: Client[]): ClientIndex<Client> {
  const clientsByContact = new Map<string, Client>();
  const clientsByNameAndDetail = new Map<string, Client>();
  const clientsByName = new Map<string, Client[]>();

  const index: ClientIndex<Client> = {
    addClient(client) {
      const name = normalizeName(client.name);
      for (const contact of listContacts(client)) clientsByContact.set(contact, client);
      for (const detail of listDetails(client)) {
        clientsByNameAndDetail.set(`${name}\n${detail}`, client);
      }
      const sameNameClients = clientsByName.get(name) ?? [];
      if (sameNameClients.length < MAX_SAME_NAME_COUNT) clientsByName.set(name, [...sameNameClients, client]);
    },

    findSamePerson(identity) {
      const name = normalizeName(identity.name);
      const findByDetails = (details: string[]): Client[] =>
        details.flatMap((detail) => clientsByNameAndDetail.get(`${name}\n${detail}`) ?? []);
      const sameNameClients = [
        ...findByDetails(identity.addresses.map(normalizeText)),
        ...(clientsByName.get(name) ?? []),
      ];
      return (
        findByDetails(listContacts(identity))[0] ?? sameNameClients.find((client) => !hasConflict(identity, client))
      );
    },

    findDuplicate(identity) {
      const client = index.findSamePerson(identity);
      const details = listDetails(identity);
      const isConfirmed =
        client && (details.length === 0 || listDetails(client).some((detail) => details.includes(detail)));
      return isConfirmed ? client : undefined;
    },

    findSimilar(identity) {
      const [client = index.findSamePerson(identity)] = listContacts(identity).flatMap(
        (contact) => clientsByContact.get(contact) ?? [],
      );
      const reason = client && getMatchReason(identity, client);
      return client && reason && { client, reason };
    },
  };
  for (const client of clients) index.addClient(client);
  return index;
}

/** Returns the strongest detail that two people share. */
export function getMatchReason(
  left: Omit<ClientIdentity, 'addresses'>,
  right: Omit<ClientIdentity, 'addresses'>,
): MatchReason | undefined {
  if (left.phone !== null && left.phone === right.phone) return 'phone';
  if (left.email !== null && left.email.toLowerCase() === right.email?.toLowerCase()) return 'email';
  return normalizeName(left.name) === normalizeName(right.name) ? 'name' : undefined;
}

/** Ignores case, accents and punctuation. */
export function isSameAddress(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}

function listContacts({ phone, email }: ClientIdentity): string[] {
  return [phone, email?.toLowerCase()].filter((contact) => typeof contact === 'string');
}

function listDetails(identity: ClientIdentity): string[] {
  return [...listContacts(identity), ...identity.addresses.map(normalizeText)];
}

function hasConflict(left: ClientIdentity, right: ClientIdentity): boolean {
  if (left.phone && right.phone && left.phone !== right.phone) return true;
  if (left.email && right.email && left.email.toLowerCase() !== right.email.toLowerCase()) return true;
  if (left.addresses.length === 0 || right.addresses.length === 0) return false;
  return !left.addresses.some((address) => right.addresses.some((other) => isSameAddress(address, other)));
}

/** Sorts the words, so that "Lee, Sam" equals "Sam Lee". */
function normalizeName(name: string): string {
  return splitWords(name).sort().join(' ') || name;
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function normalizeText(text: string): string {
  return splitWords(text).join(' ');
}

function splitWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return foldedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
