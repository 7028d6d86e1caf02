import type { AppleTokenClient } from './apple-token-client.ts';
import type { DeliveryReportReader } from './delivery-reports.ts';
import type { DnsResolver } from './dns-resolver.ts';
import type { EmailSender } from './email-sender.ts';
import type { FileStorage } from './file-storage.ts';
import type { IdentityVerifier } from './identity-verifier.ts';
import type { PaymentGateway } from './payment-gateway.ts';
import type { PushSender } from './push-sender.ts';
import type { RoutePlanner } from './route-planner.ts';
import type { SmsSender } from './sms-sender.ts';
import type { SubscriptionGateway } from './subscription-gateway.ts';
import type { XeroGateway } from './xero-gateway.ts';

export interface Clock {
  /** Returns the current instant as ISO 8601 in UTC. */
  now(): string;
}

/** The outside services that an entry point injects. That of an unconfigured provider is null. */
export interface Services {
  clock: Clock;
  emailSender: EmailSender;
  smsSender: SmsSender | null;
  pushSender: PushSender;
  routePlanner: RoutePlanner | null;
  paymentGateway: PaymentGateway | null;
  subscriptionGateway: SubscriptionGateway | null;
  appleTokenClient: AppleTokenClient | null;
  xeroGateway: XeroGateway | null;
  deliveryReportReader: DeliveryReportReader;
  identityVerifier: IdentityVerifier;
  fileStorage: FileStorage;
  dnsResolver: DnsResolver;
}
