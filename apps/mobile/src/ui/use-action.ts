import { DomainError, errorWording, getErrorCode } from '@trade-service/domain';
import { useRef, useState } from 'react';
import { useServices } from '../services/services-context.ts';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Makes an async function safe as a tap handler: a second tap while it runs is ignored, and a failure shows a toast. */
export function useAction<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const { feedback } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can land before the next render, so the guard cannot be the state.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      feedback.showToast(describeFailure(error), 'error');
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }
  return { run: (...actionArguments) => void run(...actionArguments), isRunning };
}

/** Returns the user's wording for `error`, and logs it if it was unexpected. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof DomainError)) console.error(error);
  return errorWording[getErrorCode(error)];
}
