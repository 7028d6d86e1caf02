import { randomInt } from 'node:crypto';
import { addMinutes } from '@trade-service/domain';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { publishSite } from '../../../../../dev/testing/test-website.ts';
import type { EnquiryForm } from './enquiry.ts';

const ENQUIRY = { name: 'Tess Wong', phone: '0491 570 156', email: '', address: 'Glebe', message: 'No hot water' };

const createVisitorAddress = () => `2001:db8::${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}`;

// The test server trusts loopback as a proxy, so the header sets `request.ip`.
function postEnquiry(url: string, values: Partial<EnquiryForm> = {}, visitorAddress = createVisitorAddress()) {
  const body = new URLSearchParams({ ...ENQUIRY, ...values });
  return fetch(url, { method: 'POST', body, redirect: 'manual', headers: { 'x-forwarded-for': visitorAddress } });
}

const listLeads = async (owner: TestOwner) => (await owner.getAllRows()).leads;

test('an enquiry creates a new lead with source website', async ({ owner }) => {
  await postEnquiry(await publishSite(owner), { message: 'No hot water\r\nSince Monday' });

  expect(await listLeads(owner)).toMatchObject([
    {
      ...ENQUIRY,
      phone: '+61491570156',
      email: null,
      message: 'No hot water\nSince Monday',
      source: 'website',
      status: 'new',
    },
  ]);
});

test('an enquiry notifies the owner', async ({ owner }) => {
  await postEnquiry(await publishSite(owner));

  expect((await owner.getAllRows()).notifications).toMatchObject([{ title: 'New enquiry from Tess Wong' }]);
});

test('an enquiry redirects to the thank-you page', async ({ owner }) => {
  const url = await publishSite(owner);

  const response = await postEnquiry(url);

  expect([response.status, response.headers.get('location')]).toEqual([303, `${new URL(url).pathname}/thanks`]);
});

test('sending the same enquiry twice creates one lead', async ({ owner }) => {
  const url = await publishSite(owner);

  await Promise.all([postEnquiry(url), postEnquiry(url)]);

  expect(await listLeads(owner)).toHaveLength(1);
});

test('an enquiry is accepted while the subscription has lapsed', async ({ owner }) => {
  const url = await publishSite(owner);
  await owner.write(({ store, business }) => store.update('businesses', business.id, { subscriptionState: 'expired' }));

  await postEnquiry(url);

  expect(await listLeads(owner)).toHaveLength(1);
});

test.for([
  [{ name: ' ' }, 'name', 'Enter a name.'],
  [{ phone: '123' }, 'phone', 'Enter a mobile number, or a landline with its area code.'],
  [{ phone: '' }, 'phone', 'Enter a phone number or an email, so we can reply.'],
  [{ email: 'tess@' }, 'email', 'Enter an email address like name@example.com.'],
  [{ message: 'x'.repeat(10_001) }, 'message', 'Keep this to 10,000 characters.'],
] as const)(
  'an invalid enquiry shows its error beside the field: case %#',
  async ([values, field, error], { owner }) => {
    const response = await postEnquiry(await publishSite(owner), values);

    expect([response.status, await response.text()]).toEqual([
      422,
      expect.stringContaining(`id="enquiry-${field}-error">${error}<`),
    ]);
    expect(await listLeads(owner)).toEqual([]);
  },
);

test('a refused enquiry keeps what was typed, as text', async ({ owner }) => {
  const values = { name: '"><b>Tess', phone: '123', message: '</textarea><b>Leak' };

  const page = await (await postEnquiry(await publishSite(owner), values)).text();

  expect(page).toContain('value="&#34;&#62;&#60;b&#62;Tess"');
  expect(page).toContain('value="123"');
  expect(page).toContain('>&#60;/textarea&#62;&#60;b&#62;Leak</textarea>');
});

test('a filled honeypot looks like success and creates no lead', async ({ owner }) => {
  const response = await postEnquiry(await publishSite(owner), { subject: 'Cheap pills' });

  expect([response.status, await listLeads(owner)]).toEqual([303, []]);
});

test('an enquiry to a form that was turned off is refused with its text', async ({ owner }) => {
  const response = await postEnquiry(await publishSite(owner, { hasContactForm: false }));

  expect([response.status, await response.text()]).toEqual([409, expect.stringContaining('>No hot water</textarea>')]);
  expect(await listLeads(owner)).toEqual([]);
});

test('the sixth enquiry in a minute from one address is refused with its text', async ({ owner }) => {
  const [url, visitorAddress] = [await publishSite(owner), createVisitorAddress()];
  for (const index of range(5)) await postEnquiry(url, { message: `Job ${index}` }, visitorAddress);

  const response = await postEnquiry(url, { message: 'Sixth job' }, visitorAddress);

  expect([response.status, await response.text()]).toEqual([
    429,
    expect.stringMatching(/5 enquiries in a minute.*>Sixth job</s),
  ]);
  expect(await listLeads(owner)).toHaveLength(5);
});

test('an address can enquire again after a minute', async ({ server, owner }) => {
  const [url, visitorAddress] = [await publishSite(owner), createVisitorAddress()];
  for (const index of range(6)) await postEnquiry(url, { message: `Job ${index}` }, visitorAddress);

  server.time.now = addMinutes(server.time.now, 1);

  expect((await postEnquiry(url, {}, visitorAddress)).status).toBe(303);
});

test('correcting mistakes does not count towards the limit', async ({ owner }) => {
  const [url, visitorAddress] = [await publishSite(owner), createVisitorAddress()];
  for (const index of range(6)) await postEnquiry(url, { phone: String(index) }, visitorAddress);

  expect((await postEnquiry(url, {}, visitorAddress)).status).toBe(303);
});

test('a website takes its 200th enquiry of the day and refuses the next', async ({ server, owner }) => {
  const url = await publishSite(owner);
  await postEnquiry(url);
  await server.dependencies.database
    .updateTable('rateLimits')
    .set({ requestCount: 199 })
    .where('key', '=', `enquiry website ${owner.businessId}`)
    .execute();

  const statuses = [
    (await postEnquiry(url, { message: '200th' })).status,
    (await postEnquiry(url, { message: '201st' })).status,
  ];

  expect(statuses).toEqual([303, 429]);
});
