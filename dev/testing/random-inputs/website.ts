import type { PickRow } from '../pick-row.ts';
import { getStarterContent, type MutationInput } from '@trade-service/domain';

export function buildRandomWebsiteInputs(
  pickRow: PickRow,
  choice: number,
): { createWebsite: MutationInput<'createWebsite'>; updateWebsite: MutationInput<'updateWebsite'> | undefined } {
  const text = `Text ${choice}`;
  const isEven = choice % 2 === 0;
  return {
    createWebsite: { content: getStarterContent(isEven ? 'plumbing' : 'cleaning') },
    updateWebsite: pickRow('websites') && { changes: isEven ? { headline: text } : { areas: [text] } },
  };
}
