import type { Client } from '../clients/client.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { notifyOwner } from '../notifications/notify-owner.ts';
import type { StoreReader } from '../store/store.ts';
import type { Delivery } from './delivery.ts';

/** Marks a delivery as failed. If the recipient is the cause, flags the client's email and tells the owner, once. */
export async function recordDeliveryFailure(
  context: MutationContext,
  deliveryId: string,
  failureCode: NonNullable<Delivery['failureCode']>,
): Promise<void> {
  const { store } = context;
  const delivery = await store.get('deliveries', deliveryId);
  if (delivery.failureCode === 'not_delivered') return;
  await store.update('deliveries', deliveryId, { status: 'failed', failureCode });

  const client = await findRecipientClient(store, delivery);
  if (failureCode === 'delivery_failed' || !client) return;
  const isEmail = delivery.channel === 'email';
  if (isEmail && client.email === delivery.recipient)
    await store.update('clients', client.id, { bouncedEmail: client.email });
  await notifyOwner(context, {
    kind: 'message_not_delivered',
    title: isEmail ? `Email to ${client.name} bounced` : `Text to ${client.name} wasn't delivered`,
    body: isEmail ? `Check ${delivery.recipient}, then send it again.` : 'Check their number, then send it again.',
    targetTable: 'clients',
    targetId: client.id,
  });
}

/** Marks a delivery as sent, unless its bounce arrived first. An address that takes mail again loses its flag. */
export async function recordDeliverySuccess({ store }: MutationContext, deliveryId: string): Promise<void> {
  const delivery = await store.get('deliveries', deliveryId);
  if (delivery.failureCode === 'not_delivered') return;
  await store.update('deliveries', deliveryId, { status: 'sent', failureCode: null });

  const client = await findRecipientClient(store, delivery);
  if (client?.bouncedEmail === delivery.recipient) await store.update('clients', client.id, { bouncedEmail: null });
}

async function findRecipientClient(
  store: StoreReader,
  { documentTable, documentId }: Delivery,
): Promise<Client | null> {
  const record = await store.find(documentTable, documentId);
  const work = record && ('clientId' in record ? record : await store.find('jobs', record.jobId));
  return work && store.find('clients', work.clientId);
}
