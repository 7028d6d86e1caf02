import { findDocumentDestination, formatPhone, type Client } from '@trade-service/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useBusiness } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { getBankDetailsAction } from '../business/bank-details-action.ts';
import type { InvoicePrefill } from '../invoices/invoice-queries.ts';
import { openSubscription } from '../subscription/open-subscription.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import type { BillingActions } from './use-billing-actions.ts';

export interface BillingOption extends Omit<Action, 'onPress'> {
  onPress: (prefill: InvoicePrefill) => void;
}

/** An entry is false when it does not apply. */
interface BillingOptions {
  subscribe: Action | false;
  addBankDetails: Action | false;
  /** The email address or mobile number that `send` uses, as it is shown. */
  recipient: string | false;
  send: BillingOption | false;
  cash: BillingOption;
  otherPayment: BillingOption;
}

/** Returns the ways to bill `client` for a completed visit. */
export function useBillingOptions(
  client: Client,
  billingActions: BillingActions,
  onAddBankDetails: () => void,
): BillingOptions {
  const business = useBusiness();
  const isLapsed = useCreationBlock() === 'subscription_lapsed';
  const destination = findDocumentDestination(client, useServerFeatures());
  const canSend = destination !== null && !isLapsed;
  const isEmail = destination?.channel === 'email';
  const recipient = canSend && (isEmail ? destination.recipient : formatPhone(destination.recipient));

  return {
    subscribe: isLapsed && { label: 'Subscribe to send invoices', icon: Lock, onPress: openSubscription },
    addBankDetails: canSend && getBankDetailsAction(business, onAddBankDetails),
    recipient,
    send: canSend && {
      label: 'Send invoice',
      subtitle: `${isEmail ? 'Email' : 'Text'} ${recipient}`,
      icon: Send,
      onPress: (prefill) => billingActions.sendInvoice(prefill, destination),
    },
    cash: { label: 'Paid in cash', subtitle: 'The full amount', icon: Banknote, onPress: billingActions.recordCash },
    otherPayment: {
      label: 'Paid another way',
      subtitle: 'Transfer, card or part of it',
      icon: CreditCard,
      onPress: billingActions.openPayment,
    },
  };
}
