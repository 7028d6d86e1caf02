import { formatPhone, joinDetails, type Seller } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import type { Column, Content } from 'pdfmake/interfaces.js';
import { splitByFont } from './fonts.ts';
import { PAGE_MARGIN } from './render-pdf.ts';

interface Letterhead {
  seller: Seller;
  /** The ABN and licence line. */
  registration: string;
  logo: Buffer | null;
  heading: string;
  subheading: string;
}

export function buildLetterhead({ seller, registration, logo, heading, subheading }: Letterhead): Content {
  const logoColumns: Column[] = logo
    ? [{ image: `data:image/png;base64,${logo.toString('base64')}`, fit: [48, 48], width: 48 }]
    : [];
  return {
    columnGap: 12,
    columns: [
      ...logoColumns,
      {
        width: 300,
        stack: [
          { text: splitByFont(seller.name), bold: true, fontSize: 14 },
          { text: splitByFont(registration), color: colors.textSecondary },
          { text: splitByFont(seller.address), color: colors.textSecondary },
        ],
      },
      {
        alignment: 'right',
        stack: [
          { text: heading, bold: true, fontSize: 20, lineHeight: 1.05 },
          { text: subheading, color: colors.textSecondary },
        ],
      },
    ],
  };
}

export function buildFooter({ phone, email }: Seller, pageLabel: string): Content {
  return {
    margin: [PAGE_MARGIN, 20, PAGE_MARGIN, 0],
    fontSize: 8,
    color: colors.textSecondary,
    columns: [
      { width: 340, text: joinDetails(formatPhone(phone), email) },
      { alignment: 'right', text: pageLabel },
    ],
  };
}

export function buildLabel(text: string): Content {
  return { text, color: colors.textSecondary, marginBottom: 2 };
}
