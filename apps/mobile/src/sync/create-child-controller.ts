/** Returns a controller that also aborts when `parentSignal` does. */
export function createChildController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController();
  parentSignal.addEventListener('abort', () => controller.abort());
  if (parentSignal.aborted) controller.abort();
  return controller;
}
