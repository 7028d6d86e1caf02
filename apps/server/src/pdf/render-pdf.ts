import { lightColors as colors } from '@trade-service/theme';
import pdfmake from 'pdfmake';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { DEFAULT_FONT, fontFamilies } from './fonts.ts';

const A4_WIDTH = 595.28;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;
export const BODY_FONT_SIZE = 9.5;

const fontSources = Object.values(fontFamilies).flatMap(({ normal, bold }) => [normal, bold]);

pdfmake.setFonts(fontFamilies);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontSources.includes(path));
pdfmake.setTableLayouts({
  panel: {
    fillColor: () => colors.background,
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: () => 16,
    paddingRight: () => 16,
    paddingTop: () => 14,
    paddingBottom: () => 12,
  },
});

/** Renders an A4 PDF with the shared margins, fonts and table layouts. */
export function renderPdf(definition: TDocumentDefinitions): Promise<Buffer> {
  return pdfmake
    .createPdf({
      pageSize: 'A4',
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 60],
      language: 'en-AU',
      defaultStyle: { font: DEFAULT_FONT, fontSize: BODY_FONT_SIZE, lineHeight: 1.2, color: colors.text },
      ...definition,
    })
    .getBuffer();
}
