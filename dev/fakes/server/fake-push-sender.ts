import type { PushSender } from '../../../apps/server/src/services/push-sender.ts';
import type { Inbox } from './inbox.ts';

/** Records pushes. A token that contains "dead" is reported as belonging to a removed app. */
export function createFakePushSender(inbox: Inbox): PushSender {
  return {
    send(tokens, message) {
      const deadTokens = tokens.filter((token) => token.includes('dead'));
      inbox.pushes.push(
        ...tokens.filter((token) => !deadTokens.includes(token)).map((token) => ({ ...message, token })),
      );
      return Promise.resolve({ deadTokens, tokensByTicketId: {} });
    },
    listDeadTickets: () => Promise.resolve([]),
  };
}
