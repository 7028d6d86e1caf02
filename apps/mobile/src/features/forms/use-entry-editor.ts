import { toFormEntryReference, type FormEntry, type FormField, type SingleAnswer } from '@trade-service/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { findRow } from '../../database/synced-rows.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useConfirmDiscard, useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { useOnBackground } from '../../ui/use-on-background.ts';
import { createTypedAnswers, type TypedAnswer } from './typed-answers.ts';

const AUTOSAVE_DELAY_MS = 600;

export interface EntryEditor {
  /** By field id. */
  typedAnswers: Record<string, TypedAnswer | undefined>;
  hasUnsavedText: boolean;
  saveAnswer: (fieldId: string, answer: SingleAnswer | null) => Promise<void>;
  typeText: (field: FormField, text: string) => void;
  /** Saves any typed text, and returns the stored entry, which the screen's copy can lag behind. Null if it has no row. */
  flushEntry: () => Promise<FormEntry | null>;
  discardTypedAnswers: () => void;
}

/** Saves a tapped answer at once, and typed text shortly after each keystroke and on leaving the screen or the app. */
export function useEntryEditor(entry: FormEntry): EntryEditor {
  const { mutate, database } = useAccount();
  const confirmDiscard = useConfirmDiscard();
  const [typed] = useState(createTypedAnswers);
  const typedAnswers = useStore(typed.state);
  useEffect(() => typed.receiveStoredAnswers(entry.answers), [typed, entry.answers]);

  const saveAnswer: EntryEditor['saveAnswer'] = (fieldId, answer) =>
    mutate('answerFormField', { entry: toFormEntryReference(entry), fieldId, answer });
  const saveTypedAnswers = (): Promise<void> => typed.saveValidAnswers(saveAnswer);

  const unsavedAnswers = Object.values(typedAnswers).filter(({ isSaved }) => !isSaved);
  const isAutosaveDue = unsavedAnswers.some(({ error }) => error === undefined);
  const startSave = useConcurrentAction(saveTypedAnswers);
  useOnBackground(startSave);
  const autosave = useEffectEvent(startSave);
  useEffect(() => {
    if (!isAutosaveDue) return;
    const timer = setTimeout(autosave, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutosaveDue, typedAnswers]);

  useLeaveGuard(unsavedAnswers.length > 0, async () => {
    const isWritten = await saveTypedAnswers().then(
      () => true,
      () => false,
    );
    return (isWritten && unsavedAnswers.every(({ error }) => error === undefined)) || confirmDiscard();
  });

  return {
    typedAnswers,
    hasUnsavedText: unsavedAnswers.length > 0,
    saveAnswer,
    typeText: typed.typeText,
    async flushEntry() {
      await saveTypedAnswers();
      return findRow(database.reader, 'formEntries', entry.id);
    },
    discardTypedAnswers: () => typed.state.setState({}, true),
  };
}
