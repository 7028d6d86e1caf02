import type { DeliveryKey } from './delivery-reports.ts';

export interface Sms {
  /** An E.164 number. */
  to: string;
  /** Set on a message to a client, so that a later failure can be traced to it. */
  deliveryKey?: DeliveryKey;
  body: string;
}

export interface SmsSender {
  /** Throws `recipient_refused` if the number cannot receive messages, and another error on any other failure. */
  send(sms: Sms): Promise<void>;
}
