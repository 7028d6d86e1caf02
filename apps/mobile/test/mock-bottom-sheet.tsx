import { useImperativeHandle, type ReactNode, type Ref } from 'react';

// A mock of `@expo/ui/community/bottom-sheet` for tests that pick a row. The real sheet calls `onClose` only when its
// native view reports the end of the closing animation, which never happens under Jest.

export { View as BottomSheetView } from 'react-native';

interface BottomSheetProps {
  ref: Ref<{ close: () => void }>;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ ref, onClose, children }: BottomSheetProps): ReactNode {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return children;
}
