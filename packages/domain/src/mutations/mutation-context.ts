import type { Business } from '../business/business.ts';
import type { Store } from '../store/store.ts';
import { getLocalDate } from '../time/local-time.ts';

export interface MutationContext {
  store: Store;
  /** The business as it was when the mutation began. */
  business: Business;
  /** When the user acted, which can be days before the server runs the mutation. */
  createdAt: string;
  /** Null on the phone, which leaves numbers, tokens and tasks to the server. */
  server: ServerCapabilities | null;
}

export interface ServerCapabilities {
  createId(): string;
  createPublicToken(): string;
  /** Enqueues `task` in the mutation's transaction. */
  enqueueTask(task: Task): Promise<void>;
}

export type Task =
  | { name: 'emailBankDetailsChange'; previousEmail: string }
  | { name: 'expireDelivery'; deliveryId: string }
  | { name: 'expireCheckouts'; invoiceId: string }
  | { name: 'emailReceipt'; paymentId: string }
  | { name: 'sendDueReminders' }
  | { name: 'syncXero' }
  | { name: 'pushNotification'; notificationId: string }
  | { name: 'checkPushReceipts'; tokensByTicketId: Record<string, string> }
  | { name: 'extendBusinessSeries' }
  | { name: 'checkDomain' }
  | { name: 'deleteUnusedFiles' }
  | { name: 'endTracking' }
  | { name: 'expireTracking' };

/** Returns the business's calendar date at the time of the mutation. */
export function getMutationDate({ createdAt, business }: MutationContext): string {
  return getLocalDate(createdAt, business.timezone);
}
