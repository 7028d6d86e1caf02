export * from './edit-expenses.ts';
export * from './expense-gst.ts';
export * from './expense.ts';
export * from './parse-receipt-text.ts';
