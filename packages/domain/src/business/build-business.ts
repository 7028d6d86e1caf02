import { addMinutes, MINUTES_PER_DAY } from '../time/local-time.ts';
import type { Business, BusinessSetup } from './business.ts';

export const TRIAL_DAY_COUNT = 7;
const TRIAL_MINUTES = TRIAL_DAY_COUNT * MINUTES_PER_DAY;

/** Returns a new business with default settings, whose trial starts at `createdAt`. */
export function buildBusiness(id: string, setup: BusinessSetup, createdAt: string): Business {
  return {
    ...setup,
    id,
    address: '',
    licence: '',
    bankAccount: null,
    payId: '',
    paymentTermsDays: 7,
    defaultTaxMode: 'exclusive',
    callOutTaxMode: 'exclusive',
    gstBasis: 'cash',
    nextInvoiceNo: 1,
    nextQuoteNo: 1,
    nextAdjustmentNoteNo: 1,
    hasAutomaticReminders: false,
    isGettingStartedHidden: false,
    cardPaymentStatus: 'disconnected',
    subscriptionState: 'trial',
    trialEndsAt: addMinutes(createdAt, TRIAL_MINUTES),
    subscriptionEndsAt: null,
    subscriptionRenewsAt: null,
    isSubscriptionPastDue: false,
  };
}
