import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { buildPath, listRoutePatterns, resolveDemoRecords, type RecordIds } from '../../../dev/testing/app-routes.ts';
import { createSignedInDevice, createTestDevice, renderApp, type TestDevice } from '../test/render-app.tsx';
import type { SqlConnection } from './database/sql-connection.ts';

/** For each route, a text that shows once its content has loaded. */
const expectedTexts: Record<string, string> = {
  '/': 'Needs you',
  '/+not-found': "This link doesn't work",
  '/billing': 'Send 2 invoices',
  '/calendar': 'Move day',
  '/clients': 'Corner Café',
  '/clients/[clientId]': '12 Evans St, Rozelle',
  '/clients/[clientId]/edit': 'Edit client',
  '/clients/import/contacts': 'Add clients from your contacts',
  '/clients/import/csv': 'Bring your client list',
  '/clients/new': 'Save client',
  '/expenses/[expenseId]': 'Tradies Tool Shed',
  '/expenses/[expenseId]/edit': 'Edit expense',
  '/expenses/new': 'New expense',
  '/forms/[jobFormId]': 'Is the client happy with the work?',
  '/forms/[jobFormId]/visits': '2 required fields to go',
  '/invoices/[invoiceId]': 'Tax Invoice INV-0140',
  '/invoices/[invoiceId]/adjustment': 'Issue adjustment note',
  '/invoices/[invoiceId]/payment': 'INV-0140 · $2,640.00 owing',
  '/jobs/[jobId]': 'Includes taking the old unit away.',
  '/jobs/[jobId]/deposit': 'Percentage of the job',
  '/jobs/[jobId]/edit': 'Edit job',
  '/jobs/[jobId]/margin': '1 × $820.00',
  '/jobs/new': 'Who is it for?',
  '/leads/[leadId]': 'No hot water since last night. Can you come out today or tomorrow?',
  '/leads/[leadId]/edit': 'Edit lead',
  '/leads/[leadId]/jobs/new': 'Who is it for?',
  '/leads/new': 'New lead',
  '/money': '$4,334.00',
  '/notifications': 'Lena Kovač accepted your quote',
  '/projects/[projectId]': 'Kitchen plumbed',
  '/projects/[projectId]/margin': 'PEX pipe and fittings',
  '/projects/new': 'Who is it for?',
  '/quotes/[quoteId]': 'Two toilets and a laundry tub',
  '/quotes/[quoteId]/edit': 'Edit Q-0033',
  '/reports/export': 'For your accountant',
  '/reports/figure': '$18,211.91',
  '/reports/jobs': 'Stormwater line',
  '/reports/owed': 'INV-0139 · 9 days late',
  '/search': 'Find anything',
  '/settings': 'Getting paid',
  '/settings/bank': 'PayID',
  '/settings/delete-account': 'Delete my account',
  '/settings/export': 'Your whole business, in one ZIP',
  '/settings/forms': 'Condition report',
  '/settings/forms/[templateId]': 'Outlet pressure (kPa)',
  '/settings/forms/new': 'New form',
  '/settings/integrations': 'Stripe',
  '/settings/invoicing': 'Next quote number',
  '/settings/price-book': 'Jet blast a drain',
  '/settings/profile': 'Licence',
  '/settings/subscription': 'Next payment on 1 Feb 2027.',
  '/settings/sync': 'Sync issues',
  '/settings/website': 'Inner West plumbing, on time and tidy.',
  '/settings/website/domain': 'Use your own address',
  '/settings/xero': 'Connect Xero',
  '/settings/xero-setup': 'Xero setup',
  '/sign-in': 'Continue with Google',
  '/unfinished-visits': 'All caught up',
  '/work': 'Q-0033 · Two toilets and a laundry tub',
};

let signedInDevice: TestDevice;
let connection: SqlConnection;
let recordIds: RecordIds;

beforeAll(async () => {
  const device = createTestDevice();
  const { openDatabase } = device.services;
  device.services.openDatabase = async (name) => (connection = await openDatabase(name));
  signedInDevice = await createSignedInDevice(device);
  recordIds = await resolveDemoRecords(async (table, value) => {
    const query = `select id from ${table} where instr(data, ?)`;
    return (await connection.query<{ id: string }>(query, [`"${value}"`]))[0];
  });
});

test('every route file has an expected text', () => {
  expect(Object.keys(expectedTexts).sort()).toEqual(listRoutePatterns(join(__dirname, 'app')));
});

test.each(Object.entries(expectedTexts))('a launch at %s shows "%s"', async (route, expectedText) => {
  const device = route === '/sign-in' ? createTestDevice() : signedInDevice;

  await renderApp(device, buildPath(route, recordIds));

  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});
