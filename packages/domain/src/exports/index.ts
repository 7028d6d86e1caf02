export * from './archive-protocol.ts';
export * from './expense-csv.ts';
export * from './file-name.ts';
export * from './format-csv.ts';
export * from './sales-csv.ts';
export * from './table-csv.ts';
