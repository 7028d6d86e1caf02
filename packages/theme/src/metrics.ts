export const typography = {
  display: { fontSize: 38, lineHeight: 42, weight: 700, letterSpacing: -1.2 },
  largeTitle: { fontSize: 30, lineHeight: 36, weight: 700, letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, weight: 700, letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 600, letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, weight: 400, letterSpacing: -0.1 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, weight: 600, letterSpacing: 0 },
  secondary: { fontSize: 14, lineHeight: 20, weight: 400, letterSpacing: 0 },
  captionStrong: { fontSize: 12, lineHeight: 16, weight: 600, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, field: 12, button: 14, card: 16, round: 999 } as const;

export const sizes = { button: 52, touchTarget: 48, tile: 40 } as const;
