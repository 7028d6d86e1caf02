import { randomUUID } from 'node:crypto';
import { createPostgresReader } from '../../apps/server/src/database/postgres-store.ts';
import type { Dependencies } from '../../apps/server/src/dependencies.ts';
import { invoiceKind } from '../../apps/server/src/features/invoices/invoice-kind.ts';
import { quoteKind } from '../../apps/server/src/features/quotes/quote-kind.ts';
import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import {
  acceptBooking,
  addDays,
  addMinutes,
  buildOneOffSchedule,
  requestReschedule,
  type Schedule,
  getFirstLocationId,
  getLocalDate,
  getOneOffVisitId,
  hashContent,
  runMutation,
  toInstant,
  type DocumentContent,
  type DocumentTable,
  type LineItem,
  type MutationContext,
  type MutationInput,
  type MutationName,
  type Payment,
} from '@trade-service/domain';

export const DEMO_TIMEZONE = 'Australia/Sydney';

export interface DemoClient {
  name: string;
  phone: string | null;
  email: string | null;
  address: string;
  accessNotes?: string;
  notes?: string;
}

export interface DemoWork {
  clientId: string;
  title: string;
  items: LineItem[];
  notes?: string;
}

/** Writes demo records through the real mutations, as if on past days. A `day` counts from today. */
export class DemoWriter {
  private readonly dependencies: Dependencies;
  private readonly businessId: string;
  private readonly today: string;

  constructor(dependencies: Dependencies, businessId: string) {
    this.dependencies = dependencies;
    this.businessId = businessId;
    this.today = getLocalDate(dependencies.clock.now(), DEMO_TIMEZONE);
  }

  getInstant(day: number, time: string): string {
    return toInstant(addDays(this.today, day), time, DEMO_TIMEZONE);
  }

  mutate<Name extends MutationName>(createdAt: string, name: Name, input: MutationInput<Name>): Promise<void> {
    return this.write(createdAt, (context) => runMutation(context, name, input));
  }

  async addClient({ address, accessNotes = '', notes = '', ...fields }: DemoClient): Promise<string> {
    const clientId = randomUUID();
    await this.mutate(this.getInstant(-180, '09:00'), 'createClient', {
      ...fields,
      clientId,
      notes,
      location: { label: '', address, accessNotes },
    });
    return clientId;
  }

  async addQuote(day: number, work: DemoWork): Promise<string> {
    const quoteId = randomUUID();
    await this.mutate(this.getInstant(day, '16:00'), 'createQuote', {
      ...buildContent(work),
      quoteId,
      expiresOn: addDays(this.today, day + 30),
    });
    return quoteId;
  }

  async addJob(work: DemoWork): Promise<string> {
    const jobId = randomUUID();
    await this.mutate(this.getInstant(-3, '12:00'), 'createJob', { ...buildContent(work), jobId, schedule: null });
    return jobId;
  }

  async scheduleJob(
    jobId: string,
    { day, time, minutes, isDone = false }: { day: number; time: string; minutes: number; isDone?: boolean },
  ): Promise<void> {
    const startAt = this.getInstant(day, time);
    const endAt = addMinutes(startAt, minutes);
    await this.mutate(this.getInstant(-3, '12:00'), 'scheduleJob', {
      jobId,
      schedule: buildOneOffSchedule({ startAt, endAt }),
    });
    if (!isDone) return;
    await this.completePastVisits(jobId, day);
  }

  /** Adds a weekly job, billed monthly, whose visits before today are done. */
  async addWeeklyJob(work: DemoWork, { day, time }: { day: number; time: string }): Promise<void> {
    const jobId = randomUUID();
    const startAt = this.getInstant(day, time);
    const schedule: Schedule = {
      scheduleType: 'recurring',
      rrule: 'FREQ=WEEKLY',
      dates: [],
      startAt,
      endAt: addMinutes(startAt, 60),
    };
    await this.mutate(this.getInstant(-1, '12:00'), 'createJob', {
      ...buildContent(work),
      jobId,
      billing: 'monthly',
      schedule,
    });
    await this.completePastVisits(jobId, -1);
  }

  /** Answers the booking of a one-off job as its client: accepts it, or asks for `requestedTime`. */
  answerBooking(jobId: string, requestedTime?: string): Promise<void> {
    return this.write(this.getInstant(-1, requestedTime ? '19:20' : '12:30'), async (context) => {
      const { id: visitId, startAt, endAt } = await context.store.get('visits', getOneOffVisitId(jobId));
      if (requestedTime) await requestReschedule(context, { visitId, startAt, endAt, requestedTime });
      else await acceptBooking(context, { visitId, startAt, endAt });
    });
  }

  private async completePastVisits(jobId: string, lastDay: number): Promise<void> {
    const visits = await createPostgresReader(this.dependencies.database, this.businessId).list(
      'visits',
      'jobId',
      jobId,
    );
    for (const visit of visits.filter(({ startAt }) => startAt < this.getInstant(lastDay + 1, '00:00'))) {
      await this.mutate(addMinutes(visit.startAt, 4), 'startVisit', { visit });
      await this.mutate(addMinutes(visit.endAt, -10), 'completeVisit', { visit });
    }
  }

  async addInvoice(day: number, work: DemoWork, jobId: string | null): Promise<string> {
    const invoiceId = randomUUID();
    await this.mutate(this.getInstant(day, '16:30'), 'createInvoice', {
      ...buildContent(work),
      invoiceId,
      jobId,
      dueDate: null,
    });
    return invoiceId;
  }

  /** Issues a document and records an email to its client, without sending one. */
  send(day: number, table: DocumentTable, documentId: string): Promise<void> {
    const createdAt = this.getInstant(day, '16:45');
    return this.write(createdAt, async (context) => {
      const document = await context.store.get(table, documentId);
      const { email } = await context.store.get('clients', document.clientId);
      await (table === 'quotes' ? quoteKind : invoiceKind).issue(context, documentId, hashContent(document, true));
      await context.store.insert('deliveries', {
        id: randomUUID(),
        documentTable: table,
        documentId,
        purpose: 'document',
        channel: email ? 'email' : 'share',
        recipient: email ?? '',
        status: 'sent',
        failureCode: null,
        createdAt,
      });
    });
  }

  /** Pays `amountCents`, or by default the whole invoice. */
  pay(
    day: number,
    invoiceId: string,
    { method, amountCents }: { method: Payment['method']; amountCents?: number },
  ): Promise<void> {
    const receivedAt = this.getInstant(day, '17:00');
    return this.write(receivedAt, async (context) => {
      const { totalCents } = await context.store.get('invoices', invoiceId);
      const payment = {
        paymentId: randomUUID(),
        invoiceId,
        amountCents: amountCents ?? totalCents,
        method,
        receivedAt,
        contentHash: '',
      };
      await runMutation(context, 'recordPayment', payment);
    });
  }

  write(createdAt: string, write: (context: MutationContext) => Promise<void>): Promise<void> {
    return writeBusiness(this.dependencies, this.businessId, (context) => write({ ...context, createdAt }));
  }
}

export function buildService(description: string, qty: number, priceDollars: number): LineItem {
  return { id: randomUUID(), description, kind: 'service', qty, unitPriceCents: priceDollars * 100, gstCode: 'GST' };
}

export function buildMaterial(description: string, priceDollars: number, costDollars: number): LineItem {
  return { ...buildService(description, 1, priceDollars), kind: 'material', unitCostCents: costDollars * 100 };
}

function buildContent({ clientId, title, items, notes = '' }: DemoWork): DocumentContent {
  return { clientId, locationId: getFirstLocationId(clientId), title, items, taxMode: 'exclusive', notes };
}
