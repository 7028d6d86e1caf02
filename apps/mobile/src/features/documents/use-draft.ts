import { getChangedFields } from '@trade-service/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/services-context.ts';
import type { EditBackup } from '../../ui/forms/restored-notice.tsx';
import { useConfirmDiscard, useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { describeFailure } from '../../ui/use-action.ts';
import { useOnBackground } from '../../ui/use-on-background.ts';
import { useEditBackup } from '../edit-backups/use-edit-backup.ts';
import { createDraft, type DraftOptions } from './draft.ts';

const AUTOSAVE_DELAY_MS = 600;

export interface DraftEditor<Fields> {
  fields: Fields;
  /** The first error of each invalid field. A new record shows them only once it has been edited there or submitted. */
  errors: Partial<Record<string, string>>;
  saveState: 'new' | 'unsaved' | 'saved' | 'failed';
  backup: EditBackup;
  backupKey: string;
  editFields: (changes: Partial<Fields>) => void;
  /** Resolves with the saved fields. */
  saveFields: () => Promise<Fields>;
  /** Navigates away without saving or asking. */
  leaveEditor: (navigate: () => void) => void;
}

interface UseDraftOptions<Fields> extends DraftOptions<Fields> {
  /** Saves shortly after each edit and on leaving. Otherwise the edits are backed up, and leaving asks first. */
  shouldAutosave: boolean;
  /** Names the record in the edit backups of this editor and of its item modal. */
  backupKey: string;
}

/** Edits a record. While `isStored`, `initialFields` is its live stored value. The callbacks are read once. */
export function useDraft<Fields extends object>({
  shouldAutosave,
  backupKey,
  ...options
}: UseDraftOptions<Fields>): DraftEditor<Fields> {
  const { feedback } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const [draft] = useState(() => createDraft(options));
  const { fields, base, isStored, hasSaveFailed } = useStore(draft.state);
  const [isLeaving, setIsLeaving] = useState(false);
  const backup = useEditBackup({
    backupKey: shouldAutosave ? null : backupKey,
    schema: options.schema,
    isNewRecord: !isStored,
    getSnapshot: () => ({ base: draft.state.getState().base, values: draft.state.getState().fields }),
    applyValues: draft.editFields,
    resetValues: draft.discardEdits,
  });

  const storedFields = options.isStored ? options.initialFields : null;
  useEffect(() => {
    if (storedFields) draft.receiveStoredFields(storedFields);
  }, [draft, storedFields]);

  const validation = options.schema.safeParse(fields);
  const editedFields = getChangedFields(base, validation.data ?? fields);
  const hasUnsavedEdits = Object.keys(editedFields).length > 0;
  const errors: DraftEditor<Fields>['errors'] = {};
  for (const { path, message } of validation.error?.issues ?? []) {
    const field = String(path[0]);
    if (hasSaveFailed || field in editedFields) errors[field] ??= message;
  }

  async function trySave(): Promise<boolean> {
    try {
      await draft.saveFields();
      return true;
    } catch (error) {
      feedback.showToast(describeFailure(error), 'error');
      return false;
    }
  }

  const autosaveFields = useEffectEvent(() => void trySave());
  const isAutosaveDue = shouldAutosave && hasUnsavedEdits && validation.success && !isLeaving;
  useEffect(() => {
    if (!isAutosaveDue) return;
    const timer = setTimeout(autosaveFields, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutosaveDue, fields]);
  useOnBackground(() => {
    if (isAutosaveDue) void trySave();
  });

  const navigateUnguarded = useLeaveGuard(
    hasUnsavedEdits,
    async () => (isAutosaveDue && (await trySave())) || confirmDiscard(),
  );

  function getSaveState(): DraftEditor<Fields>['saveState'] {
    if (hasUnsavedEdits) return hasSaveFailed || !validation.success ? 'failed' : 'unsaved';
    return isStored ? 'saved' : 'new';
  }

  return {
    fields,
    errors,
    saveState: getSaveState(),
    backup,
    backupKey,
    editFields: draft.editFields,
    async saveFields() {
      await backup.runSave(draft.saveFields);
      return draft.state.getState().base;
    },
    leaveEditor(navigate) {
      setIsLeaving(true);
      navigateUnguarded(navigate);
    },
  };
}
