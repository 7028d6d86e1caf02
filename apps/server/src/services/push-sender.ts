import type { PushData } from '@trade-service/domain';

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushSender {
  /** Returns the tokens that no longer exist, and a ticket for each message that the service took. */
  send(
    tokens: string[],
    message: PushMessage,
  ): Promise<{ deadTokens: string[]; tokensByTicketId: Record<string, string> }>;
  /** Returns the tickets whose phone turned out to have removed the app. */
  listDeadTickets(ticketIds: string[]): Promise<string[]>;
}
