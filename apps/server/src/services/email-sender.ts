export interface EmailAttachment {
  filename: string;
  content: Buffer;
  /** Set on an image that the HTML refers to as `cid:<cid>`. */
  cid?: string;
}

export interface Email {
  to: string;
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
