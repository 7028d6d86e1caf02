import { z } from 'zod';
import type { PushSender } from '../services/push-sender.ts';

const REQUEST_TIMEOUT_MS = 15_000;

const outcomeSchema = z.object({
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
const ticketsSchema = z.object({ data: z.array(outcomeSchema) });
const receiptsSchema = z.object({ data: z.record(z.string(), outcomeSchema) });

export function createExpoPushSender({ baseUrl, accessToken }: { baseUrl: string; accessToken?: string }): PushSender {
  async function postOperation(operation: string, body: unknown): Promise<unknown> {
    const response = await fetch(`${baseUrl}/--/api/v2/push/${operation}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok)
      throw new Error(`Expo push ${operation} returned HTTP ${response.status}: ${await response.text()}`);
    return response.json();
  }

  return {
    async send(tokens, message) {
      const messages = tokens.map((to) => ({
        ...message,
        to,
        sound: 'default',
        priority: 'high',
        channelId: 'default',
      }));
      const { data: tickets } = ticketsSchema.parse(await postOperation('send', messages));
      const tokensByTicketId: Record<string, string> = {};
      tokens.forEach((token, index) => {
        const ticketId = tickets[index]?.id;
        if (ticketId !== undefined) tokensByTicketId[ticketId] = token;
      });
      const deadTokens = tokens.filter((_, index) => isDeviceUnregistered(tickets[index]));
      // Throwing retries the task, which would repeat the message on any phone that has it.
      if (Object.keys(tokensByTicketId).length === 0 && deadTokens.length < tokens.length) {
        const errorNames = tickets.map(({ details }) => details?.error ?? 'unknown');
        throw new Error(`Expo push accepted none of ${tokens.length} messages: ${errorNames.join(', ')}`);
      }
      return { deadTokens, tokensByTicketId };
    },

    async listDeadTickets(ticketIds) {
      const { data: receipts } = receiptsSchema.parse(await postOperation('getReceipts', { ids: ticketIds }));
      return ticketIds.filter((ticketId) => isDeviceUnregistered(receipts[ticketId]));
    },
  };
}

function isDeviceUnregistered(outcome: z.infer<typeof outcomeSchema> | undefined): boolean {
  return outcome?.details?.error === 'DeviceNotRegistered';
}
