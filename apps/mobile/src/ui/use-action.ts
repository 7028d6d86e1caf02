import { DomainError, errorWording, getErrorCode } from '@trade-service/domain';
import { createContext, use, useRef, useState } from 'react';
import { useServices } from '../services/services-context.ts';

/** Called when an action fails with `subscription_lapsed`. Null outside a business. */
export const LapseHandlerContext = createContext<(() => void) | null>(null);

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Makes an async function safe as a tap handler: a second tap while it runs is ignored, and a failure shows a toast. */
export function useAction<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can land before the next render, so the guard cannot be the state.
  const isRunningRef = useRef(false);

  const runReported = useConcurrentAction(async (...actionArguments: Arguments) => {
    try {
      await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    runReported(...actionArguments);
  }
  return { run: runAction, isRunning };
}

/** Like `useAction`, for work that goes on after its sheet has closed, when a second call is for another record. */
export function useConcurrentAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => void {
  const { feedback } = useServices();
  const handleLapse = use(LapseHandlerContext);
  return (...actionArguments) => {
    action(...actionArguments).catch((error: unknown) => {
      feedback.showToast(describeFailure(error), 'error');
      if (getErrorCode(error) === 'subscription_lapsed') handleLapse?.();
    });
  };
}

/** Returns the user's wording for `error`, and logs it if it was unexpected. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof DomainError)) console.error(error);
  return errorWording[getErrorCode(error)];
}
