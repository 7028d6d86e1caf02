import type { DeliveryKey } from '../../../apps/server/src/services/delivery-reports.ts';
import type { PushMessage } from '../../../apps/server/src/services/push-sender.ts';

export interface InboxMessage {
  channel: 'email' | 'sms';
  to: string;
  deliveryKey?: DeliveryKey;
  from: string;
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

/** What the fake SMTP server, SMS sender and push sender have received, oldest first. */
export interface Inbox {
  messages: InboxMessage[];
  pushes: (PushMessage & { token: string })[];
  /** While true, email and SMS fail as in an outage. */
  isDown: boolean;
}
