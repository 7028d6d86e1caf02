export * from './dns-record.ts';
export * from './edit-website.ts';
export * from './slug.ts';
export * from './starter-content.ts';
export * from './website-content.ts';
export * from './website-protocol.ts';
export * from './website.ts';
