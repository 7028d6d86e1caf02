import { expect, test } from 'vitest';
import { appendNotes } from './contact-details.ts';

test('appendNotes appends a line that is part of a longer one', () => {
  expect(appendNotes('Gate 12345', ['Gate 1234'])).toBe('Gate 12345\nGate 1234');
});

test('appendNotes does not repeat lines', () => {
  expect(appendNotes('Dog\nGate 1234\nPays late', ['Dog\nGate 1234', 'Pays late'])).toBe('Dog\nGate 1234\nPays late');
});

test('appendNotes ignores empty lines', () => {
  expect(appendNotes('Dog', ['', 'Gate 1234'])).toBe('Dog\nGate 1234');
});
