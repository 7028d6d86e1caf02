import type { DeliveryKey } from './delivery-reports.ts';

export interface EmailAttachment {
  filename: string;
  content: Buffer;
  /** Set on an image that the HTML refers to as `cid:<cid>`. */
  cid?: string;
}

export interface Email {
  to: string;
  /** Set on a message to a client, so that a later failure can be traced to it. */
  deliveryKey?: DeliveryKey;
  fromName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments: EmailAttachment[];
}

export interface EmailSender {
  /** Throws `recipient_refused` if the address does not exist, and another error on any other failure. */
  send(email: Email): Promise<void>;
}
