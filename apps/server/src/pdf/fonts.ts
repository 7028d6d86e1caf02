import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { once, range, sumBy } from 'es-toolkit';
import { create as createFont, type Font } from 'fontkit';
import subsetFont from 'subset-font';

/** A font's content, or its path. */
type FontSource = Buffer | string;

interface FontFamily<Source extends FontSource> {
  normal: Source;
  bold: Source;
}

/** Latin-1, dashes, quotation marks and the minus sign, which cover the documents' own wording. */
const LATIN_CHARACTERS = String.fromCodePoint(...range(0x20, 0x100), ...range(0x2010, 0x2030), 0x2212);

const MISSING_GLYPH_ID = 0;

const inter = resolveFamily('inter/400Regular/Inter_400Regular.ttf', 'inter/600SemiBold/Inter_600SemiBold.ttf');

/** The font families, in fallback order. pdfmake parses a font again for every document, so the first is small. */
export const fontFamilies = {
  InterLatin: await subsetFamily(inter, LATIN_CHARACTERS),
  Inter: await subsetFamily(inter),
  NotoSansSC: resolveFamily(
    'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
  ),
  NotoEmoji: resolveFamily(
    'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
    'noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf',
  ),
};

export const DEFAULT_FONT = 'InterLatin';

export interface TextRun {
  text: string;
  font: string;
}

// Each font is parsed only once a text needs it; the Chinese one is 10 MB.
const glyphSources = Object.entries(fontFamilies).map(([name, { normal }]) => ({
  name,
  getFont: once(() => parseFont(normal)),
}));

const defaultFont = parseFont(fontFamilies[DEFAULT_FONT].normal);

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

/** Returns true if the default font's regular weight has every glyph of `text`, and draws them within `maxWidth`. */
export function fitsOnOneLine(text: string, fontSize: number, maxWidth: number): boolean {
  const glyphs = defaultFont.glyphsForString(text);
  const width = (sumBy(glyphs, (glyph) => glyph.advanceWidth) / defaultFont.unitsPerEm) * fontSize;
  return width <= maxWidth && glyphs.every((glyph) => glyph.id !== MISSING_GLYPH_ID);
}

function findFont(codePoint: number): string {
  if (codePoint < 128) return DEFAULT_FONT;
  return glyphSources.find(({ getFont }) => getFont().hasGlyphForCodePoint(codePoint))?.name ?? DEFAULT_FONT;
}

function parseFont(source: FontSource): Font {
  const font = createFont(typeof source === 'string' ? readFileSync(source) : source);
  if ('fonts' in font) throw new Error(`Font source has type ${font.type}; expected a single font`);
  return font;
}

/**
 * Keeps the glyphs of `characters`, or all glyphs without it.
 * The kerning and substitution tables are dropped, because parsing them takes 80% of the time of a short invoice.
 */
async function subsetFamily({ normal, bold }: FontFamily<string>, characters = ''): Promise<FontFamily<Buffer>> {
  const options = {
    targetFormat: 'sfnt' as const,
    keepAllGlyphs: characters === '',
    notdefOutline: true,
    noHinting: true,
    noLayoutClosure: true,
    dropTables: ['GPOS', 'GSUB'],
  };
  return {
    normal: await subsetFont(readFileSync(normal), characters, options),
    bold: await subsetFont(readFileSync(bold), characters, options),
  };
}

function resolveFamily(normalFile: string, boldFile: string): FontFamily<string> {
  const resolvePath = (file: string): string => fileURLToPath(import.meta.resolve(`@expo-google-fonts/${file}`));
  return { normal: resolvePath(normalFile), bold: resolvePath(boldFile) };
}
