export * from './add-job-item.ts';
export * from './invoice-shares.ts';
export * from './job-margins.ts';
export * from './link-material.ts';
export * from './margin.ts';
export * from './material-costs.ts';
export * from './project-margin.ts';
export * from './receipt-matches.ts';
