import { randomUUID } from 'node:crypto';
import type { DemoClientIds } from './demo-clients.ts';
import { buildMaterial, buildService, type DemoWork, type DemoWriter } from './demo-writer.ts';
import { answerQuote, getQuoteJobId, type LineItem } from '@trade-service/domain';

/** Six months of invoices: mostly paid, two overdue, one part paid and one just sent. */
export async function seedInvoices(demo: DemoWriter, clients: DemoClientIds): Promise<void> {
  async function billJob(
    day: number,
    clientId: string,
    title: string,
    labourDollars: number,
    material?: LineItem,
  ): Promise<string> {
    const labour = buildService(title, 1, labourDollars);
    const work = { clientId, title, items: material ? [labour, material] : [labour] };
    const jobId = await demo.addJob(work);
    await demo.scheduleJob(jobId, { day, time: day % 2 === 0 ? '08:00' : '13:00', minutes: 120, isDone: true });
    const invoiceId = await demo.addInvoice(day, work, jobId);
    await demo.send(day, 'invoices', invoiceId);
    return invoiceId;
  }

  await seedStagedJob(demo, clients.strata);
  const paidJobs: [day: number, clientId: string, title: string, labourDollars: number, material?: LineItem][] = [
    [-120, clients.cafe, 'Grease trap replacement', 1300, buildMaterial('1,000 L grease trap', 2600, 2150)],
    [-90, clients.priya, 'Laundry rough-in', 2200, buildMaterial('Copper pipe and fittings', 900, 690)],
    [-60, clients.dev, 'Stormwater line', 2800, buildMaterial('PVC pipe and pits', 1800, 1420)],
    [-32, clients.sam, 'Kitchen replumb', 5400],
    [-24, clients.ana, 'Shower mixer', 120, buildMaterial('Mixer cartridge', 60, 32)],
    [-22, clients.tom, 'Toilet cistern', 160, buildMaterial('Dual-flush cistern', 190, 135)],
  ];
  for (const [day, ...job] of paidJobs) await demo.pay(day + 2, await billJob(day, ...job), { method: 'transfer' });

  await billJob(-19, clients.mia, 'Burst pipe repair', 400);
  await billJob(-16, clients.cafe, 'Dishwasher connection', 900);
  await demo.pay(-2, await billJob(-4, clients.strata, 'Pump replacement', 3600), {
    method: 'transfer',
    amountCents: 132_000,
  });
  await billJob(-1, clients.dev, 'Outdoor tap', 240);
}

/** A job billed as a deposit and a final invoice, which an adjustment note then reduced. */
async function seedStagedJob(demo: DemoWriter, clientId: string): Promise<void> {
  const work = { clientId, title: 'Annual valve service', items: [buildService('Annual valve service', 1, 2400)] };
  const jobId = await demo.addJob(work);
  const deposit = { invoiceId: randomUUID(), jobId, stage: 'deposit', amountCents: 26_400 } as const;
  await demo.mutate(demo.getInstant(-155, '16:30'), 'createStageInvoice', deposit);
  await demo.send(-155, 'invoices', deposit.invoiceId);
  await demo.pay(-154, deposit.invoiceId, { method: 'transfer' });

  await demo.scheduleJob(jobId, { day: -150, time: '08:00', minutes: 120, isDone: true });
  const invoiceId = await demo.addInvoice(-150, work, jobId);
  await demo.send(-150, 'invoices', invoiceId);
  await demo.mutate(demo.getInstant(-149, '10:00'), 'createAdjustmentNote', {
    adjustmentNoteId: randomUUID(),
    invoiceId,
    reason: 'No access to unit 4',
    amountCents: 17_600,
    gstCode: null,
  });
  await demo.pay(-148, invoiceId, { method: 'transfer', amountCents: 220_000 });
}

/** A quote in each state, and a week of visits around today. */
export async function seedWeek(demo: DemoWriter, clients: DemoClientIds): Promise<void> {
  async function sendQuote(day: number, work: DemoWork, answer?: 'accept' | 'decline'): Promise<string> {
    const quoteId = await demo.addQuote(day, work);
    await demo.send(day, 'quotes', quoteId);
    if (answer)
      await demo.write(demo.getInstant(day + 1, '08:12'), (context) =>
        answerQuote(context, { quoteId, revision: 1, answer }),
      );
    return quoteId;
  }
  const callOut = buildService('Call-out and first hour', 1, 160);

  await sendQuote(-45, {
    clientId: clients.cafe,
    title: 'Water filter',
    items: [buildService('Supply and fit water filter', 1, 680)],
  });
  await sendQuote(
    -12,
    { clientId: clients.tom, title: 'Reline sewer', items: [buildService('Pipe relining, per metre', 9, 520)] },
    'decline',
  );
  const hotWaterQuoteId = await sendQuote(
    -6,
    {
      clientId: clients.priya,
      title: 'Hot water replacement',
      items: [
        buildService('Labour', 3, 120),
        buildMaterial('250 L electric hot water unit', 1180, 820),
        buildMaterial('Tempering valve', 95, 58),
      ],
      notes: 'Includes taking the old unit away.',
    },
    'accept',
  );
  await sendQuote(
    -3,
    {
      clientId: clients.lena,
      title: 'Gas bayonet for the deck',
      items: [buildService('Labour', 2, 120), buildMaterial('Bayonet and copper', 140, 85)],
    },
    'accept',
  );
  await sendQuote(-2, {
    clientId: clients.dev,
    title: 'Two toilets and a laundry tub',
    items: [
      buildService('Labour', 5, 120),
      { ...buildMaterial('Back-to-wall toilet suite', 420, 290), qty: 2 },
      buildMaterial('45 L laundry tub', 310, 205),
    ],
    notes: 'We can usually start within a week of your go-ahead.',
  });
  await demo.addQuote(-1, {
    clientId: clients.sam,
    title: 'Ensuite rough-in',
    items: [buildService('Labour', 14, 120), buildMaterial('Pipe and fittings', 640, 410)],
  });

  await demo.scheduleJob(getQuoteJobId(hotWaterQuoteId), { day: 0, time: '10:00', minutes: 180 });
  await demo.answerBooking(getQuoteJobId(hotWaterQuoteId));
  const visits = [
    { clientId: clients.tom, title: 'Blocked drain', day: 0, time: '07:30', minutes: 90, isDone: true },
    { clientId: clients.strata, title: 'Backflow test', day: 0, time: '13:45', minutes: 60 },
    { clientId: clients.ana, title: 'Leaking tap', day: 0, time: '15:30', minutes: 45 },
    { clientId: clients.cafe, title: 'Slow floor waste', day: 1, time: '11:00', minutes: 60 },
    { clientId: clients.sam, title: 'Measure up ensuite', day: 1, time: '14:00', minutes: 45 },

    { clientId: clients.strata, title: 'Roof gutter leak', day: 3, time: '08:00', minutes: 240 },
  ];
  for (const { clientId, title, ...schedule } of visits) {
    await demo.scheduleJob(await demo.addJob({ clientId, title, items: [callOut] }), schedule);
  }

  const mixerJobId = await demo.addJob({ clientId: clients.mia, title: 'Replace mixer', items: [callOut] });
  await demo.scheduleJob(mixerJobId, { day: 2, time: '14:00', minutes: 90 });
  await demo.answerBooking(mixerJobId, demo.getInstant(2, '09:00'));

  await demo.addWeeklyJob(
    { clientId: clients.cafe, title: 'Grease trap service', items: [buildService('Pump out and clean', 1, 140)] },
    { day: -13, time: '08:00' },
  );
  await demo.addWeeklyJob(
    { clientId: clients.strata, title: 'Pump room check', items: [buildService('Inspection', 1, 90)] },
    { day: -11, time: '14:00' },
  );
}
