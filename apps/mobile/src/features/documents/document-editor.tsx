import type { Deduction, DocumentContent } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBusiness } from '../../sync/account-context.ts';
import type { ActionList } from '../../ui/buttons/quick-actions.tsx';
import { RestoredNotice } from '../../ui/forms/restored-notice.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { OfflineBanner } from '../sync-status/offline-banner.tsx';
import { ClientCard } from './client-card.tsx';
import { ItemsEditor } from './items-editor.tsx';
import { BodyTotals, FooterTotals } from './totals-placement.tsx';
import { Totals } from './totals.tsx';
import type { DraftEditor } from './use-draft.ts';

const saveStateLabels = { new: '', unsaved: 'Saving…', saved: 'Saved', failed: 'Not saved' };

interface DocumentEditorProps {
  title: string;
  draft: Pick<DraftEditor<DocumentContent>, 'fields' | 'errors' | 'saveState' | 'backup' | 'backupKey' | 'editFields'>;
  /** False for a quote that the client already has, whose edits are saved by a button. */
  isDraft: boolean;
  dateRow: ReactNode;
  deductions?: Deduction[];
  /** A further row of the top card. */
  children?: ReactNode;
  /** A card below the items. */
  optionsCard?: ReactNode;
  menuActions: ActionList;
  buttons: ReactNode;
}

/** The layout that the quote and invoice editors share. */
export function DocumentEditor({
  title,
  draft,
  isDraft,
  dateRow,
  deductions,
  children,
  optionsCard,
  menuActions,
  buttons,
}: DocumentEditorProps): ReactElement {
  const { gstRegistered } = useBusiness();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { fields, errors, saveState, backup, backupKey, editFields } = draft;

  const totals = <Totals pricing={{ ...fields, deductions, gstRegistered }} />;

  const headerTrailing = isDraft && (
    <>
      <Text
        variant="caption"
        color={saveState === 'failed' ? 'danger' : 'textSecondary'}
        numberOfLines={1}
        style={styles.saveState}
      >
        {saveStateLabels[saveState]}
      </Text>
      <MoreMenu title={title} actions={menuActions} />
    </>
  );
  // On a small phone, the totals and the keyboard together would leave no room for the field.
  const footer = (
    <>
      {!isKeyboardVisible && <FooterTotals>{totals}</FooterTotals>}
      {buttons}
    </>
  );

  return (
    <Screen
      header={<EditorHeader title={title} closeLabel={isDraft ? 'Close' : 'Cancel'} trailing={headerTrailing} />}
      footer={footer}
    >
      <ScrollBody>
        <OfflineBanner />
        <RestoredNotice backup={backup} />
        <ClientCard selection={fields} isClientLocked={!isDraft} onChange={editFields}>
          {dateRow}
          {children}
        </ClientCard>
        <TextField
          label="Title"
          kind="sentence"
          placeholder="What the work is"
          value={fields.title}
          error={errors.title}
          onChangeText={(text) => editFields({ title: text })}
        />
        <ItemsEditor
          backupKey={backupKey}
          items={fields.items}
          taxMode={fields.taxMode}
          deductions={deductions}
          onChange={editFields}
        />
        <BodyTotals>{totals}</BodyTotals>
        {optionsCard}
        <TextField
          label="Notes for the client"
          kind="paragraph"
          placeholder="Optional"
          value={fields.notes}
          error={errors.notes}
          onChangeText={(text) => editFields({ notes: text })}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ saveState: { flexShrink: 1, marginLeft: spacing.xs } });
