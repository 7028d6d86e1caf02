import { deserialize } from 'node:v8';
import type { RenderCall } from './pdf-thread.ts';

type RenderModule = Record<string, (...parameters: unknown[]) => Promise<Buffer>>;

/** The entry point of the thread that `createPdfThread` starts. */
export default async function runRenderCall(serializedCall: Uint8Array): Promise<Buffer> {
  const { moduleUrl, exportName, parameters } = deserialize(serializedCall) as RenderCall;
  const render = ((await import(moduleUrl)) as RenderModule)[exportName];
  if (!render) throw new Error(`Module ${moduleUrl} has no export ${exportName}`);
  return render(...parameters);
}
