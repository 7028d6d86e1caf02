import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app leaves the foreground, after which timers stop and the system may end the process. */
export function useOnBackground(listener: () => void): void {
  const handleBackground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
