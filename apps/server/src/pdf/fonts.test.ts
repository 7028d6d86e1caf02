import { expect, test } from 'vitest';
import { fitsOnOneLine, splitByFont } from './fonts.ts';

test('splitByFont takes each character from the first font that has it', () => {
  expect(splitByFont('René’s Thị 王🔧')).toEqual([
    { text: 'René’s Th', font: 'InterLatin' },
    { text: 'ị', font: 'Inter' },
    { text: ' ', font: 'InterLatin' },
    { text: '王', font: 'NotoSansSC' },
    { text: '🔧', font: 'NotoEmoji' },
  ]);
});

test('fitsOnOneLine measures glyphs, and does not count characters', () => {
  expect([fitsOnOneLine('i'.repeat(20), 10, 100), fitsOnOneLine('W'.repeat(20), 10, 100)]).toEqual([true, false]);
});

test.each(['王', 'two\nlines'])('fitsOnOneLine refuses %j, which the default font cannot measure', (text) => {
  expect(fitsOnOneLine(text, 10, 1000)).toBe(false);
});
