import { randomUUID } from 'node:crypto';
import { buildService, DemoWriter } from '../../dev/demo/demo-writer.ts';
import type { RecordIds } from '../../dev/testing/app-routes.ts';
import { signIn, TestOwner } from '../../dev/testing/test-owner.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { calculateIncludedGst, getLocalDate, limits, type LineItem, type TableName } from '@trade-service/domain';

const LONG_NAME = 'Wolfeschlegelsteinhausen-Papadopoulos Strata and Facilities Management Pty Ltd';
const LONG_TITLE = 'Replace the hydronic heating, hot water and stormwater systems in all three towers';
const LONG_ADDRESS = 'Suite 1204, Level 12, 1234-1256 Old Northern Beaches Promenade, Woolloomooloo NSW 2011';
const LONG_EMAIL = 'accounts.payable.department@wolfeschlegelsteinhausen-papadopoulos.example.com';

const tablesWithName = ['businesses', 'leads', 'projects', 'formTemplates', 'jobForms'] satisfies TableName[];

/** Gives the demo business long names, and a client whose quote, job, invoice and expense are each $10,000,000.00. */
export async function insertExtremeRecords({ server, accountName }: PhoneDriver): Promise<RecordIds> {
  const owner = await TestOwner.find(server, await signIn(server.url, accountName));
  const rowsByTable = await owner.getAllRows();
  await owner.write(async ({ store }) => {
    for (const table of tablesWithName) {
      for (const { id } of rowsByTable[table] ?? []) await store.update(table, id, { name: LONG_NAME });
    }
  });

  const demo = new DemoWriter(server.dependencies, owner.businessId);
  const clientId = await demo.addClient({
    name: LONG_NAME,
    phone: '0491 570 156',
    email: LONG_EMAIL,
    address: LONG_ADDRESS,
  });
  const item: LineItem = { ...buildService(LONG_TITLE, 1, limits.amountCents / 100), gstCode: 'FREE' };
  const work = { clientId, title: LONG_TITLE, items: [item] };
  const quoteId = await demo.addQuote(0, work);
  await demo.send(0, 'quotes', quoteId);
  const jobId = await demo.addJob(work);
  await demo.scheduleJob(jobId, { day: 0, time: '09:45', minutes: 60 });
  const invoiceId = await demo.addInvoice(0, work, await demo.addJob(work));
  await demo.send(0, 'invoices', invoiceId);

  const expenseId = randomUUID();
  const { timezone } = await owner.store.get('businesses', owner.businessId);
  const createdAt = server.dependencies.clock.now();
  await demo.mutate(createdAt, 'createExpense', {
    expenseId,
    supplier: LONG_NAME,
    date: getLocalDate(createdAt, timezone),
    amountCents: limits.amountCents,
    gstCents: calculateIncludedGst(limits.amountCents),
    category: 'materials',
    notes: '',
    jobId,
    projectId: null,
    receiptFileId: null,
  });
  return { clientId, quoteId, jobId, invoiceId, expenseId };
}
