export * from './job-notes.ts';
export * from './job-photos.ts';
export * from './job-record.ts';
