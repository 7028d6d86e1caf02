import { z } from 'zod';

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

export function isValidAbn(text: string): boolean {
  const digits = removeSeparators(text);
  if (!/^[1-9]\d{10}$/.test(digits)) return false;
  const weightedSum = ABN_WEIGHTS.reduce((sum, weight, index) => {
    const digit = Number(digits[index]);
    return sum + weight * (index === 0 ? digit - 1 : digit);
  }, 0);
  return weightedSum % 89 === 0;
}

export const abnSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(/^\d{11}$/, 'An ABN has 11 digits.')
  .refine(isValidAbn, "That ABN isn't valid. Check each digit.");

export function formatAbn(abn: string): string {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}

export function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}
