import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import type { ModalProps } from 'react-native';

// React Native's own mock of `Modal` never calls `onDismiss`, which iOS does once a hidden modal has left the screen.

const { default: PresetModal } = jest.requireActual<{ default: ComponentType<ModalProps> }>(
  '@react-native/jest-preset/jest/mocks/Modal',
);

/** Completes at once, unless a test replaces its implementation. */
export const animateDismissal = jest.fn((onComplete: () => void) => onComplete());

export function Modal(props: ModalProps): ReactElement {
  const notifyDismissal = useEffectEvent(() => props.onDismiss?.());
  useEffect(() => {
    if (props.visible === false) animateDismissal(() => notifyDismissal());
  }, [props.visible]);
  return <PresetModal {...props} />;
}
