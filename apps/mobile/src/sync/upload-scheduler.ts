import type { Fetch } from '../services/services.ts';
import { createChildController } from './create-child-controller.ts';

const PREEMPTION_DELAY_MS = 3000;

/** Gives the work that the user waits for priority over background uploads, which share its uplink. */
export interface UploadScheduler {
  /** The `fetch` for background uploads. A request starts once the prioritized work has settled. */
  fetch: Fetch;
  isUploading(): boolean;
  /** Settles as `work` does. If that takes over 3 s, aborts the uploads in flight, which their task then retries. */
  prioritize<Result>(work: Promise<Result>): Promise<Result>;
}

export function createUploadScheduler(fetch: Fetch): UploadScheduler {
  const prioritizedWork = new Set<Promise<unknown>>();
  const uploadControllers = new Set<AbortController>();

  return {
    async fetch(url, options) {
      while (prioritizedWork.size > 0) await Promise.allSettled(prioritizedWork);
      const controller = createChildController(options.signal);
      uploadControllers.add(controller);
      try {
        return await fetch(url, { ...options, signal: controller.signal });
      } finally {
        uploadControllers.delete(controller);
      }
    },

    isUploading: () => uploadControllers.size > 0,

    async prioritize(work) {
      const timer = setTimeout(() => {
        for (const controller of uploadControllers) controller.abort();
      }, PREEMPTION_DELAY_MS);
      prioritizedWork.add(work);
      try {
        return await work;
      } finally {
        clearTimeout(timer);
        prioritizedWork.delete(work);
      }
    },
  };
}
