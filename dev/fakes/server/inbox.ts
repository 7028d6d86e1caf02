export interface InboxMessage {
  channel: 'email' | 'sms';
  to: string;
  from: string;
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

/** What the fake SMTP server and SMS sender have received, oldest first. */
export interface Inbox {
  messages: InboxMessage[];
  /** While true, both fail as in an outage. */
  isDown: boolean;
}
