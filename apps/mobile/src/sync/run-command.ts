import { emptyResponseSchema } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import type { Account } from './account.ts';

/** Posts a command after the pending edits, and pulls the rows that it wrote. */
export async function runCommand({ sync, api }: Account, path: string, body: object = {}): Promise<void> {
  await sync.flush();
  await api.post(path, body, emptyResponseSchema);
  // The command has succeeded; if this pull fails, a background retry brings the rows.
  await sync.flush().catch(noop);
}
