import { expect, test } from 'vitest';
import { splitByFont } from './fonts.ts';

test('splitByFont gives Latin text the small font', () => {
  expect(splitByFont('René’s tap')).toEqual([{ text: 'René’s tap', family: 'InterLatin' }]);
});

test('splitByFont takes each character of other text from the first font that has it', () => {
  expect(splitByFont('René’s Thị 王🔧')).toEqual([
    { text: 'René’s Thị ', family: 'Inter' },
    { text: '王', family: 'NotoSansSC' },
    { text: '🔧', family: 'NotoEmoji' },
  ]);
});
