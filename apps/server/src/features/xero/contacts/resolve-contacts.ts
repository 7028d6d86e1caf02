import { idSchema, type XeroProblemCause, type XeroRecord } from '@trade-service/domain';
import { pick, uniqBy } from 'es-toolkit';
import type { ContactFields, XeroContact } from '../../../services/xero-gateway.ts';
import { queueRecords } from '../pending-records.ts';
import { writeItems, type SyncBatch } from '../sync-batch.ts';
import { foldContactName, listActiveNames, reserveContactName } from './contact-names.ts';

type ContactKind = 'client' | 'supplier';

export interface ContactSource extends ContactFields {
  id: string;
}

type ContactOutcome = { contactId: string } | { cause: XeroProblemCause };

/**
 * Finds or creates the Xero contact of each item, and returns the items that have one.
 * The others get a problem, and hold up no item with another contact.
 */
export async function resolveContacts<Item extends { record: XeroRecord; contact: ContactSource }>(
  batch: SyncBatch,
  kind: ContactKind,
  items: Item[],
): Promise<(Item & { contactId: string })[]> {
  const sources = uniqBy(
    items.map(({ contact }) => contact),
    ({ id }) => id,
  );
  const linkedOutcomes = await checkLinkedContacts(batch, kind, sources);
  const unlinkedSources = sources.filter(({ id }) => !linkedOutcomes.has(id));
  const outcomes = new Map([...linkedOutcomes, ...(await linkContacts(batch, kind, unlinkedSources))]);

  return items.flatMap((item) => {
    const outcome = outcomes.get(item.contact.id);
    if (outcome && 'contactId' in outcome) return [{ ...item, ...outcome }];
    batch.report.addProblem(item.record, outcome?.cause ?? null);
    return [];
  });
}

export function getContactFields(source: ContactFields): ContactFields {
  return pick(source, ['name', 'email', 'phone']);
}

async function checkLinkedContacts(
  { links, ledger }: SyncBatch,
  kind: ContactKind,
  sources: ContactSource[],
): Promise<Map<string, ContactOutcome>> {
  const contactLinks = await links.load(
    kind,
    sources.map(({ id }) => id),
  );
  const contacts = await ledger.listContacts([...contactLinks.values()].map(({ xeroId }) => xeroId));
  const outcomes = new Map<string, ContactOutcome>();
  for (const [sourceId, link] of contactLinks) {
    const contact = contacts.find(({ id }) => id === link.xeroId);
    if (contact?.mergedToId) await links.save(kind, sourceId, { ...link, xeroId: contact.mergedToId });
    if (contact) outcomes.set(sourceId, getOutcome(contact));
  }
  return outcomes;
}

async function linkContacts(
  batch: SyncBatch,
  kind: ContactKind,
  sources: ContactSource[],
): Promise<Map<string, ContactOutcome>> {
  const { dependencies, key, links, ledger, report } = batch;
  const outcomes = new Map<string, ContactOutcome>();
  if (sources.length === 0) return outcomes;
  // One list costs fewer requests than a search for each name, and puts none of the owner's text in a query.
  const contacts = await batch.getContacts();

  const newSources: ContactSource[] = [];
  for (const source of sources) {
    const ownContact = contacts.find(({ contactNumber }) => contactNumber === source.id);
    const contact = ownContact ?? (await findMatchingContact(batch, kind, source, contacts));
    if (!contact) {
      newSources.push(source);
      continue;
    }
    // A contact of the owner's keeps its details until the client is edited. One of ours may have missed an edit.
    await links.save(kind, source.id, { xeroId: contact.id, snapshot: ownContact ? null : getContactFields(source) });
    if (ownContact && kind === 'client') {
      await queueRecords(dependencies.database, key, [{ recordKind: 'client', recordId: source.id }]);
    }
    outcomes.set(source.id, getOutcome(contact));
  }

  const takenNames = listActiveNames(contacts);
  const items = newSources.map((source) => ({
    source,
    input: { ...getContactFields(source), name: reserveContactName(source.name, takenNames), contactNumber: source.id },
  }));
  for (const { source, saved, rejection } of await writeItems(ledger.createContacts, items)) {
    outcomes.set(source.id, saved ? { contactId: saved.id } : { cause: rejection });
    if (!saved) continue;
    contacts.push(saved);
    await links.save(kind, source.id, { xeroId: saved.id, snapshot: getContactFields(source) });
    if (kind === 'client')
      report.addEvent({ recordKind: kind, recordId: source.id, recordName: saved.name }, 'created');
  }
  return outcomes;
}

/** Returns the active contact that has the source's name, unless its details contradict or it is another client's. */
async function findMatchingContact(
  { links, store }: SyncBatch,
  kind: ContactKind,
  source: ContactSource,
  contacts: XeroContact[],
): Promise<XeroContact | null> {
  const foldedName = foldContactName(source.name);
  const contact = contacts.find(({ name, isArchived }) => !isArchived && name.toLowerCase() === foldedName);
  if (!contact || kind === 'supplier') return contact ?? null;
  if (hasConflictingDetails(source, contact)) return null;

  const clientId = idSchema.safeParse(contact.contactNumber).data;
  if (clientId && (await store.find('clients', clientId))) return null;
  return (await links.listRecordIds('client', [contact.id])).length > 0 ? null : contact;
}

/** Returns true if both have an email or both have a phone, and neither agrees. */
function hasConflictingDetails({ email, phone }: ContactFields, contact: XeroContact): boolean {
  const comparisons: boolean[] = [];
  if (email && contact.email) comparisons.push(email.toLowerCase() === contact.email.toLowerCase());
  if (phone && contact.phones.length > 0)
    comparisons.push(contact.phones.map(getLocalDigits).includes(getLocalDigits(phone)));
  return comparisons.length > 0 && !comparisons.includes(true);
}

/** Returns the last 8 digits, which are the same with or without a country or area code. */
function getLocalDigits(phone: string): string {
  return phone.replace(/\D/g, '').slice(-8);
}

function getOutcome({ id, name, isArchived, mergedToId }: XeroContact): ContactOutcome {
  if (mergedToId) return { contactId: mergedToId };
  return isArchived ? { cause: { code: 'contact_archived', contactName: name } } : { contactId: id };
}
