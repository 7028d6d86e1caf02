import {
  createClientIndex,
  formatPhone,
  getImportedClientId,
  limits,
  MAX_IMPORTED_ADDRESS_COUNT,
  normalizeText,
  readContactDetails,
  shortTextSchema,
  textSchema,
  type ClientIdentity,
  type ClientMatch,
  type ImportedClient,
} from '@trade-service/domain';
import { chunk, groupBy, uniq } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import type { PhoneContact } from '../../services/contacts.ts';

/** Parsing this many contacts takes about a frame. */
const CONTACTS_PER_TASK = 100;

export interface ContactCandidate {
  client: ImportedClient;
  isExistingClient: boolean;
  /** A client, or an earlier contact, who may be the same person. */
  similarClient: ClientMatch<{ name: string }> | null;
  searchText: string;
}

/** Returns each contact as a client to import, in name order, with those that are already clients marked. */
export async function listContactCandidates(
  reader: LocalReader,
  businessId: string,
  contacts: PhoneContact[],
): Promise<ContactCandidate[]> {
  const existingClients = await listExistingClients(reader);
  const existingIds = new Set(existingClients.map(({ id }) => id));
  const existingIndex = createClientIndex(existingClients);
  const contactIndex = createClientIndex<ImportedClient>([]);
  // A contact that is stored in two accounts gets the same id twice, and is listed once.
  const candidatesById = new Map<string, ContactCandidate>();

  for (const contactChunk of chunk(contacts, CONTACTS_PER_TASK)) {
    for (const client of contactChunk.flatMap((contact) => toImportedClient(businessId, contact) ?? [])) {
      const { clientId, name, email, phone } = client;
      if (candidatesById.has(clientId)) continue;
      const samePerson = contactIndex.findSamePerson(client);
      candidatesById.set(clientId, {
        client,
        isExistingClient: existingIds.has(clientId) || existingIndex.findDuplicate(client) !== undefined,
        similarClient: existingIndex.findSimilar(client) ?? (samePerson && contactIndex.findSimilar(client)) ?? null,
        searchText: normalizeText([name, email, phone, phone?.replace('+61', '0')].join(' ')),
      });
      contactIndex.addClient(client);
    }
    await delay(0);
  }
  return [...candidatesById.values()].sort((left, right) => (left.searchText < right.searchText ? -1 : 1));
}

export function filterCandidates(candidates: ContactCandidate[], search: string): ContactCandidate[] {
  const words = normalizeText(search).split(' ');
  return candidates.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** Returns null for a contact with no name, phone or email. */
function toImportedClient(businessId: string, contact: PhoneContact): ImportedClient | null {
  const { phone, email, noteLines } = readContactDetails(contact.phones, contact.emails);
  const name = toShortText(contact.name) || toShortText(phone ? formatPhone(phone) : (email ?? ''));
  if (name === '') return null;
  const addresses = uniq(contact.addresses.map(toShortText).filter(Boolean)).slice(0, MAX_IMPORTED_ADDRESS_COUNT);
  const notes = textSchema.parse(noteLines.join('\n').normalize().slice(0, limits.textLength));
  const details = { name, phone, email, addresses };
  return { ...details, notes, clientId: getImportedClientId(businessId, details) };
}

function toShortText(text: string): string {
  return shortTextSchema.parse(text.normalize().slice(0, limits.nameLength));
}

async function listExistingClients(reader: LocalReader): Promise<(ClientIdentity & { id: string })[]> {
  const clients = await reader.selectFrom('clients').select('data').execute();
  const locations = await reader.selectFrom('locations').select(['clientId', 'address']).execute();
  const locationsByClientId = groupBy(locations, ({ clientId }) => clientId);
  return clients.map(({ data }) => {
    const client = parseJsonText(data);
    return { ...client, addresses: (locationsByClientId[client.id] ?? []).map(({ address }) => address) };
  });
}
