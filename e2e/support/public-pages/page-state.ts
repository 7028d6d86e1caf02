import type { Page } from '@playwright/test';
import type { TemporaryServer } from '../../../dev/server/temporary-server.ts';
import { TestOwner } from '../../../dev/testing/test-owner.ts';
import type { MutationInput } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';

export interface PageState {
  /** Part of the page's text that shows the state was reached. */
  expectedText: string;
  /** Creates the records that the state needs, and opens its page. */
  openPage: (page: Page, owner: TestOwner) => Promise<unknown>;
}

/** The states of one route's page, by name. */
export type PageStates<Name extends string = string> = Record<Name, PageState>;

export const LONG_TITLE = 'Replace the hot water plant and re-pipe the risers in blocks A to F';

/** Returns an owner whose business has long text in each field that a public page shows. */
export async function createLongNameOwner(server: TemporaryServer): Promise<TestOwner> {
  const owner = await TestOwner.create(server);
  const name = 'Woolloomooloo and Greater Eastern Suburbs Plumbing, Drainage & Roofing Pty Ltd';
  const changes = {
    name,
    licence: 'NSW Fair Trading 000000C',
    address: 'Unit 14, 200 Cowper Wharf Road, Woolloomooloo NSW 2011',
    email: 'accounts.receivable.woolloomooloo.plumbing@example.com',
    payId: 'accounts.receivable.woolloomooloo.plumbing@example.com',
    bankAccount: { name: 'Woolloomooloo Plumbing Trading', bsb: '062000', number: '123456789' },
  };
  const [result] = await owner.push(owner.buildMutation('updateBusiness', { changes }));
  if (result?.rejection) throw new Error(`updateBusiness was rejected with ${result.rejection.code}`);
  return owner;
}

export function buildLongNameClient(): MutationInput<'createClient'> {
  return buildClientInput({
    name: 'Inner West Strata and Building Management Services Pty Ltd',
    location: {
      label: '',
      address: 'Building C, 1200-1260 Old Canterbury Road, Dulwich Hill NSW 2203',
      accessNotes: '',
    },
  });
}
