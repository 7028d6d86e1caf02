import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { deliveryKeySchema } from '../../../apps/server/src/services/delivery-reports.ts';
import type { Inbox, InboxMessage } from './inbox.ts';

/** Starts an SMTP server on loopback. It refuses addresses that start with "bounce" (5.1.1) or "policy" (5.7.1). */
export async function startFakeSmtpServer(inbox: Inbox): Promise<{ url: string; close: () => Promise<void> }> {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,

    onRcptTo({ address }, _session, callback) {
      if (inbox.isDown) return callback(createSmtpError(451, '4.3.0 Try again later'));
      if (address.startsWith('bounce')) return callback(createSmtpError(550, '5.1.1 No such user'));
      if (address.startsWith('policy')) return callback(createSmtpError(550, '5.7.1 Relaying denied'));
      callback();
    },

    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      parseMessage(stream, to).then((message) => {
        inbox.messages.push(message);
        callback();
      }, callback);
    },
  });

  // A sender that is killed in the middle of a message resets its connection.
  server.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
  });

  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, close: () => new Promise((resolve) => server.close(() => resolve())) };
}

async function parseMessage(stream: Readable, to: string): Promise<InboxMessage> {
  const mail = await simpleParser(stream);
  return {
    channel: 'email',
    to,
    deliveryKey: deliveryKeySchema.safeParse({
      businessId: mail.headers.get('x-pm-metadata-business-id'),
      deliveryId: mail.headers.get('x-pm-metadata-delivery-id'),
    }).data,
    from: mail.from?.text ?? '',
    replyTo: mail.replyTo?.text ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    attachments: mail.attachments
      .filter(({ related }) => !related)
      .map(({ filename = 'attachment', contentType, content }) => ({ filename, contentType, content })),
  };
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}
