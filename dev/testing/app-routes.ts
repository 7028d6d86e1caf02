import { globSync } from 'node:fs';
import type { TableName } from '@trade-service/domain';

export type RecordIds = Record<string, string>;

/** The demo record that each route parameter stands for, by its table and the value of one of its fields. */
const demoRecords: Record<string, [table: TableName, value: string]> = {
  clientId: ['clients', 'Bay Strata'],
  expenseId: ['expenses', 'Tradies Tool Shed'],
  invoiceId: ['invoices', 'INV-0140'],
  jobFormId: ['jobForms', 'Completion sign-off'],
  jobId: ['jobs', 'Hot water replacement'],
  leadId: ['leads', 'Jack Wu'],
  projectId: ['projects', 'Kitchen and ensuite renovation'],
  quoteId: ['quotes', 'Two toilets and a laundry tub'],
  templateId: ['formTemplates', 'Pump log'],
};

/** Returns the pattern of each route file in `appDirectory`, such as `/jobs/[jobId]/edit`. */
export function listRoutePatterns(appDirectory: string): string[] {
  return globSync('**/*.tsx', { cwd: appDirectory })
    .filter((fileName) => !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

/** Returns the id of each route parameter's demo record. */
export async function resolveDemoRecords(
  findRow: (table: TableName, value: string) => Promise<{ id: string } | undefined>,
): Promise<RecordIds> {
  const recordIds: RecordIds = {};
  for (const [parameter, [table, value]] of Object.entries(demoRecords)) {
    const row = await findRow(table, value);
    if (!row) throw new Error(`The demo business has no row in ${table} with the value "${value}"`);
    recordIds[parameter] = row.id;
  }
  return recordIds;
}

export function buildPath(route: string, recordIds: RecordIds): string {
  return route.replace(/\[(\w+)\]/g, (_match, parameter: string) => {
    const id = recordIds[parameter];
    if (id === undefined) throw new Error(`Route ${route} has the parameter ${parameter}, which demoRecords lacks`);
    return id;
  });
}
