import { formatPhone } from '../fields/phone.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { notifyOwner } from '../notifications/notify-owner.ts';
import type { LeadFields } from './lead.ts';

const PREVIEW_LENGTH = 120;

export interface Enquiry extends LeadFields {
  /** The idempotency key of the form's submission. */
  leadId: string;
}

/** Saves an enquiry from the website as a lead, and notifies the owner. A repeated `leadId` does nothing. */
export async function receiveEnquiry(
  context: MutationContext,
  { leadId, name, phone, email, address, message }: Enquiry,
): Promise<void> {
  const { store, createdAt } = context;
  if (await store.find('leads', leadId)) return;

  const fields = { name, phone, email, address, message };
  await store.insert('leads', { ...fields, id: leadId, source: 'website', status: 'new', clientId: null, createdAt });
  await notifyOwner(context, {
    kind: 'new_lead',
    title: `New enquiry from ${name}`,
    body: formatPreview(fields),
    targetTable: 'leads',
    targetId: leadId,
  });
}

function formatPreview({ message, phone, email }: LeadFields): string {
  if (!message) return phone ? formatPhone(phone) : (email ?? '');
  // Slicing by code point cannot leave an unpaired surrogate.
  const characters = Array.from(message.replace(/\s+/g, ' '));
  const preview = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${preview}…` : preview;
}
