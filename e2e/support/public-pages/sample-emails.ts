import type { TemporaryServer } from '../../../dev/server/temporary-server.ts';
import { createSampleBusiness } from '../../../dev/testing/sample-business.ts';
import { TestOwner } from '../../../dev/testing/test-owner.ts';

const UNBROKEN_TEXT = 'Woolloomooloo.Plumbing.Drainage.Roofing';

/** Sends each kind of email, with long text in each field, and returns their HTML parts with the logo inlined. */
export async function sendSampleEmails(server: TemporaryServer): Promise<{ subject: string; html: string }[]> {
  const owner = await TestOwner.create(server);
  await createSampleBusiness(owner, { publicText: UNBROKEN_TEXT, privateText: 'Private text' });
  const emails = server.inbox.messages.filter(
    ({ channel, text }) => channel === 'email' && text.includes(UNBROKEN_TEXT),
  );

  return emails.map(({ subject, html, attachments }) => {
    const logo = attachments.find(({ filename }) => filename === 'logo.png');
    return { subject, html: html.replace('cid:logo', `data:image/png;base64,${logo?.content.toString('base64')}`) };
  });
}
