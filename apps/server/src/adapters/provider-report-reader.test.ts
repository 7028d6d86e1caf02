import { expect, test } from 'vitest';
import { signTwilioRequest } from './provider-report-reader.ts';

test("signTwilioRequest matches Twilio's own library", () => {
  const fields = { To: '+61491570006', MessageStatus: 'delivered', MessageSid: 'SM00000000000000000000000000000001' };

  expect(signTwilioRequest('test-token', 'https://app.example.com/webhooks/sms', fields)).toBe(
    'peHRNJfBpxQVPfSvtAjmIX8MKaA=',
  );
});
