import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { once, range } from 'es-toolkit';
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

export const LATIN_FAMILY = 'InterLatin';

const inter = resolveFamily('inter/400Regular/Inter_400Regular.ttf', 'inter/600SemiBold/Inter_600SemiBold.ttf');

/** pdfkit parses a font again for every document, so most texts use this small subset. */
const latinFamily = await subsetFamily(inter, LATIN_CHARACTERS);
const latinCharacters = new Set(LATIN_CHARACTERS);

/** The families of all other texts, in fallback order. */
const fallbackFamilies = {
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

interface TextRun {
  text: string;
  family: string;
}

// Each font is parsed only once a text needs it; the Chinese one is 10 MB.
const glyphSources = Object.entries(fallbackFamilies).map(([family, { normal }]) => ({
  family,
  getFont: once(() => parseFont(normal)),
}));

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [family, { normal, bold }] of Object.entries({ [LATIN_FAMILY]: latinFamily, ...fallbackFamilies })) {
    pdf.registerFont(getFontName(family, false), normal);
    pdf.registerFont(getFontName(family, true), bold);
  }
}

export function getFontName(family: string, isBold: boolean): string {
  return isBold ? `${family} bold` : family;
}

/** Splits text into runs that one font can draw, because pdfkit has no font fallback. */
export function splitByFont(text: string): TextRun[] {
  const characters = [...text];
  const isLatin = characters.every((character) => latinCharacters.has(character));
  const runs: TextRun[] = [];
  for (const character of characters) {
    const family = isLatin ? LATIN_FAMILY : findFallbackFamily(character.codePointAt(0) ?? 0);
    const lastRun = runs.at(-1);
    if (lastRun?.family === family) lastRun.text += character;
    else runs.push({ text: character, family });
  }
  return runs;
}

function findFallbackFamily(codePoint: number): string {
  return glyphSources.find(({ getFont }) => getFont().hasGlyphForCodePoint(codePoint))?.family ?? 'Inter';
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
