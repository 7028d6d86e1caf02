import { globSync } from 'node:fs';
import { join } from 'node:path';
import { rootDirectory } from '../../dev/scripts/expo-cli.ts';
import { signIn, TestOwner } from '../../dev/testing/test-owner.ts';
import type { PhoneDriver } from './phone-driver.ts';
import type { TableName } from '@trade-service/domain';

const routesDirectory = join(rootDirectory, 'apps/mobile/src/app/(account)');

const tablesByParameter: Record<string, TableName> = {
  clientId: 'clients',
  expenseId: 'expenses',
  invoiceId: 'invoices',
  jobFormId: 'jobForms',
  jobId: 'jobs',
  leadId: 'leads',
  projectId: 'projects',
  quoteId: 'quotes',
  templateId: 'formTemplates',
};

/** Returns a path for each route file behind sign-in, with the ids of the signed-in owner's records filled in. */
export async function listScreenPaths({ server, accountName }: PhoneDriver): Promise<string[]> {
  const owner = await TestOwner.find(server, await signIn(server.url, accountName));
  const rowsByTable = await owner.getAllRows();

  function getRecordId(parameter: string): string {
    const id = rowsByTable[tablesByParameter[parameter] ?? '']?.[0]?.id;
    if (id === undefined) throw new Error(`The demo business has no record for the route parameter ${parameter}`);
    return id;
  }

  const fileNames = globSync('**/*.tsx', { cwd: routesDirectory }).filter((name) => !name.endsWith('_layout.tsx'));
  return fileNames.sort().map((fileName) =>
    `/${fileName}`
      .replace('/(tabs)', '')
      .replace(/(index)?\.tsx$/, '')
      .replace(/(?<=.)\/$/, '')
      .replace(/\[(\w+)\]/g, (_match, parameter: string) => getRecordId(parameter)),
  );
}
