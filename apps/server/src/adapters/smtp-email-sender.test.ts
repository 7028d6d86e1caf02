import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpEmailSender } from './smtp-email-sender.ts';

// The library's own greeting timeout is 30 seconds, which the timeout of this test rules out.
test('a server that never greets fails the send', { timeout: 25_000 }, async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  const sender = createSmtpEmailSender({ url: `smtp://127.0.0.1:${port}`, fromAddress: 'documents@example.com' });
  const email = {
    to: 'priya@example.com',
    fromName: 'Harbour Plumbing',
    subject: '',
    text: '',
    html: '',
    attachments: [],
  };

  await expect(sender.send(email)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
