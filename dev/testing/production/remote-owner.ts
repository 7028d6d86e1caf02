import { randomUUID } from 'node:crypto';
import { systemClock } from '../../../apps/server/src/adapters/system-clock.ts';
import type { LocalOidcIssuer } from '../../fakes/server/local-oidc-issuer.ts';
import { EMAIL_DESTINATION, requestNonce, requestSession, sendRequest } from '../test-owner.ts';
import { TestPhone } from '../test-phone.ts';
import { hashContent, type Destination, type Invoice, type Session } from '@trade-service/domain';
import { buildClientInput, buildContent, businessSetup } from '@trade-service/domain/testing';

/** An owner with a phone, who reaches production processes over HTTP only. Requests go round-robin to `serverUrls`. */
export class RemoteOwner {
  session!: Session;
  phone!: TestPhone;
  private readonly serverUrls: string[];
  private requestCount = 0;

  private constructor(serverUrls: string[]) {
    this.serverUrls = serverUrls;
  }

  static async create(issuer: LocalOidcIssuer, serverUrls: string[]): Promise<RemoteOwner> {
    const owner = new RemoteOwner(serverUrls);
    const nonce = await requestNonce(owner.getNextServerUrl());
    const idToken = await issuer.createIdToken(randomUUID(), nonce);
    owner.session = await requestSession(owner.getNextServerUrl(), { provider: 'google', idToken, nonce });
    await owner.post('/api/business', businessSetup);
    owner.phone = await owner.createPhone();
    return owner;
  }

  createPhone(): Promise<TestPhone> {
    return TestPhone.connect(this.session, {
      serverUrl: '',
      fetch: (path, options) => fetch(this.getNextServerUrl() + path, options),
      clock: systemClock,
    });
  }

  post(path: string, body?: unknown): Promise<Response> {
    return sendRequest(this.getNextServerUrl() + path, { token: this.session.token, body });
  }

  /** Returns the id of a new client, which is not yet synced. */
  async createClient(): Promise<string> {
    const input = buildClientInput();
    await this.phone.mutate('createClient', input);
    return input.clientId;
  }

  async createDraftInvoice(): Promise<Invoice> {
    const invoiceId = randomUUID();
    const content = buildContent(await this.createClient());
    await this.phone.mutate('createInvoice', { ...content, invoiceId, jobId: null, dueDate: null });
    await this.phone.sync();
    return this.phone.store.get('invoices', invoiceId);
  }

  sendInvoice(invoice: Invoice, destination: Destination = EMAIL_DESTINATION): Promise<Response> {
    const body = { deliveryId: randomUUID(), destination, contentHash: hashContent(invoice, true) };
    return this.post(`/api/invoices/${invoice.id}/send`, body);
  }

  /** Syncs, and returns the number that the server gave `invoice`. */
  async getInvoiceNumber({ id }: Invoice): Promise<string | null> {
    await this.phone.sync();
    return (await this.phone.store.get('invoices', id)).number;
  }

  private getNextServerUrl(): string {
    return String(this.serverUrls[this.requestCount++ % this.serverUrls.length]);
  }
}
