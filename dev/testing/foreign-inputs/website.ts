import type { TestOwner } from '../test-owner.ts';
import { getStarterContent, type MutationInput } from '@trade-service/domain';

/** Neither input has an id, so each applies to the caller's own website and must leave `owner`'s as it is. */
export async function buildWebsiteInputs(
  owner: TestOwner,
): Promise<{ createWebsite: MutationInput<'createWebsite'>; updateWebsite: MutationInput<'updateWebsite'> }> {
  await owner.push(owner.buildMutation('createWebsite', { content: getStarterContent('plumbing') }));
  return {
    createWebsite: { content: getStarterContent('cleaning') },
    updateWebsite: { changes: { headline: 'Changed' } },
  };
}
