import { DomainError, type ServerFeatures } from '@trade-service/domain';
import type { PaymentGateway } from './payment-gateway.ts';
import type { Services } from './services.ts';
import type { SmsSender } from './sms-sender.ts';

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
