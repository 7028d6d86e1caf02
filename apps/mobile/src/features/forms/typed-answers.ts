import { parseReading, textSchema, type FormAnswers, type FormField } from '@trade-service/domain';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the user typed in a text or number field. */
export interface TypedAnswer {
  fieldId: string;
  text: string;
  /** Null clears the field, and also stands for invalid text. */
  answer: string | number | null;
  error: string | undefined;
  isSaved: boolean;
}

export type SaveTypedAnswer = (fieldId: string, answer: TypedAnswer['answer']) => Promise<void>;

export interface TypedAnswers {
  /** By field id. A field that is absent shows its stored answer. */
  state: StoreApi<Record<string, TypedAnswer>>;
  typeText: (field: FormField, text: string) => void;
  /** Saves each valid unsaved text, so an invalid one holds back no other. Rejects if a write is refused. */
  saveValidAnswers: (saveAnswer: SaveTypedAnswer) => Promise<void>;
  /** Shows the stored answer of each field that another device has changed, unless it has unsaved text. */
  receiveStoredAnswers: (answers: FormAnswers) => void;
}

export function createTypedAnswers(): TypedAnswers {
  const state = createStore<Record<string, TypedAnswer>>(() => ({}));
  let storedAnswers: FormAnswers = {};

  return {
    state,

    typeText: (field, text) =>
      state.setState({ [field.id]: { fieldId: field.id, text, ...parseTypedAnswer(field, text), isSaved: false } }),

    async saveValidAnswers(saveAnswer) {
      for (const fieldId of Object.keys(state.getState())) {
        const typed = state.getState()[fieldId];
        if (!typed || typed.isSaved || typed.error !== undefined) continue;
        await saveAnswer(fieldId, typed.answer);
        if (state.getState()[fieldId] === typed) state.setState({ [fieldId]: { ...typed, isSaved: true } });
      }
    },

    receiveStoredAnswers(answers) {
      const isSuperseded = ({ fieldId, answer, isSaved }: TypedAnswer): boolean =>
        isSaved && !isEqual(answers[fieldId], storedAnswers[fieldId]) && (answers[fieldId] ?? null) !== answer;
      const keptAnswers = Object.entries(state.getState()).filter(([, typed]) => !isSuperseded(typed));
      state.setState(Object.fromEntries(keptAnswers), true);
      storedAnswers = answers;
    },
  };
}

function parseTypedAnswer({ type }: FormField, text: string): Pick<TypedAnswer, 'answer' | 'error'> {
  if (type === 'text') {
    const { data, error } = textSchema.safeParse(text);
    return { answer: data || null, error: error?.issues[0]?.message };
  }
  // A sign or a point alone is a number that is still being typed.
  if (/^\s*-?\.?\s*$/.test(text)) return { answer: null, error: undefined };
  const answer = parseReading(text);
  return {
    answer,
    error: answer === null ? 'Enter a number like 7.25, with up to 9 digits and 6 decimals.' : undefined,
  };
}
