export * from './creations.ts';
export * from './lapse.ts';
export * from './subscription.ts';
