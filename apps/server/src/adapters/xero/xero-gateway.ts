import { z } from 'zod';
import { XeroError, type XeroGateway, type XeroTokens } from '../../services/xero-gateway.ts';
import { createAccountingClient } from './accounting-client.ts';
import { parseXeroResponse, sendXeroRequest, type XeroResponse } from './send-xero-request.ts';
import { createXeroLedger } from './xero-ledger.ts';

export interface XeroOptions {
  clientId: string;
  clientSecret: string;
  loginUrl: string;
  identityUrl: string;
  apiUrl: string;
}

const SCOPES = [
  'offline_access',
  'accounting.contacts',
  'accounting.invoices',
  'accounting.payments',
  'accounting.banktransactions',
  'accounting.attachments',
  'accounting.settings.read',
];

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string(), expires_in: z.number() });
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });
const connectionsSchema = z.array(
  z.object({ tenantId: z.string(), tenantType: z.string(), tenantName: z.string().nullish() }),
);

export function createXeroGateway({ clientId, clientSecret, loginUrl, identityUrl, apiUrl }: XeroOptions): XeroGateway {
  async function postIdentityForm(path: string, fields: Record<string, string>): Promise<XeroResponse> {
    const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
    const request = { method: 'POST', headers: { authorization }, body: new URLSearchParams(fields) };
    return sendXeroRequest(identityUrl + path, request).catch((error: unknown) => {
      // A 401 here refuses the server's client credentials, which the owner can't fix by reconnecting.
      if (!(error instanceof XeroError) || error.reason !== 'unauthorized') throw error;
      throw new XeroError('outage', 'Xero refused clientId and clientSecret', { cause: error });
    });
  }

  async function requestTokens(fields: Record<string, string>): Promise<XeroTokens> {
    const response = await postIdentityForm('/connect/token', fields);
    if (invalidGrantSchema.safeParse(response.body).success) {
      throw new XeroError('unauthorized', `grant_type ${fields.grant_type} returned invalid_grant`);
    }
    const tokens = parseXeroResponse(response, tokensSchema);
    return {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      expiresInSeconds: tokens.expires_in,
    };
  }

  return {
    getConsentUrl({ state, redirectUrl }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUrl,
        scope: SCOPES.join(' '),
        state,
      });
      return `${loginUrl}/identity/connect/authorize?${query.toString()}`;
    },

    exchangeCode: ({ code, redirectUrl }) =>
      requestTokens({ grant_type: 'authorization_code', code, redirect_uri: redirectUrl }),

    refreshTokens: (refreshToken) => requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async revokeToken(token) {
      parseXeroResponse(await postIdentityForm('/connect/revocation', { token }), z.unknown());
    },

    async listOrganisations(accessToken) {
      const request = { method: 'GET', headers: { authorization: `Bearer ${accessToken}` } };
      return parseXeroResponse(await sendXeroRequest(`${apiUrl}/connections`, request), connectionsSchema)
        .filter(({ tenantType }) => tenantType === 'ORGANISATION')
        .map(({ tenantId, tenantName }) => ({ id: tenantId, name: tenantName ?? 'Xero organisation' }));
    },

    openLedger: (organisationId, authorizer) =>
      createXeroLedger(createAccountingClient(`${apiUrl}/api.xro/2.0`, organisationId, authorizer)),
  };
}
