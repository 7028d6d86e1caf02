export * from './xero-connection.ts';
export * from './xero-problem.ts';
export * from './xero-protocol.ts';
