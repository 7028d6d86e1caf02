import { expect, test } from 'vitest';
import { describeBookingResults, formatNames } from './booking-wording.ts';

const failure = "Not sent. You're offline.";

test('a failure that every message shares is given once', () => {
  const results = ['Ana', 'Ben', 'Cara'].map((clientName) => ({ clientName, failure }));

  expect(describeBookingResults(results)).toBe(failure);
});

test('a partial failure names the clients who were not told', () => {
  const results = [
    { clientName: 'Ana', failure: null },
    { clientName: 'Ben', failure },
  ];

  expect(describeBookingResults(results)).toBe("1 message sent. Ben: Not sent. You're offline.");
});

test('formatNames lists three distinct names and counts the rest', () => {
  expect(formatNames(['Ana', 'Ana', 'Ben', 'Cara', 'Dan', 'Eve'])).toBe('Ana, Ben, Cara and 2 more');
});
