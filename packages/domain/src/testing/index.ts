export * from './builders.ts';
export * from './expense-builders.ts';
export * from './extra-item-fixtures.ts';
export * from './form-builders.ts';
export * from './margin-fixtures.ts';
export * from './memory-store.ts';
export * from './test-context.ts';
