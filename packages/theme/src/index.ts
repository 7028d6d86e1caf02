export * from './colors.ts';
export * from './metrics.ts';
export * from './website-accents.ts';
