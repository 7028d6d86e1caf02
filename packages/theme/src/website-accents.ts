export interface WebsiteAccentColors {
  /** The hero and the footer, under white text. */
  brand: string;
  onBrandSecondary: string;
  /** Links and icons on a light surface. */
  primary: string;
  primarySurface: string;
  /** The main button, under dark text. */
  highlight: string;
}

/** The colour schemes of a business's website. Each text colour has a contrast of 4.5 or more on its surfaces. */
export const websiteAccentColors = {
  green: {
    brand: '#0B3D35',
    onBrandSecondary: '#BFDAD3',
    primary: '#0B5A4C',
    primarySurface: '#E0F0EA',
    highlight: '#FFC933',
  },
  blue: {
    brand: '#10305F',
    onBrandSecondary: '#C3D5F2',
    primary: '#1A4FA3',
    primarySurface: '#E3ECFB',
    highlight: '#FFC933',
  },
  teal: {
    brand: '#064A5C',
    onBrandSecondary: '#BFE3EC',
    primary: '#08657D',
    primarySurface: '#DDF1F5',
    highlight: '#7DE8DC',
  },
  purple: {
    brand: '#35205E',
    onBrandSecondary: '#D9CDF2',
    primary: '#5B35A8',
    primarySurface: '#EDE7FA',
    highlight: '#FFC2A1',
  },
  red: {
    brand: '#6B1A1E',
    onBrandSecondary: '#F4D0CD',
    primary: '#A3242A',
    primarySurface: '#FBE8E5',
    highlight: '#FFD98A',
  },
  charcoal: {
    brand: '#1D2226',
    onBrandSecondary: '#C9CFD4',
    primary: '#A33F00',
    primarySurface: '#FDEBDD',
    highlight: '#FF9A4D',
  },
} satisfies Record<string, WebsiteAccentColors>;
