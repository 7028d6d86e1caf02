import {
  formatDate,
  formatMoney,
  xeroRecordKindSchema,
  type XeroConnection,
  type XeroLogEntry,
  type XeroProblemCause,
  type XeroRecord,
  type XeroRecordKind,
} from '@trade-service/domain';
import { formatCount } from '../../ui/format-count.ts';

const recordNouns: Record<XeroRecordKind, string> = {
  client: 'Contact',
  invoice: 'Invoice',
  expense: 'Expense',
  receipt: 'Receipt',
};

export function describeRecord({ recordKind, recordName }: XeroRecord): string {
  return recordKind === 'invoice' ? `Invoice ${recordName}` : `${recordNouns[recordKind]}: ${recordName}`;
}

export function describeLogEvent({ event, recordKind }: XeroLogEntry): string {
  const noun = recordNouns[recordKind];
  const titles: Record<XeroLogEntry['event'], string> = {
    created: `${noun} sent`,
    updated: `${noun} updated`,
    removed: `${noun} removed`,
    voided: 'Invoice voided',
    payment_sent: 'Payment sent',
    payment_removed: 'Payment removed',
    payment_imported: 'Payment from Xero',
    payment_withdrawn: 'Xero payment taken off',
    credit_note_sent: 'Credit note sent',
    refund_sent: 'Refund sent',
    problem: `${noun} flagged`,
  };
  return titles[event];
}

/** Returns a list such as "2 invoices, 1 receipt", or null if nothing is waiting. */
export function describeWaitingRecords({ waitingCounts }: XeroConnection): string | null {
  const parts = xeroRecordKindSchema.options.flatMap((kind) => {
    const count = waitingCounts[kind];
    return count ? [formatCount(count, recordNouns[kind].toLowerCase())] : [];
  });
  return parts.length > 0 ? parts.join(', ') : null;
}

/** Says what went wrong and what to do about it. */
export function describeProblem(cause: XeroProblemCause): { title: string; advice: string } {
  switch (cause.code) {
    case 'number_taken':
      return {
        title: 'Xero already has this number',
        advice:
          "We left the invoice in Xero as it is. Change its number there, then retry. If it's this same invoice, entered by hand, tap Ignore.",
      };
    case 'period_locked':
      return {
        title: 'This date is locked in Xero',
        advice: 'Ask your accountant to move the lock date back, then retry. Or have them enter it, and tap Ignore.',
      };
    case 'reconciled':
      return {
        title: 'Already reconciled in Xero',
        advice: "Xero won't change what's matched to your bank statement. Unreconcile it there, then retry.",
      };
    case 'account_invalid':
      return {
        title: "Xero can't use the account",
        advice:
          'It may have been archived or given a new code. Choose another in the Xero settings, under Integrations.',
      };
    case 'contact_archived':
      return {
        title: 'The contact is archived in Xero',
        advice: `Restore ${cause.contactName} under Contacts in Xero, then retry.`,
      };
    case 'voided_in_xero':
      return {
        title: 'Voided in Xero',
        advice: 'Void it here too. If the client still owes you, reissue it afterwards.',
      };
    case 'total_differs':
    case 'gst_differs':
      return {
        title: `The ${cause.code === 'gst_differs' ? 'GST' : 'total'} is different in Xero`,
        advice: `It's ${formatMoney(cause.localCents)} here and ${formatMoney(cause.xeroCents)} in Xero. Check it and your GST settings in Xero, then retry.`,
      };
    case 'balance_differs':
      return {
        title: 'The balance is different in Xero',
        advice: `${formatMoney(cause.localCents)} is owing here and ${formatMoney(cause.xeroCents)} in Xero. If a credit was applied in Xero, record it here and tap Ignore.`,
      };
    case 'overpaid':
      return {
        title: `${formatMoney(cause.amountCents)} overpaid isn't in Xero`,
        advice: 'Refund or reverse it here. If you keep it, enter it in Xero as an overpayment and tap Ignore.',
      };
    case 'refund_needs_note':
      return {
        title: `A ${formatMoney(cause.amountCents)} refund isn't in Xero`,
        advice:
          'Xero needs a credit note for a refund. Issue an adjustment note for this amount, and both will be sent.',
      };
    case 'payment_removed':
      return {
        title: `A ${formatMoney(Math.abs(cause.amountCents))} payment was removed in Xero`,
        advice: 'If it was a mistake, reverse it here too. If the money did change hands, retry to send it again.',
      };
    case 'possible_duplicate':
      return {
        title: 'Is this the same payment?',
        advice: `${formatMoney(cause.amountCents)} was recorded here on ${formatDate(cause.localDate, 'short')}, and in Xero on ${formatDate(cause.xeroDate, 'short')}. It counts as one payment until you answer.`,
      };
    case 'rejected':
      return { title: "Xero didn't accept this", advice: `Xero says: “${cause.message}” Fix that, then retry.` };
  }
}
