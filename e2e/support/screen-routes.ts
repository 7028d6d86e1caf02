import { globSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { rootDirectory } from '../../dev/scripts/expo-cli.ts';
import { signIn, TestOwner } from '../../dev/testing/test-owner.ts';
import type { PhoneDriver } from './phone-driver.ts';
import type { TableName } from '@trade-service/domain';

export type RecordIds = Record<string, string>;

export const FAILURE_TITLE = /^(Something went wrong|This link doesn't work|This .* was deleted)$/;

/** The demo record that each route parameter stands for, by its table and the value of one of its fields. */
const demoRecords: Record<string, [table: TableName, value: string]> = {
  clientId: ['clients', 'Priya Raman'],
  expenseId: ['expenses', 'Tradies Tool Shed'],
  invoiceId: ['invoices', 'INV-0140'],
  jobFormId: ['jobForms', 'Completion sign-off'],
  jobId: ['jobs', 'Hot water replacement'],
  leadId: ['leads', 'Jack Wu'],
  projectId: ['projects', 'Kitchen and ensuite renovation'],
  quoteId: ['quotes', 'Two toilets and a laundry tub'],
  templateId: ['formTemplates', 'Pump log'],
};

/** Returns the pattern of each route file, such as `/jobs/[jobId]/edit`. */
export function listRoutes(): string[] {
  return globSync('**/*.tsx', { cwd: join(rootDirectory, 'apps/mobile/src/app') })
    .filter((fileName) => !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

/** Returns the routes behind sign-in. */
export function listAccountRoutes(): string[] {
  return listRoutes().filter((route) => route !== '/sign-in' && route !== '/+not-found');
}

export async function getDemoRecordIds({ server, accountName }: PhoneDriver): Promise<RecordIds> {
  const owner = await TestOwner.find(server, await signIn(server.url, accountName));
  const rowsByTable = await owner.getAllRows();

  const entries = Object.entries(demoRecords).map(([parameter, [table, value]]) => {
    const row = rowsByTable[table]?.find((candidate) => Object.values(candidate).includes(value));
    if (!row) throw new Error(`The demo business has no row in ${table} with the value "${value}"`);
    return [parameter, row.id] as const;
  });
  return Object.fromEntries(entries);
}

export function buildPath(route: string, recordIds: RecordIds): string {
  return route.replace(/\[(\w+)\]/g, (_match, parameter: string) => {
    const id = recordIds[parameter];
    if (id === undefined) throw new Error(`Route ${route} has the parameter ${parameter}, which demoRecords lacks`);
    return id;
  });
}

/** Follows a link to `path` within the running app, which is much faster than loading the page again. */
export async function followLink(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** Spinners and skeletons. A bar that shows an amount has a value. */
export function getSpinners(page: Page): Locator {
  return page.locator('[role=progressbar]:not([aria-valuenow])').filter({ visible: true });
}
