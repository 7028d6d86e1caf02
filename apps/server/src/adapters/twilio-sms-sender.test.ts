import { expect, test } from 'vitest';
import { startJsonServer } from '../../../../dev/testing/start-json-server.ts';
import type { SmsSender } from '../services/sms-sender.ts';
import { createTwilioSmsSender } from './twilio-sms-sender.ts';

const sms = { to: '+61491570156', body: 'Quote for $1 & more' };

async function startTwilio(
  statusCode: number,
  responseBody: object | string,
): Promise<{ sender: SmsSender; requests: object[] }> {
  const { baseUrl, requests } = await startJsonServer(responseBody, statusCode);
  return {
    sender: createTwilioSmsSender({
      baseUrl,
      accountSid: 'AC1',
      authToken: 'secret',
      fromNumber: '+61491570006',
      publicUrl: 'https://app.example.com',
    }),
    requests,
  };
}

test('send posts the message as a form with basic credentials', async () => {
  const { sender, requests } = await startTwilio(201, { sid: 'SM1', status: 'queued' });

  await sender.send(sms);

  expect(requests).toEqual([
    {
      url: '/2010-04-01/Accounts/AC1/Messages.json',
      authorization: 'Basic QUMxOnNlY3JldA==',
      body: { To: sms.to, From: '+61491570006', Body: sms.body, SmartEncoded: 'true' },
    },
  ]);
});

test("send asks for a status callback that names the message's delivery", async () => {
  const { sender, requests } = await startTwilio(201, { sid: 'SM1', status: 'queued' });

  await sender.send({ ...sms, deliveryKey: { businessId: 'b', deliveryId: 'd' } });

  expect(requests).toMatchObject([
    { body: { StatusCallback: 'https://app.example.com/webhooks/sms?businessId=b&deliveryId=d' } },
  ]);
});

test.each([
  [400, 21211, 'recipient_refused'],
  [400, 21610, 'recipient_refused'],
  [401, 20003, 'delivery_failed'],
])('HTTP %i with code %i throws %s', async (statusCode, twilioCode, code) => {
  const { sender } = await startTwilio(statusCode, { code: twilioCode, message: 'Refused' });

  await expect(sender.send(sms)).rejects.toMatchObject({ code });
});

test('send gives validityMinutes in seconds', async () => {
  const { sender, requests } = await startTwilio(201, { sid: 'SM1', status: 'queued' });

  await sender.send({ ...sms, validityMinutes: 10 });

  expect(requests).toMatchObject([{ body: { ValidityPeriod: '600' } }]);
});

test('an accepted message counts as sent even if the body of the response is cut short', async () => {
  const { sender } = await startTwilio(201, '{"sid": "S');

  await expect(sender.send(sms)).resolves.toBeUndefined();
});

test("a gateway's error page throws delivery_failed after one request, since a retry could send twice", async () => {
  const { sender, requests } = await startTwilio(502, '<html>Bad gateway</html>');

  await expect(sender.send(sms)).rejects.toMatchObject({ code: 'delivery_failed' });
  expect(requests).toHaveLength(1);
});
