export * from './colors.ts';
export * from './metrics.ts';
