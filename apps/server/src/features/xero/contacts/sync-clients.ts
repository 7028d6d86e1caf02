import { getChangedFields, type Client } from '@trade-service/domain';
import { z } from 'zod';
import type { ContactFields } from '../../../services/xero-gateway.ts';
import { writeItems, type SyncBatch } from '../sync-batch.ts';
import { listActiveNames, reserveContactName } from './contact-names.ts';
import { getContactFields } from './resolve-contacts.ts';

const snapshotSchema = z.object({ name: z.string(), email: z.string().nullable(), phone: z.string().nullable() });

/** Sends the edits of clients that are already in Xero. Only changed fields go, so edits made in Xero to others stay. */
export async function syncClients({ store, links, ledger, report }: SyncBatch, clientIds: string[]): Promise<void> {
  const edits: { client: Client; input: Partial<ContactFields> & { id: string } }[] = [];
  for (const [clientId, { xeroId, snapshot }] of await links.load('client', clientIds)) {
    const client = await store.find('clients', clientId);
    if (!client) continue;
    const fields = getContactFields(client);
    const changes = snapshot ? getChangedFields(snapshotSchema.parse(snapshot), fields) : fields;
    if (Object.keys(changes).length > 0) edits.push({ client, input: { ...changes, id: xeroId } });
  }

  const renames = edits.filter(({ input }) => input.name !== undefined);
  const contacts = renames.length > 0 ? await ledger.listAllContacts() : [];
  const takenNames = listActiveNames(contacts);
  for (const { client, input } of renames) {
    for (const ownName of listActiveNames(contacts.filter(({ id }) => id === input.id))) takenNames.delete(ownName);
    input.name = reserveContactName(client.name, takenNames);
  }

  for (const { client, input, rejection } of await writeItems(ledger.updateContacts, edits)) {
    const record = { recordKind: 'client' as const, recordId: client.id, recordName: client.name };
    report.addProblem(record, rejection);
    if (rejection) continue;
    await links.save('client', client.id, { xeroId: input.id, snapshot: getContactFields(client) });
    report.addEvent(record, 'updated');
  }
}
