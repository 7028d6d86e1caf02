import type { XeroConnection, XeroProblem } from '@trade-service/domain';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

export interface XeroSummary {
  connection: XeroConnection;
  problemCount: number;
}

/** Returns null if Xero is not connected. */
export async function findXeroSummary(reader: LocalReader): Promise<XeroSummary | null> {
  const row = await reader.selectFrom('xeroConnections').select('data').executeTakeFirst();
  if (!row) return null;
  const { problemCount } = await reader
    .selectFrom('xeroProblems')
    .select(({ fn }) => fn.countAll<number>().as('problemCount'))
    .where('isDismissed', '=', 0)
    .executeTakeFirstOrThrow();
  return { connection: parseJsonText(row.data), problemCount };
}

/** Returns the problems that are not dismissed, newest first: those of `recordId`, or by default of every record. */
export async function listXeroProblems(
  reader: LocalReader,
  { recordId, limit }: { recordId?: string; limit: number },
): Promise<XeroProblem[]> {
  let query = reader
    .selectFrom('xeroProblems')
    .select('data')
    .where('isDismissed', '=', 0)
    .orderBy('createdAt', 'desc')
    .limit(limit);
  if (recordId) query = query.where('recordId', '=', recordId);
  return (await query.execute()).map(({ data }) => parseJsonText(data));
}
