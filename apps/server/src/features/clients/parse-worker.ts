// The entry point of the thread that `createWorkerParser` starts.
export { parseClientCsv as default } from './parse-client-csv.ts';
