import { expect, test } from 'vitest';
import { preventDateTimeWrap } from './prevent-wrap.ts';

test('preventDateTimeWrap replaces the space in each time, and no other', () => {
  expect(preventDateTimeWrap('From 9:00 am to 12:30 pm, 20 amp')).toBe('From 9:00\u00a0am to 12:30\u00a0pm, 20 amp');
});

test.each(['12 Jan', 'Tue 12 Jan', '12 Jan 2027'])(
  'preventDateTimeWrap replaces the spaces in %j, and no other',
  (date) => {
    expect(preventDateTimeWrap(`On ${date} at 3 Marlow St`)).toBe(
      `On ${date.replaceAll(' ', '\u00a0')} at 3 Marlow St`,
    );
  },
);
