import { z } from 'zod';
import { isSameAddress, normalizeText } from '../client-import/match-clients.ts';
import type { Location } from '../clients/client.ts';
import { createClient } from '../clients/create-client.ts';
import { createLocation } from '../clients/create-location.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { markLeadContacted } from './edit-lead.ts';
import type { Lead } from './lead.ts';

export const convertLeadInputSchema = z.object({
  leadId: idSchema,
  /** The existing client that the owner chose, or null to create one. */
  clientId: idSchema.nullable(),
});

/** Links a lead to a client, who gains the phone, email and address that they lack. Nothing is overwritten. */
export async function convertLead(
  context: MutationContext,
  { leadId, clientId: chosenClientId }: z.infer<typeof convertLeadInputSchema>,
): Promise<void> {
  const { store } = context;
  const lead = await store.get('leads', leadId);
  const clientId = chosenClientId ?? (await ensureLeadClient(context, lead));

  const client = await store.get('clients', clientId);
  await store.update('clients', clientId, {
    phone: client.phone ?? lead.phone,
    email: client.email ?? lead.email,
    isArchived: false,
  });
  await ensureLeadLocation(context, lead, clientId);
  await store.update('leads', leadId, { clientId });
  await markLeadContacted(context, { leadId });
}

/** The id is derived, so that two offline phones which convert one lead create one client. */
export function getLeadClientId(leadId: string): string {
  return deriveId(leadId, 'client');
}

/** Returns the active location that has the lead's address, or that was created from it and edited since. */
export function findLeadLocation(lead: Lead, locations: Location[]): Location | undefined {
  return locations.find(
    ({ id, clientId, address, isArchived }) =>
      !isArchived && (isSameAddress(address, lead.address) || id === getLeadLocationId(lead, clientId)),
  );
}

/** Clears `clientId` on the leads of a client that is being deleted, so that they can be converted again. */
export async function unlinkClientLeads({ store }: Pick<MutationContext, 'store'>, clientId: string): Promise<void> {
  for (const lead of await store.list('leads', 'clientId', clientId)) {
    await store.update('leads', lead.id, { clientId: null });
  }
}

/** The id depends on the address, so that a corrected address of the lead gives a new location. */
function getLeadLocationId({ id, address }: Lead, clientId: string): string {
  return deriveId(id, `location of ${clientId} at ${normalizeText(address)}`);
}

async function ensureLeadClient(context: MutationContext, { id, name, phone, email }: Lead): Promise<string> {
  const clientId = getLeadClientId(id);
  if (!(await context.store.find('clients', clientId))) {
    await createClient(context, { clientId, name, phone, email, notes: '', location: null });
  }
  return clientId;
}

async function ensureLeadLocation(context: MutationContext, lead: Lead, clientId: string): Promise<void> {
  const locationId = getLeadLocationId(lead, clientId);
  const locations = await context.store.list('locations', 'clientId', clientId);
  if (lead.address === '' || findLeadLocation(lead, locations) || locations.some(({ id }) => id === locationId)) return;
  await createLocation(context, { locationId, clientId, label: '', address: lead.address, accessNotes: '' });
}
