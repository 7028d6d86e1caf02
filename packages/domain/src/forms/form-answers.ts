import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { textSchema } from '../fields/text.ts';
import { instantSchema } from '../time/time-schemas.ts';
import type { FormField } from './form-template.ts';

export const MAX_FORM_PHOTO_COUNT = 60;

export const LATER_CHANGES_WORDING = 'Answers above were changed after signing.';

const READING_PATTERN = /^-?(\d{1,9}|\d{1,3}(,\d{3}){1,2})?(\.\d{0,6})?$/;

const signatureSchema = z.object({
  fileId: idSchema,
  signedAt: instantSchema,
  /** Set once an answer above the signature has changed. Signing again clears it. */
  hasLaterChanges: z.literal(true).optional(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** The answer that each type of field takes. A photo field's list is edited one photo at a time. */
export const answerSchemas = {
  checkbox: z.literal(true),
  yes_no: z.boolean(),
  text: textSchema.min(1),
  number: z.number().gt(-1e9).lt(1e9),
  signature: signatureSchema,
} satisfies Record<Exclude<FormField['type'], 'photo'>, z.ZodType>;

export const singleAnswerSchema = z.union(Object.values(answerSchemas));
export type SingleAnswer = z.infer<typeof singleAnswerSchema>;

/** By field id. An unanswered field is absent, so 0 and false count as answers. */
export const formAnswersSchema = z.record(idSchema, z.union([singleAnswerSchema, z.array(idSchema).min(1)]));
export type FormAnswers = z.infer<typeof formAnswersSchema>;
export type FormAnswer = FormAnswers[string];

interface AnsweredForm {
  fields: FormField[];
  answers: FormAnswers;
}

export function listMissingFields({ fields, answers }: AnsweredForm): FormField[] {
  return fields.filter(({ id, isRequired }) => isRequired && answers[id] === undefined);
}

export function getPhotoIds(answer: FormAnswer | undefined): string[] {
  return Array.isArray(answer) ? answer : [];
}

export function getSignature(answer: FormAnswer | undefined): Signature | null {
  return typeof answer === 'object' && !Array.isArray(answer) ? answer : null;
}

export function countPhotos(answers: FormAnswers): number {
  return Object.values(answers).flatMap(getPhotoIds).length;
}

/** Returns the ids of every photo and signature. */
export function listAnswerFileIds(answers: FormAnswers): string[] {
  return Object.values(answers).flatMap((answer) => getSignature(answer)?.fileId ?? getPhotoIds(answer));
}

/** Returns an answer in the user's words. */
export function formatAnswer({ type }: FormField, answer: FormAnswer | undefined): string {
  if (type === 'checkbox') return answer ? 'Ticked' : 'Not ticked';
  if (answer === undefined) return 'Not answered';
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  if (Array.isArray(answer)) return answer.length === 1 ? '1 photo' : `${answer.length} photos`;
  return typeof answer === 'object' ? 'Signed' : String(answer);
}

/** Parses "-7.25" or "1,200", with at most 9 integer digits and 6 decimals. Returns null for anything else. */
export function parseReading(text: string): number | null {
  const trimmedText = text.trim().replace('−', '-');
  if (!READING_PATTERN.test(trimmedText) || !/\d/.test(trimmedText)) return null;
  // Adding 0 turns -0 into 0.
  return Number(trimmedText.replaceAll(',', '')) + 0;
}
