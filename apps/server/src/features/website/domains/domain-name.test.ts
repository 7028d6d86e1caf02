import { expect, test } from 'vitest';
import { parseDomainName } from './domain-name.ts';

test.for([
  ['www.example.com.au', 'www.example.com.au', 'www'],
  [' HTTPS://WWW.Example.com.au/contact?x=1 ', 'www.example.com.au', 'www'],
  ['example.com.au.', 'example.com.au', ''],
  ['book.now.example.au', 'book.now.example.au', 'book.now'],
  ['www.café.com', 'www.xn--caf-dma.com', 'www'],
] as const)('parseDomainName reads "%s" as %s', ([text, hostname, subdomain]) => {
  expect(parseDomainName(text)).toMatchObject({ hostname, subdomain });
});

test.for([
  '',
  'example',
  'com.au',
  'localhost',
  'app.internal',
  '203.0.113.7',
  '*.example.com',
  '_x.example.com',
  'my site.com',
  'me@example.com',
])('parseDomainName refuses "%s"', (text) => {
  expect(() => parseDomainName(text)).toThrow(expect.objectContaining({ code: 'invalid_domain' }));
});
