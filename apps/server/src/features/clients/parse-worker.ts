import { parentPort, workerData } from 'node:worker_threads';
import { z } from 'zod';
import { parseClientCsv } from './parse-client-csv.ts';

// The entry point of the thread that `parseInWorker` starts.
parentPort?.postMessage(parseClientCsv(z.instanceof(Uint8Array).parse(workerData)));
