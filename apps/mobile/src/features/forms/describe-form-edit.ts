import { answerFormFieldInputSchema, formatAnswer } from '@trade-service/domain';

const editSchema = answerFormFieldInputSchema.partial({ fieldId: true, answer: true });

/** Returns the form's name and the answer in the input of a rejected edit to an entry, and nothing for other inputs. */
export function describeFormEdit(input: unknown): { label: string; text: string }[] {
  const edit = editSchema.safeParse(input).data;
  if (!edit) return [];
  const { entry, fieldId, answer } = edit;
  const field = entry.fields.find(({ id }) => id === fieldId);
  const formLine = { label: 'Form', text: entry.name };
  if (!field) return [formLine];
  return [
    formLine,
    { label: field.label, text: field.type === 'photo' ? 'A photo' : formatAnswer(field, answer ?? undefined) },
  ];
}
