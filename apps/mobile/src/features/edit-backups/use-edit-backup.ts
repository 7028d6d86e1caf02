import { getChangedFields } from '@trade-service/domain';
import { cloneDeep, omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { deleteEditBackup, findEditBackup, writeEditBackup } from '../../database/edit-backups.ts';
import { useAccount } from '../../sync/account-context.ts';
import type { EditBackup } from '../../ui/forms/restored-notice.tsx';
import { useOnBackground } from '../../ui/use-on-background.ts';
import { collectEdits, selectRestorableValues, type FormSnapshot, type RestoreRules } from './field-edits.ts';

export interface EditBackupOptions<Values> extends RestoreRules {
  /** Names the form and its record, such as "client new". It is read once. Null turns the backup off. */
  backupKey: string | null;
  /** The fields whose defaults depend on when or where the form opens. They are stored along with any edit. */
  contextFields?: (keyof Values)[];
  /** Returns false if the backup's `values` are another record's than the one that the form was opened for. */
  isSameRecord?: (values: Partial<Values>) => boolean;
  getSnapshot: () => FormSnapshot<Values>;
  applyValues: (values: Partial<Values>) => void;
  resetValues: () => void;
}

/**
 * Stores a form's edits when the app leaves the foreground, where the system can end it, and restores them when the
 * same form next opens. A save, a discard or closing the form deletes them.
 */
export function useEditBackup<Values extends object>(options: EditBackupOptions<Values>): EditBackup {
  const { contextFields, isSameRecord, getSnapshot, applyValues, resetValues } = options;
  const { database, clock } = useAccount();
  const [key] = useState(options.backupKey);
  const [isLoading, setIsLoading] = useState(key !== null);
  const [isRestored, setIsRestored] = useState(false);
  const hasBackupRef = useRef(false);
  const submittedValuesRef = useRef<Values | null>(null);

  /** Resolves true if it changed a value. */
  async function restoreBackup(): Promise<boolean> {
    const edits = key === null ? null : await findEditBackup(database.reader, key, clock.now());
    if (!edits) return false;
    const restorableValues = await selectRestorableValues(edits, getSnapshot().base, options);
    if (isSameRecord && !isSameRecord(restorableValues)) return false;
    hasBackupRef.current = true;
    // A value that was set while the backup loaded, such as a recovered receipt, is the later one.
    const { base, values } = getSnapshot();
    const newerValues = getChangedFields(base, values);
    const restoredValues = omitBy(restorableValues, (_value, field) => field in newerValues);
    if (isEqual({ ...values, ...restoredValues }, values)) return false;
    applyValues(restoredValues);
    return true;
  }

  async function updateBackup(): Promise<void> {
    const snapshot = getSnapshot();
    if (key === null || isEqual(snapshot.values, submittedValuesRef.current)) return;
    const edits = collectEdits(snapshot, contextFields);
    if (!edits) return deleteBackup();
    hasBackupRef.current = true;
    await database.write((transaction) => writeEditBackup(transaction, { key, edits, now: clock.now() }));
  }

  async function deleteBackup(): Promise<void> {
    if (key === null || !hasBackupRef.current) return;
    await database.write((transaction) => deleteEditBackup(transaction, key));
    hasBackupRef.current = false;
  }

  const logFailure = (error: unknown): void => console.error(`The edit backup "${key}" failed`, error);
  const handleMount = useEffectEvent(() => {
    void restoreBackup()
      .then(setIsRestored, logFailure)
      .then(() => setIsLoading(false));
  });
  const handleUnmount = useEffectEvent(() => {
    // Android unmounts the app when it destroys the activity in the background, which is not the user's choice.
    if (AppState.currentState !== 'background') deleteBackup().catch(logFailure);
  });
  useEffect(() => {
    handleMount();
    return () => handleUnmount();
  }, []);
  useOnBackground(() => void updateBackup().catch(logFailure));

  return {
    isLoading,
    isRestored,

    async discardEdits() {
      await deleteBackup();
      resetValues();
      setIsRestored(false);
    },

    // The backup goes first and is not written again, so that no restart can offer saved values for a second save.
    async runSave(save) {
      submittedValuesRef.current = cloneDeep(getSnapshot().values);
      try {
        await deleteBackup();
        await save();
      } catch (error) {
        submittedValuesRef.current = null;
        throw error;
      }
    },
  };
}
