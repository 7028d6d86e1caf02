import type { PhoneDriver } from './phone-driver.ts';

/** A file for the demo business, with new clients, both kinds of duplicate and both kinds of problem. */
export const SAMPLE_CSV = [
  'Customer list,,,,,,',
  'Customer Name,Mobile,E-mail,Street,Suburb,Postcode,Balance',
  '"Lee, Sam",491571266,lee@example.com,8 Alma Ave,Enmore,2042,0.00',
  'Renée Dubois,491571491,renee@example.com,2 Union St,Erskineville,2043,120.00',
  'Renée Dubois,491571491,renee@example.com,40 Rose St,Chippendale,2008,0.00',
  'Inner West Strata and Building Management Services Pty Ltd,5550 9021,,1 Booth St,Annandale,2038,0.00',
  'Priya Raman,491570156,,,,,',
  'Tommy N,491570157,,,,,',
  ',491571804,,,,,',
].join('\r\n');

export async function openImport(phone: PhoneDriver, source: 'From your contacts' | 'From a CSV file'): Promise<void> {
  await phone.openTab('Clients');
  await phone.tapButtons('Import clients');
  await phone.pickSheetRow(source);
}

export async function chooseCsv(phone: PhoneDriver, text: string, buttonLabel = 'Choose a file'): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButtons(buttonLabel);
  await (await fileChooser).setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
