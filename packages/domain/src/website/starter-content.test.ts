import { expect, test } from 'vitest';
import { getStarterContent, getTradeChanges } from './starter-content.ts';
import { tradeSchema, websiteContentSchema } from './website-content.ts';

test.for(tradeSchema.options)('the starting text for %s is valid as it is', (trade) => {
  expect(websiteContentSchema.parse(getStarterContent(trade))).toEqual(getStarterContent(trade));
});

test.for(tradeSchema.options)('the starting text for %s makes no claim that needs backing', (trade) => {
  const claimPattern =
    /licen[sc]ed|insured|24\/7|guarantee|warrant|\bfree\b|same.day|years|qualified|certified|emergency/i;

  expect(JSON.stringify(getStarterContent(trade))).not.toMatch(claimPattern);
});

test('getTradeChanges replaces all of the starting text', () => {
  const content = getStarterContent('plumbing');

  expect({ ...content, ...getTradeChanges(content, 'cleaning') }).toEqual(getStarterContent('cleaning'));
});

test('getTradeChanges leaves out the fields that the owner has edited', () => {
  const content = { ...getStarterContent('plumbing'), headline: 'My own words', services: ['Gutters'] };

  expect(Object.keys(getTradeChanges(content, 'cleaning')).sort()).toEqual([
    'about',
    'accent',
    'faqs',
    'tagline',
    'trade',
  ]);
});
