import type { DeliveryKey } from './delivery-reports.ts';

export interface Sms {
  /** An E.164 number. */
  to: string;
  /** Set on a message to a client, so that a later failure can be traced to it. */
  deliveryKey?: DeliveryKey;
  body: string;
  /** How long the message may wait in the provider's queue before it fails. Defaults to the provider's 10 hours. */
  validityMinutes?: number;
}

export interface SmsSender {
  /** Throws `recipient_refused` if the number cannot receive messages, and another error on any other failure. */
  send(sms: Sms): Promise<void>;
}
