import { hashDraftContent, previewResponseSchema, type Website } from '@trade-service/domain';
import { findBusiness } from '../../database/find-business.ts';
import type { Account } from '../../sync/account.ts';
import { uploadFileIfQueued } from '../../sync/files.ts';
import { runCommand } from '../../sync/run-command.ts';

/** Publishes `website` as the owner sees it. The server refuses if another device has changed the draft. */
export async function publishWebsite(account: Account, website: Website): Promise<void> {
  await flushForRendering(account, website);
  await runCommand(account, '/api/website/publish', { contentHash: hashDraftContent(website) });
}

export function unpublishWebsite(account: Account): Promise<void> {
  return runCommand(account, '/api/website/unpublish');
}

export async function createPreviewUrl(account: Account, website: Website): Promise<string> {
  await flushForRendering(account, website);
  const { url } = await account.api.post('/api/website/preview', {}, previewResponseSchema);
  return url;
}

export function changeSlug(account: Account, requestedSlug: string): Promise<void> {
  return runCommand(account, '/api/website/slug', { requestedSlug });
}

export function claimDomain(account: Account, domain: string): Promise<void> {
  return runCommand(account, '/api/website/domain', { domain });
}

export function checkDomain(account: Account): Promise<void> {
  return runCommand(account, '/api/website/domain/check');
}

export function removeDomain(account: Account): Promise<void> {
  return runCommand(account, '/api/website/domain/remove');
}

/** The server renders from its own rows and files, so it needs the pending edits, the logo and the photos first. */
async function flushForRendering(account: Account, { photoFileIds }: Website): Promise<void> {
  await account.sync.flush();
  const logoFileId = (await findBusiness(account.database.reader))?.logoFileId;
  if (logoFileId) await uploadFileIfQueued(account, logoFileId);
  for (const fileId of photoFileIds) await uploadFileIfQueued(account, fileId);
}
