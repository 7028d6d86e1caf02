export interface Sms {
  /** An E.164 number. */
  to: string;
  body: string;
}

export interface SmsSender {
  /** Throws `recipient_refused` if the number cannot receive messages, and another error on any other failure. */
  send(sms: Sms): Promise<void>;
}
