export * from './lead.ts';
export * from './receive-enquiry.ts';
