export const lightColors = {
  background: '#F5F5F1',
  sheetBackground: '#F5F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EBECE6',
  surfaceSelected: '#FFFFFF',
  border: '#E2E3DC',
  switchTrackOff: '#8A9490',
  text: '#12201D',
  textSecondary: '#56635F',
  primary: '#0B5A4C',
  onPrimary: '#FFFFFF',
  brandSurface: '#0B3D35',
  brandSurfaceRaised: '#28544D',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#BFDAD3',
  accent: '#FFC933',
  onAccent: '#12201D',
  inverseSurface: '#12201D',
  onInverse: '#FFFFFF',
  success: '#14683C',
  successSurface: '#DFF3E5',
  info: '#1D55B0',
  infoSurface: '#E2ECFC',
  warning: '#805200',
  warningSurface: '#FDF0CE',
  danger: '#B3261E',
  dangerSurface: '#FCE6E3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0C1312',
  sheetBackground: '#2D3B38',
  surface: '#17211F',
  surfaceMuted: '#222E2B',
  surfaceSelected: '#3A4A46',
  border: '#2A3734',
  switchTrackOff: '#62716C',
  text: '#EEF3F1',
  textSecondary: '#A2B1AC',
  primary: '#63D3B6',
  onPrimary: '#06211B',
  brandSurface: '#11483E',
  brandSurfaceRaised: '#2D5E55',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#BFDAD3',
  accent: '#FFC933',
  onAccent: '#12201D',
  inverseSurface: '#33423E',
  onInverse: '#FFFFFF',
  success: '#7BDDA2',
  successSurface: '#143523',
  info: '#9DC0FF',
  infoSurface: '#172B4D',
  warning: '#F5CB6B',
  warningSurface: '#3A2D0C',
  danger: '#FFA79E',
  dangerSurface: '#431A16',
};

/** The foreground and background of each status tone. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  brand: { foreground: 'onBrand', background: 'brandSurfaceRaised' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
