import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { once } from 'es-toolkit';
import { create as createFont } from 'fontkit';
import type { TFontFamilyTypes } from 'pdfmake/interfaces.js';
import subsetFont from 'subset-font';

/** The font families, in fallback order. */
export const fontFamilies = {
  Inter: resolveFamily('inter/400Regular/Inter_400Regular.ttf', 'inter/600SemiBold/Inter_600SemiBold.ttf'),
  NotoSansSC: resolveFamily(
    'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
  ),
  NotoEmoji: resolveFamily(
    'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
    'noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf',
  ),
} satisfies Record<string, TFontFamilyTypes>;

export const DEFAULT_FONT = 'Inter';

/**
 * Returns the default family without its kerning and substitution tables.
 * pdfmake parses a font again for every document, and those tables take 80% of the time of a short invoice.
 */
export async function loadDefaultFamily(): Promise<TFontFamilyTypes> {
  const options = {
    targetFormat: 'sfnt' as const,
    keepAllGlyphs: true,
    notdefOutline: true,
    noHinting: true,
    dropTables: ['GPOS', 'GSUB'],
  };
  const { normal, bold } = fontFamilies[DEFAULT_FONT];
  return {
    normal: await subsetFont(readFileSync(normal), '', options),
    bold: await subsetFont(readFileSync(bold), '', options),
  };
}

export interface TextRun {
  text: string;
  font: string;
}

// Each font is parsed only once a text needs it; the Chinese one is 10 MB.
const glyphSources = Object.entries(fontFamilies).map(([name, { normal }]) => ({
  name,
  getFont: once(() => createFont(readFileSync(normal))),
}));

/** Splits users' text into runs that one font can draw, because pdfmake has no font fallback. */
export function splitByFont(text: string): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')) {
    const font = findFont(character.codePointAt(0) ?? 0);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}

function findFont(codePoint: number): string {
  if (codePoint < 128) return DEFAULT_FONT;
  const source = glyphSources.find(({ getFont }) => {
    const font = getFont();
    return 'hasGlyphForCodePoint' in font && font.hasGlyphForCodePoint(codePoint);
  });
  return source?.name ?? DEFAULT_FONT;
}

function resolveFamily(normalFile: string, boldFile: string): { normal: string; bold: string } {
  const resolvePath = (file: string): string => fileURLToPath(import.meta.resolve(`@expo-google-fonts/${file}`));
  return { normal: resolvePath(normalFile), bold: resolvePath(boldFile) };
}
