export * from './convert-lead.ts';
export * from './edit-lead.ts';
export * from './lead.ts';
export * from './receive-enquiry.ts';
export * from './refresh-lead-status.ts';
