import { v4 as createId } from 'uuid';
import type { LeadFields } from '../leads/lead.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { runMutation } from '../mutations/phone-mutations.ts';

export const leadFields: LeadFields = {
  name: 'Jack Wu',
  phone: '+61491570157',
  email: 'jack@example.com',
  address: '27 Station St, Tempe NSW 2044',
  message: 'No hot water',
};

/** Adds a manual lead, and returns its id. */
export async function insertLead(context: MutationContext, overrides: Partial<LeadFields> = {}): Promise<string> {
  const leadId = createId();
  await runMutation(context, 'createLead', { ...leadFields, ...overrides, leadId });
  return leadId;
}
