export * from './job-margins.ts';
export * from './margin.ts';
export * from './material-costs.ts';
export * from './project-margin.ts';
