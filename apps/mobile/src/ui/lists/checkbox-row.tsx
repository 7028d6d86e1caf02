import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../icon.tsx';
import { Touchable } from '../touchable.tsx';
import { Row } from './row.tsx';

interface CheckboxRowProps extends Omit<ComponentProps<typeof Row>, 'leading' | 'onPress'> {
  isChecked: boolean;
  onToggle: () => void;
}

/** A row of a list from which several are chosen. */
export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactElement {
  const icon = (
    <Icon glyph={isChecked ? CircleCheck : Circle} color={isChecked ? 'primary' : 'textSecondary'} size={26} />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <Row leading={icon} {...rowProps} />
    </Touchable>
  );
}
