import type { Selectable } from 'kysely';
import { z } from 'zod';
import { parseJsonText } from '../database/json-text.ts';
import type { LocalSchema, LocalTransaction } from '../database/local-schema.ts';
import { enqueueUpload, UPLOAD_ISSUE_NAME } from './files.ts';
import { enqueueMutation, tryInSavepoint } from './outbox.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

type SyncIssue = Selectable<LocalSchema['syncIssues']>;

/** Queues a rejected edit again under a new id, with the later rejected edits that refer to the rows it wrote. */
export async function retrySyncIssue({ database, createId }: SyncDependencies, issueId: string): Promise<void> {
  await database.write(async (transaction) => {
    const issue = await transaction.selectFrom('syncIssues').selectAll().where('id', '=', issueId).executeTakeFirst();
    if (!issue) return;
    if (issue.name === UPLOAD_ISSUE_NAME) {
      await enqueueUpload(transaction, issue.id);
      return deleteIssue(transaction, issue.id);
    }
    await requeueIssue(transaction, issue, { id: createId(), input: getOverwritingInput(issue) });

    const writtenIds = parseJsonText(issue.writtenIds);
    const laterIssues = await transaction
      .selectFrom('syncIssues')
      .selectAll()
      .where('sequence', '>', issue.sequence)
      .orderBy('sequence')
      .execute();
    for (const laterIssue of laterIssues) {
      if (!writtenIds.some((id) => laterIssue.input.includes(id))) continue;
      const retry = { id: createId(), input: parseJsonText(laterIssue.input) };
      const isQueued = await tryInSavepoint(transaction, () => requeueIssue(transaction, laterIssue, retry));
      if (isQueued) writtenIds.push(...parseJsonText(laterIssue.writtenIds));
    }
  });
}

export async function discardSyncIssue({ database }: SyncDependencies, issueId: string): Promise<void> {
  await database.write((transaction) => deleteIssue(transaction, issueId));
}

/** Retrying an edit that was stale is the user's choice to go ahead despite the other device's change. */
function getOverwritingInput({ input, errorCode }: SyncIssue): unknown {
  const fields = z.looseObject({}).parse(parseJsonText(input));
  if (errorCode === 'stale_items') return { ...fields, baseItemsHash: null };
  return errorCode === 'stale_document' ? { ...fields, contentHash: null } : fields;
}

async function requeueIssue(
  transaction: LocalTransaction,
  issue: SyncIssue,
  retry: { id: string; input: unknown },
): Promise<void> {
  await enqueueMutation(transaction, { ...retry, name: issue.name, createdAt: issue.createdAt });
  await deleteIssue(transaction, issue.id);
}

async function deleteIssue(transaction: LocalTransaction, issueId: string): Promise<void> {
  await transaction.deleteFrom('syncIssues').where('id', '=', issueId).execute();
}
