export * from './debt-age.ts';
export * from './figures.ts';
export * from './ledger.ts';
export * from './report-period.ts';
export * from './sale.ts';
