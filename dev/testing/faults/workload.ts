import { randomUUID } from 'node:crypto';
import { retry } from 'es-toolkit';
import { createSqliteReader } from '../../../apps/mobile/src/database/sqlite-store.ts';
import { saveFile, uploadFileIfQueued } from '../../../apps/mobile/src/sync/files.ts';
import { buildImage } from '../build-image.ts';
import { EMAIL_DESTINATION } from '../test-owner.ts';
import type { FaultySystem } from './faulty-system.ts';
import { hashContent, sendResponseSchema, type Invoice } from '@trade-service/domain';
import { buildClientInput, buildContent } from '@trade-service/domain/testing';

export const INVOICE_TOTAL_CENTS = 11_000;

// Retries for 60 s, which is longer than a restart of the server takes.
const RETRY_OPTIONS = { retries: 600, delay: 100 };

type Activity = 'edit' | 'upload' | 'send' | 'cashPayment' | 'cardPayment';

/** What an owner, a client and Stripe do, and the writes that were acknowledged to them. Each repeats a failed step. */
export class Workload {
  readonly notesByClientId = new Map<string, string>();
  readonly widthsByFileId = new Map<string, number>();
  readonly numbersByInvoiceId = new Map<string, string>();
  readonly sentDeliveryIds: string[] = [];
  readonly paidInvoiceIds: string[] = [];
  /** How many steps of each activity failed at least once. */
  readonly interruptionCounts = { edit: 0, upload: 0, send: 0, cashPayment: 0, cardPayment: 0 };
  private readonly system: FaultySystem;
  private readonly unpaidInvoices: Invoice[] = [];

  constructor(system: FaultySystem) {
    this.system = system;
  }

  /** Runs every activity once, concurrently. */
  async runRound(): Promise<void> {
    await Promise.all([
      this.editClient(),
      this.uploadPhoto(),
      this.sendInvoice(),
      this.recordCashPayment(),
      this.payByCard(),
    ]);
  }

  private async editClient(): Promise<void> {
    const clientId = await this.createClient('edit');
    for (const notes of ['Has a dog', 'Has two dogs']) {
      await this.runStep('edit', () =>
        this.system.phone.account.mutate('updateClient', { clientId, changes: { notes } }),
      );
      this.notesByClientId.set(clientId, notes);
      await this.flushOutbox('edit');
    }
  }

  private async uploadPhoto(): Promise<void> {
    const { phone } = this.system;
    const width = 400 + this.widthsByFileId.size;
    const content = new Uint8Array(await buildImage(width, 300).jpeg().toBuffer());
    const fileId = await this.runStep('upload', () => saveFile(phone.account, content));
    this.widthsByFileId.set(fileId, width);
    await this.runStep('upload', () => uploadFileIfQueued(phone.account, fileId));
  }

  private async sendInvoice(): Promise<void> {
    const draft = await this.createDraftInvoice('send');
    await this.flushOutbox('send');
    const request = { deliveryId: randomUUID(), destination: EMAIL_DESTINATION, contentHash: hashContent(draft, true) };
    const { number, status } = await this.runStep('send', () =>
      this.system.phone.account.api.post(`/api/invoices/${draft.id}/send`, request, sendResponseSchema),
    );
    this.numbersByInvoiceId.set(draft.id, number);
    if (status === 'sent') this.sentDeliveryIds.push(request.deliveryId);
    await this.flushOutbox('send');
    this.unpaidInvoices.push(await this.readInvoice('send', draft.id));
  }

  /** A payment on a draft issues it, so this takes its number from the same sequence as a send. */
  private async recordCashPayment(): Promise<void> {
    const invoiceId = await this.runStep('cashPayment', async () => {
      const draft = await this.createDraftInvoice('cashPayment');
      await this.system.phone.account.mutate('recordPayment', {
        paymentId: randomUUID(),
        invoiceId: draft.id,
        method: 'cash',
        amountCents: INVOICE_TOTAL_CENTS,
        receivedAt: new Date().toISOString(),
        contentHash: hashContent(draft, true),
      });
      return draft.id;
    });
    this.paidInvoiceIds.push(invoiceId);
    await this.flushOutbox('cashPayment');
  }

  /** Pays the invoice of the previous round. */
  private async payByCard(): Promise<void> {
    const { proxy, owner, stripe } = this.system;
    const invoice = this.unpaidInvoices.shift();
    if (!invoice) return;

    const session = await this.runStep('cardPayment', async () => {
      // An interrupted send can leave the invoice without its link.
      if (invoice.paymentLinkUrl === null) await (await owner.post(`/api/invoices/${invoice.id}/payment-link`)).text();
      const response = await fetch(`${proxy.url}/i/${invoice.publicToken}/pay`, { method: 'POST', redirect: 'manual' });
      return stripe.getSession(response.headers.get('location') ?? '');
    });
    const event = stripe.paySession(session);
    await this.runStep('cardPayment', async () => {
      const status = await stripe.deliverEvent(event);
      if (status !== 204) throw new Error(`The webhook returned status ${status}; expected 204`);
    });
    this.paidInvoiceIds.push(invoice.id);
  }

  private createClient(activity: Activity): Promise<string> {
    return this.runStep(activity, async () => {
      const input = buildClientInput();
      await this.system.phone.account.mutate('createClient', input);
      return input.clientId;
    });
  }

  private async createDraftInvoice(activity: Activity): Promise<Invoice> {
    const content = buildContent(await this.createClient(activity));
    const invoiceId = await this.runStep(activity, async () => {
      const input = { ...content, invoiceId: randomUUID(), jobId: null, dueDate: null };
      await this.system.phone.account.mutate('createInvoice', input);
      return input.invoiceId;
    });
    return this.readInvoice(activity, invoiceId);
  }

  private readInvoice(activity: Activity, invoiceId: string): Promise<Invoice> {
    const { phone } = this.system;
    return this.runStep(activity, () => createSqliteReader(phone.account.database.reader).get('invoices', invoiceId));
  }

  private flushOutbox(activity: Activity): Promise<void> {
    return this.runStep(activity, () => this.system.phone.account.sync.flush());
  }

  private async runStep<Result>(activity: Activity, step: () => Promise<Result>): Promise<Result> {
    try {
      return await step();
    } catch {
      this.interruptionCounts[activity] += 1;
      return retry(step, RETRY_OPTIONS);
    }
  }
}
