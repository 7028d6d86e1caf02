import { formatMoney, stageLabels } from '@trade-service/domain';
import type { StageBilling } from './billing-queries.ts';

/** Returns a sentence for what is unpaid of a job's deducted invoices, and one for each draft that is not deducted. */
export function listStageBillingNotes({ balanceCents, drafts }: StageBilling): string[] {
  const balanceNotes = balanceCents > 0 ? [`${formatMoney(balanceCents)} invoiced earlier is also owing.`] : [];
  const draftNotes = drafts.map(
    ({ stage, totalCents }) =>
      `The ${formatMoney(totalCents)} ${stageLabels[stage].toLowerCase()} is still a draft, so it isn't taken off.`,
  );
  return [...balanceNotes, ...draftNotes];
}
