import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const GUARD_DURATION_MS = 500;

/** Ignores taps for a moment after `stepKey` changes, so that a double tap cannot hit the button that replaces the first. */
export function DoubleTapGuard({ stepKey, children }: PropsWithChildren<{ stepKey: string }>): ReactElement {
  const [settledKey, setSettledKey] = useState(stepKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stepKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);
  return <View style={{ pointerEvents: settledKey === stepKey ? 'auto' : 'box-only' }}>{children}</View>;
}
