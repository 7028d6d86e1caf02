import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { LocalOidcIssuer } from '../../fakes/server/local-oidc-issuer.ts';
import { RemoteOwner } from '../production/remote-owner.ts';
import { sendRequest } from '../test-owner.ts';
import { errorResponseSchema, pushResponseSchema, type MutationName } from '@trade-service/domain';

/** Sends input straight to a server process, past the checks of the phone, and returns `accepted` or the refusal. */
export class RawRequestOwner {
  readonly remote: RemoteOwner;
  private readonly serverUrl: string;

  private constructor(remote: RemoteOwner, serverUrl: string) {
    this.remote = remote;
    this.serverUrl = serverUrl;
  }

  static async create(issuer: LocalOidcIssuer, serverUrl: string): Promise<RawRequestOwner> {
    return new RawRequestOwner(await RemoteOwner.create(issuer, [serverUrl]), serverUrl);
  }

  async push(name: MutationName, input: unknown): Promise<string> {
    const response = await this.remote.post('/api/sync/push', { mutations: [buildPushedMutation(name, input)] });
    const [result] = pushResponseSchema.parse(await response.json()).results;
    if (!result) throw new Error(`${name} hit an unexpected error`);
    return result.rejection ? describeRefusal(result.rejection) : 'accepted';
  }

  async post(path: string, body: unknown): Promise<string> {
    return readOutcome(await this.remote.post(path, body));
  }

  async postJsonText(path: string, body: string): Promise<string> {
    return readOutcome(await fetch(this.serverUrl + path, { method: 'POST', headers: this.getHeaders(), body }));
  }

  async upload(body: Buffer): Promise<string> {
    const { token } = this.remote.session;
    return readOutcome(
      await sendRequest(`${this.serverUrl}/api/files/${randomUUID()}`, { method: 'PUT', token, body }),
    );
  }

  /** Sends only the headers of a request of `byteCount` bytes, so an answer shows that no body had to be read. */
  async sendHeadersOnly(route: string, contentType: string, byteCount: number): Promise<string> {
    const [method, path = ''] = route.split(' ');
    const headers = { ...this.getHeaders(), 'content-type': contentType, 'content-length': byteCount };
    const clientRequest = request(this.serverUrl + path, { method, headers });
    clientRequest.flushHeaders();
    const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
    const refusal = errorResponseSchema.parse(await json(response));
    clientRequest.destroy();
    return describeRefusal(refusal);
  }

  private getHeaders(): Record<string, string> {
    return { authorization: `Bearer ${this.remote.session.token}`, 'content-type': 'application/json' };
  }
}

export function buildPushedMutation(name: MutationName, input: unknown): object {
  return { id: randomUUID(), name, input, createdAt: new Date().toISOString() };
}

async function readOutcome(response: Response): Promise<string> {
  const body: unknown = await response.json();
  return response.ok ? 'accepted' : describeRefusal(errorResponseSchema.parse(body));
}

function describeRefusal({ code, message }: { code: string; message: string }): string {
  return `${code}: ${message}`;
}
