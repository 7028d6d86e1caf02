import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createPostgresReader, getRowColumns } from '../../apps/server/src/database/postgres-store.ts';
import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import { buildFakeIdToken } from '../fakes/fake-id-token.ts';
import type { TemporaryServer } from '../server/temporary-server.ts';
import {
  hashContent,
  nonceResponseSchema,
  pushResponseSchema,
  sessionSchema,
  tableNames,
  type Destination,
  type DocumentContent,
  type DocumentTable,
  type MutationContext,
  type MutationInput,
  type MutationName,
  type MutationResult,
  type PushedMutation,
  type Session,
  type StoreReader,
} from '@trade-service/domain';
import { businessSetup } from '@trade-service/domain/testing';

export const EMAIL_DESTINATION: Destination = { channel: 'email', recipient: 'priya@example.com' };
export const SMS_DESTINATION: Destination = { channel: 'sms', recipient: '+61491570156' };

/** Sends `body` as JSON, or as bytes if it is a buffer. */
export function sendRequest(
  url: string,
  { method = 'POST', token, body }: { method?: string; token?: string; body?: unknown },
): Promise<Response> {
  const headers = new Headers(token === undefined ? {} : { authorization: `Bearer ${token}` });
  if (body !== undefined)
    headers.set('content-type', body instanceof Buffer ? 'application/octet-stream' : 'application/json');
  return fetch(url, { method, headers, body: body instanceof Buffer ? new Uint8Array(body) : JSON.stringify(body) });
}

export async function requestNonce(serverUrl: string): Promise<string> {
  return nonceResponseSchema.parse(await (await sendRequest(`${serverUrl}/api/auth/nonce`, {})).json()).nonce;
}

export async function requestSession(serverUrl: string, body: object): Promise<Session> {
  return sessionSchema.parse(await (await sendRequest(`${serverUrl}/api/auth/sign-in`, { body })).json());
}

export async function signIn(serverUrl: string, accountName: string): Promise<Session> {
  const nonce = await requestNonce(serverUrl);
  return requestSession(serverUrl, { provider: 'google', idToken: buildFakeIdToken(accountName, nonce), nonce });
}

/** A signed-in owner who calls the server over HTTP, with direct access to their rows for setup and assertions. */
export class TestOwner {
  readonly server: TemporaryServer;
  readonly session: Session;
  readonly businessId: string;
  readonly store: StoreReader;

  private constructor(server: TemporaryServer, session: Session, businessId: string) {
    this.server = server;
    this.session = session;
    this.businessId = businessId;
    this.store = createPostgresReader(server.dependencies.database, businessId);
  }

  /** The business is subscribed, so a test can move the clock past the trial. */
  static async create(server: TemporaryServer): Promise<TestOwner> {
    const owner = await TestOwner.createOnTrial(server);
    await server.dependencies.database
      .updateTable('businesses')
      .set({ subscriptionState: 'active' })
      .where('id', '=', owner.businessId)
      .execute();
    return owner;
  }

  static async createOnTrial(server: TemporaryServer): Promise<TestOwner> {
    return TestOwner.setUpBusiness(server, await signIn(server.url, randomUUID()));
  }

  /** Does nothing to a business that the session's user already has, apart from saving the setup's fields. */
  static async setUpBusiness(server: TemporaryServer, session: Session): Promise<TestOwner> {
    await sendRequest(`${server.url}/api/business`, { token: session.token, body: businessSetup });
    return TestOwner.find(server, session);
  }

  /** Returns the owner of the business that the session's user already has. */
  static async find(server: TemporaryServer, session: Session): Promise<TestOwner> {
    const { id } = await server.dependencies.database
      .selectFrom('businesses')
      .select('id')
      .where('ownerUid', '=', session.userId)
      .executeTakeFirstOrThrow();
    return new TestOwner(server, session, id);
  }

  request(method: string, path: string, body?: unknown): Promise<Response> {
    return sendRequest(this.server.url + path, { method, token: this.session.token, body });
  }

  /** Runs a domain function, such as `insertDraftInvoice`, on the server. */
  write<Result>(write: (context: MutationContext) => Promise<Result>): Promise<Result> {
    return writeBusiness(this.server.dependencies, this.businessId, (context) => write(context));
  }

  buildMutation<Name extends MutationName>(name: Name, input: MutationInput<Name>): PushedMutation {
    return { id: randomUUID(), name, input, createdAt: this.server.dependencies.clock.now() };
  }

  async push(...mutations: PushedMutation[]): Promise<MutationResult[]> {
    return pushResponseSchema.parse(await (await this.request('POST', '/api/sync/push', { mutations })).json()).results;
  }

  send(
    table: DocumentTable,
    document: DocumentContent & { id: string },
    {
      destination = EMAIL_DESTINATION,
      deliveryId = randomUUID(),
    }: { destination?: Destination; deliveryId?: string } = {},
  ): Promise<Response> {
    return this.request('POST', `/api/${table}/${document.id}/send`, {
      deliveryId,
      destination,
      contentHash: hashContent(document, true),
    });
  }

  /** Returns every synced row of the business, by table and in id order. */
  async getAllRows(): Promise<Record<string, { id: string }[]>> {
    const rowsByTable: Record<string, { id: string }[]> = {};
    for (const table of tableNames) {
      const query = sql<{
        id: string;
      }>`select ${getRowColumns(table)} from ${sql.table(table)} where business_id = ${this.businessId} order by id`;
      rowsByTable[table] = (await query.execute(this.server.dependencies.database)).rows;
    }
    return rowsByTable;
  }
}
