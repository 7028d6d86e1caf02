import { deserialize, serialize } from 'node:v8';
import type { ThreadCall } from './worker-thread.ts';

type FunctionModule = Record<string, (...parameters: unknown[]) => unknown>;

/** The entry point of the thread that `createWorkerThread` starts. */
export default async function runSerializedCall(serializedCall: Uint8Array): Promise<Uint8Array> {
  const { moduleUrl, exportName, parameters } = deserialize(serializedCall) as ThreadCall;
  const exportedFunction = ((await import(moduleUrl)) as FunctionModule)[exportName];
  if (!exportedFunction) throw new Error(`Module ${moduleUrl} has no export ${exportName}`);
  return serialize(await exportedFunction(...parameters));
}
