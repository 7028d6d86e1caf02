export * from './client-import-protocol.ts';
export * from './contact-details.ts';
export * from './import-clients.ts';
export * from './match-clients.ts';
