import type { InboxMessage } from '../../../dev/fakes/server/inbox.ts';
import type { TemporaryServer } from '../../../dev/server/temporary-server.ts';
import { createSampleBusiness } from '../../../dev/testing/sample-business.ts';
import { TestOwner } from '../../../dev/testing/test-owner.ts';
import { sendSampleCancellations } from './sample-cancellations.ts';

const UNBROKEN_TEXT = 'Woolloomooloo.Plumbing.Drainage.Roofing';

/** Sends each kind of email, with long text in each field, and returns them. The inbox inlines each one's logo. */
export async function sendSampleEmails(server: TemporaryServer): Promise<InboxMessage[]> {
  const owner = await TestOwner.create(server);
  await createSampleBusiness(owner, { publicText: UNBROKEN_TEXT, privateText: 'Private text' });
  await sendSampleCancellations(owner, UNBROKEN_TEXT);
  return server.inbox.messages.filter(({ channel, text }) => channel === 'email' && text.includes(UNBROKEN_TEXT));
}
