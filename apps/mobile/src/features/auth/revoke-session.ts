import { emptyResponseSchema, getErrorCode } from '@trade-service/domain';
import type { Services } from '../../services/services.ts';
import { createApiClient } from '../../sync/api-client.ts';

// Signing out works offline. Until the server learns of it, the phone still gets the business's push notifications.

const TOKEN_KEY = 'tokenToRevoke';

type RevocationServices = Pick<Services, 'serverUrl' | 'fetch' | 'secureStorage'>;

export function queueRevocation({ secureStorage }: RevocationServices, token: string): Promise<void> {
  return secureStorage.set(TOKEN_KEY, token);
}

/** Ends the queued session on the server, if there is one. After a failure the token stays queued for the next call. */
export async function sendQueuedRevocation({ serverUrl, fetch, secureStorage }: RevocationServices): Promise<void> {
  const token = await secureStorage.get(TOKEN_KEY);
  if (token === null) return;
  try {
    await createApiClient({ serverUrl, fetch, token }).post('/api/auth/sign-out', {}, emptyResponseSchema);
  } catch (error) {
    const hasSessionEnded = ['unauthenticated', 'account_deleted'].includes(getErrorCode(error));
    if (!hasSessionEnded) return;
  }
  // A later sign-out can have replaced the token during the request.
  if ((await secureStorage.get(TOKEN_KEY)) === token) await secureStorage.delete(TOKEN_KEY);
}
