import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { getBuyer } from '../documents/parties.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { countJsonBytes, limits } from '../limits.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import {
  answerSchemas,
  countPhotos,
  getPhotoIds,
  getSignature,
  listMissingFields,
  MAX_FORM_PHOTO_COUNT,
  singleAnswerSchema,
  type FormAnswer,
  type FormAnswers,
} from './form-answers.ts';
import {
  buildBlankEntry,
  formEntryReferenceSchema,
  getFormEntryId,
  type FormEntry,
  type FormEntryReference,
} from './form-entry.ts';
import { MAX_FORM_FIELD_COUNT, type FormField } from './form-template.ts';

export const completeFormEntryInputSchema = z.object({ entry: formEntryReferenceSchema });

const fieldInputSchema = completeFormEntryInputSchema.extend({ fieldId: idSchema });
type FieldInput = z.infer<typeof fieldInputSchema>;

/** A null `answer` clears the field. */
export const answerFormFieldInputSchema = fieldInputSchema.extend({ answer: singleAnswerSchema.nullable() });

export async function answerFormField(
  { store }: MutationContext,
  { answer, ...input }: z.infer<typeof answerFormFieldInputSchema>,
): Promise<void> {
  const { entry, field } = await getEditableField(store, input);
  const isValid = field.type !== 'photo' && answerSchemas[field.type].nullable().safeParse(answer).success;
  if (!isValid) throw new DomainError('invalid_input', `answer does not fit field ${field.id} of type ${field.type}`);
  await writeAnswer(store, entry, field.id, answer);
}

export const formPhotoInputSchema = fieldInputSchema.extend({ fileId: idSchema });
type FormPhotoInput = z.infer<typeof formPhotoInputSchema>;

export async function addFormPhoto({ store }: MutationContext, { fileId, ...input }: FormPhotoInput): Promise<void> {
  const { entry, photoIds } = await getEditablePhotos(store, input);
  if (photoIds.includes(fileId)) return;
  if (countPhotos(entry.answers) >= MAX_FORM_PHOTO_COUNT) {
    throw new DomainError('form_photo_limit_reached', `Entry ${entry.id} has ${MAX_FORM_PHOTO_COUNT} photos`);
  }
  await writeAnswer(store, entry, input.fieldId, [...photoIds, fileId]);
}

export async function removeFormPhoto({ store }: MutationContext, { fileId, ...input }: FormPhotoInput): Promise<void> {
  const { entry, photoIds } = await getEditablePhotos(store, input);
  const remainingIds = photoIds.filter((photoId) => photoId !== fileId);
  await writeAnswer(store, entry, input.fieldId, remainingIds.length > 0 ? remainingIds : null);
}

/** Locks an entry whose required fields are all answered. Does nothing if another phone completed it first. */
export async function completeFormEntry(
  { store, createdAt }: MutationContext,
  input: z.infer<typeof completeFormEntryInputSchema>,
): Promise<void> {
  const entry = await getOrCreateEntry(store, input.entry);
  if (entry.completedAt !== null) return;
  const missingIds = listMissingFields(entry).map(({ id }) => id);
  if (missingIds.length > 0) {
    throw new DomainError('form_incomplete', `Entry ${entry.id} has no answer to fields ${missingIds.join(', ')}`);
  }

  const job = await store.get('jobs', entry.jobId);
  await store.update('formEntries', entry.id, {
    completedAt: createdAt,
    visitStartAt: input.entry.visitStartAt,
    subject: { jobTitle: job.title, client: await getBuyer(store, job) },
  });
}

export const deleteFormEntryInputSchema = z.object({ entryId: idSchema });

export async function deleteFormEntry(
  { store }: MutationContext,
  { entryId }: z.infer<typeof deleteFormEntryInputSchema>,
): Promise<void> {
  const entry = await store.find('formEntries', entryId);
  if (!entry) return;
  assertNotCompleted(entry);
  await store.delete('formEntries', entryId);
}

async function getOrCreateEntry(store: Store, reference: FormEntryReference): Promise<FormEntry> {
  const storedEntry = await store.find('formEntries', getFormEntryId(reference));
  if (storedEntry) return storedEntry;
  await store.get('jobs', reference.jobId);
  const entry = buildBlankEntry(reference);
  await store.insert('formEntries', entry);
  return entry;
}

/** If another phone started the entry from a version of the template that lacks the field, the entry gains it. */
async function getEditableField(
  store: Store,
  { entry: reference, fieldId }: FieldInput,
): Promise<{ entry: FormEntry; field: FormField }> {
  const entry = await getOrCreateEntry(store, reference);
  assertNotCompleted(entry);
  const storedField = entry.fields.find(({ id }) => id === fieldId);
  if (storedField) return { entry, field: storedField };

  const field = reference.fields.find(({ id }) => id === fieldId);
  if (!field) throw new DomainError('invalid_input', `entry.fields has no field with id ${fieldId}`);
  if (entry.fields.length >= MAX_FORM_FIELD_COUNT) {
    throw new DomainError('too_large', `Entry ${entry.id} has ${MAX_FORM_FIELD_COUNT} fields`);
  }
  await store.update('formEntries', entry.id, { fields: [...entry.fields, field] });
  return { entry, field };
}

async function getEditablePhotos(store: Store, input: FieldInput): Promise<{ entry: FormEntry; photoIds: string[] }> {
  const { entry, field } = await getEditableField(store, input);
  if (field.type !== 'photo') {
    throw new DomainError('invalid_input', `Field ${field.id} has type ${field.type}; expected photo`);
  }
  return { entry, photoIds: getPhotoIds(entry.answers[field.id]) };
}

async function writeAnswer(store: Store, entry: FormEntry, fieldId: string, answer: FormAnswer | null): Promise<void> {
  if (isEqual(entry.answers[fieldId] ?? null, answer)) return;
  const answers: FormAnswers = { ...omit(entry.answers, [fieldId]), ...flagSignaturesBelow(entry, fieldId) };
  if (answer !== null) answers[fieldId] = answer;
  const byteCount = countJsonBytes({ ...entry, answers });
  if (byteCount > limits.mutationBytes) {
    throw new DomainError('too_large', `Entry has ${byteCount} bytes; expected at most ${limits.mutationBytes}`);
  }
  await store.update('formEntries', entry.id, { answers });
}

/** Returns the signatures that covered the field's previous answer. One signature does not cover another. */
function flagSignaturesBelow({ fields, answers }: FormEntry, fieldId: string): FormAnswers {
  const fieldIndex = fields.findIndex(({ id }) => id === fieldId);
  const flaggedSignatures: FormAnswers = {};
  if (fields[fieldIndex]?.type === 'signature') return flaggedSignatures;
  for (const { id } of fields.slice(fieldIndex + 1)) {
    const signature = getSignature(answers[id]);
    if (signature) flaggedSignatures[id] = { ...signature, hasLaterChanges: true };
  }
  return flaggedSignatures;
}

function assertNotCompleted({ id, completedAt }: FormEntry): void {
  if (completedAt !== null) throw new DomainError('form_completed', `Entry ${id} has completedAt ${completedAt}`);
}
