import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import type { Fetch } from '../../../apps/mobile/src/services/services.ts';
import { listSchemaErrors } from '../list-schema-errors.ts';
import { createRowPicker, type RowsByTable } from '../pick-row.ts';
import { makeRandomEdit } from '../random-edits.ts';
import type { TestServer } from '../server-test.ts';
import { TestOwner } from '../test-owner.ts';
import { loseRequest, TestPhone } from '../test-phone.ts';
import { generateScenario, type Action, type NetworkFault } from './scenario.ts';
import { buildServerWrite } from './server-actions.ts';
import { ServerHistory, type AppliedWrite } from './server-history.ts';
import { insertStartingRows } from './starting-rows.ts';
import { addMinutes, DomainError, tableNames, type Rows } from '@trade-service/domain';
import { createTestContext } from '@trade-service/domain/testing';

export interface ScenarioCoverage {
  /** The name of each mutation and server action that changed a row on the server. */
  effectiveWriteNames: string[];
  /** The error code of each edit that ended under Sync issues. */
  rejectionCodes: string[];
}

/** Runs the scenario of `seed` on two phones, and asserts that they converge with no edit lost or applied twice. */
export async function checkConvergence(server: TestServer, seed: number): Promise<ScenarioCoverage> {
  const owner = await TestOwner.create(server);
  await owner.write(insertStartingRows);
  const startingRows = await owner.getAllRows();
  const startTime = server.time.now;
  const phones = [await TestPhone.create(owner), await TestPhone.create(owner)] as const;
  const history = new ServerHistory(owner);
  const queuedIds = new Set<string>();

  for (const { phoneIndex, action, elapsedMinutes } of await generateScenario(seed)) {
    const phone = phones[phoneIndex];
    server.time.now = addMinutes(server.time.now, elapsedMinutes);
    await runAction(action, { owner, phone, history }).catch(ignoreRefusal);
    for (const { id } of await phone.listOutbox()) queuedIds.add(id);
  }
  for (const phone of [...phones, phones[0]]) {
    await runAction({ type: 'sync', faults: ['none', 'none'] }, { owner, phone, history });
  }
  phones.forEach((phone) => phone.stop());

  const serverRows = await owner.getAllRows();
  expect(await phones[0].getAllRows()).toEqual(serverRows);
  expect(await phones[1].getAllRows()).toEqual(serverRows);
  expect(listSchemaErrors(serverRows)).toEqual([]);

  // A slow clock backdates nothing.
  expect(history.writes.filter(({ createdAt }) => createdAt < startTime)).toEqual([]);

  // No edit is lost: each was applied, or is under Sync issues, and none is both.
  const issues = [...(await phones[0].listIssues()), ...(await phones[1].listIssues())];
  expect([...history.appliedMutationIds, ...issues.map(({ id }) => id)].sort()).toEqual([...queuedIds].sort());

  // No edit is applied twice: running each once, in the server's order, gives the server's rows.
  const { modelRows, effectiveWriteNames } = await replayWrites(owner.businessId, startingRows, history.writes);
  expect(maskTokens(modelRows)).toEqual(maskTokens(serverRows));

  return { effectiveWriteNames, rejectionCodes: issues.map(({ errorCode }) => errorCode) };
}

async function runAction(
  action: Action,
  { owner, phone, history }: { owner: TestOwner; phone: TestPhone; history: ServerHistory },
): Promise<void> {
  switch (action.type) {
    case 'edit':
      return makeRandomEdit(phone, action.edit);
    case 'restart':
      return phone.restart();
    case 'setClock':
      phone.clockOffsetMinutes = action.offsetMinutes;
      return;
    case 'sync':
      phone.nextFetches = action.faults.map((fault) => getFetch(fault, history));
      return phone.sync();
    case 'serverAction': {
      const { serverAction } = action;
      const write = buildServerWrite(createRowPicker(await owner.getAllRows(), serverAction.choice), serverAction);
      if (write) await history.applyServerWrite(serverAction.name, write);
    }
  }
}

function getFetch(fault: NetworkFault, { fetchAndRecord }: ServerHistory): Fetch {
  if (fault === 'none') return fetchAndRecord;
  if (fault === 'loseRequest') return loseRequest;
  return (url, options) => fetchAndRecord(url, options).then(() => loseRequest(url, options));
}

/** Runs `writes` once each on an in-memory copy of `startingRows`. */
async function replayWrites(
  businessId: string,
  startingRows: RowsByTable,
  writes: AppliedWrite[],
): Promise<{ modelRows: RowsByTable; effectiveWriteNames: string[] }> {
  const model = await createTestContext();
  const { store } = model;
  await store.delete('businesses', model.business.id);
  for (const table of tableNames) {
    for (const row of startingRows[table] ?? []) await store.insert(table, row as Rows[typeof table]);
  }

  const effectiveWriteNames: string[] = [];
  for (const { name, createdAt, write } of writes) {
    const priorRows = store.getAllRows();
    await write({ ...model, business: await store.get('businesses', businessId), createdAt });
    if (!isDeepStrictEqual(store.getAllRows(), priorRows)) effectiveWriteNames.push(name);
  }
  return { modelRows: store.getAllRows(), effectiveWriteNames };
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof DomainError)) throw error;
}

// Tokens are random, so the model's differ from the server's.
function maskTokens(rows: object): unknown {
  return JSON.parse(JSON.stringify(rows, (key, value: unknown) => (key.endsWith('Token') ? Boolean(value) : value)));
}
