import { DomainError, type ServerFeatures } from '@trade-service/domain';
import type { PaymentGateway } from './payment-gateway.ts';
import type { Services } from './services.ts';
import type { SmsSender } from './sms-sender.ts';
import type { SubscriptionGateway } from './subscription-gateway.ts';
import type { XeroGateway } from './xero-gateway.ts';

export function getServerFeatures({ paymentGateway, smsSender, xeroGateway }: Services): ServerFeatures {
  return { cardPayments: paymentGateway !== null, sms: smsSender !== null, xero: xeroGateway !== null };
}

export function getPaymentGateway({ paymentGateway }: Services): PaymentGateway {
  if (!paymentGateway) throw new DomainError('stripe_unavailable', 'paymentGateway is not configured');
  return paymentGateway;
}

export function getSmsSender({ smsSender }: Services): SmsSender {
  if (!smsSender) throw new DomainError('sms_unavailable', 'smsSender is not configured');
  return smsSender;
}

export function getSubscriptionGateway({ subscriptionGateway }: Services): SubscriptionGateway {
  if (!subscriptionGateway) throw new DomainError('billing_unavailable', 'subscriptionGateway is not configured');
  return subscriptionGateway;
}

export function getXeroGateway({ xeroGateway }: Services): XeroGateway {
  if (!xeroGateway) throw new DomainError('xero_unavailable', 'xeroGateway is not configured');
  return xeroGateway;
}
