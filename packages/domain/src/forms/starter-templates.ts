import { deriveId } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { FormField } from './form-template.ts';

type StarterField = [type: FormField['type'], label: string, requirement?: 'required'];

const starterFields: Record<string, StarterField[]> = {
  'Site safety check': [
    ['yes_no', 'Is the work area safe to enter?', 'required'],
    ['yes_no', 'Could there be asbestos?', 'required'],
    ['yes_no', 'Any work at height or in a confined space?', 'required'],
    ['checkbox', 'Power, gas and water located, and isolated if needed'],
    ['checkbox', 'Children, pets and the public kept clear'],
    ['checkbox', 'Tools and leads checked'],
    ['checkbox', 'Wearing the right protective gear', 'required'],
    ['text', 'Hazards and how they are controlled'],
    ['photo', 'Photos of hazards'],
  ],
  'Condition report': [
    ['text', 'Area or item', 'required'],
    ['photo', 'Photos before work', 'required'],
    ['yes_no', 'Any existing damage?', 'required'],
    ['text', 'Details of the damage'],
    ['photo', 'Photos after work'],
    ['signature', 'Client’s signature'],
  ],
  'Inspection report': [
    ['text', 'What was inspected', 'required'],
    ['text', 'Make, model and serial number'],
    ['number', 'Test reading'],
    ['yes_no', 'Did it pass?', 'required'],
    ['text', 'Faults found and work recommended'],
    ['photo', 'Photos'],
    ['signature', 'Inspector’s signature', 'required'],
  ],
  'Completion sign-off': [
    ['text', 'Work carried out'],
    ['checkbox', 'Work tested'],
    ['checkbox', 'Site left clean and tidy'],
    ['photo', 'Photos of the finished work'],
    ['yes_no', 'Is the client happy with the work?', 'required'],
    ['text', 'Name of the person signing'],
    ['signature', 'Client’s signature', 'required'],
  ],
};

/** Gives a new business its first templates, none of them default. */
export async function insertStarterForms(
  { store, createdAt }: Pick<MutationContext, 'store' | 'createdAt'>,
  businessId: string,
): Promise<void> {
  for (const [name, definitions] of Object.entries(starterFields)) {
    const id = deriveId(businessId, name);
    const fields = definitions.map(([type, label, requirement]) => ({
      id: deriveId(id, label),
      type,
      label,
      isRequired: requirement === 'required',
    }));
    await store.insert('formTemplates', { id, name, fields, isDefault: false, isEveryVisit: false, createdAt });
  }
}
