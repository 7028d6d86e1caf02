import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../buttons/icon-button.tsx';
import type { Action, ActionList } from '../buttons/quick-actions.tsx';
import { IconTile } from '../icon-tile.tsx';
import { Card } from '../lists/card.tsx';
import { Row } from '../lists/row.tsx';
import { Text } from '../text.tsx';
import { useIsNarrowWindow } from '../use-is-narrow-window.ts';
import { Sheet, useCloseSheet, type SheetProps } from './sheet.tsx';

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: ActionList;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Card>{actions.map((action) => action && <ActionRow key={action.label} action={action} />)}</Card>
    </Sheet>
  );
}

/** A "More" button that opens the actions of a record. */
export function MoreMenu({ title, actions }: Pick<ActionSheetProps, 'title' | 'actions'>): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ActionRow({ action }: { action: Action }): ReactElement {
  const { label, subtitle, trailingLabel, icon, isDestructive, onPress } = action;
  // In a narrow window, `trailingLabel` would leave too little width for an email address.
  const isNarrow = useIsNarrowWindow();
  const closeSheet = useCloseSheet();
  return (
    <Row
      title={label}
      subtitle={subtitle}
      lineCount={2}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
      trailing={
        trailingLabel !== undefined &&
        !isNarrow && (
          <Text variant="bodyStrong" color="primary">
            {trailingLabel}
          </Text>
        )
      }
      onPress={() => closeSheet(onPress)}
    />
  );
}
