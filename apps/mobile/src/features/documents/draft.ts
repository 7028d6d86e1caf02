import { DomainError, getChangedFields } from '@trade-service/domain';
import { omitBy, pickBy } from 'es-toolkit/object';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { serializeRuns } from '../../sync/serialize-runs.ts';

export interface DraftState<Fields> {
  /** What the editor shows. */
  fields: Fields;
  /** The stored values that the edits started from, or the prefilled ones of a new record. */
  base: Fields;
  isStored: boolean;
  hasSaveFailed: boolean;
}

export interface DraftOptions<Fields> {
  schema: z.ZodType<Fields>;
  initialFields: Fields;
  isStored: boolean;
  create: (fields: Fields) => Promise<void>;
  update: (changes: Partial<Fields>, base: Fields) => Promise<void>;
}

export interface Draft<Fields> {
  state: StoreApi<DraftState<Fields>>;
  editFields: (changes: Partial<Fields>) => void;
  discardEdits: () => void;
  /** Shows the stored value of each field that has no unsaved edit, so that changes from another device appear. */
  receiveStoredFields: (storedFields: Fields) => void;
  /** Creates the record, or writes what changed. Rejects if the fields are invalid or the write is refused. */
  saveFields: () => Promise<void>;
}

/** The state of an editor whose record can be saved many times while it is open. */
export function createDraft<Fields extends object>(options: DraftOptions<Fields>): Draft<Fields> {
  const { schema, initialFields, create, update } = options;
  const state = createStore<DraftState<Fields>>(() => ({
    fields: initialFields,
    base: initialFields,
    isStored: options.isStored,
    hasSaveFailed: false,
  }));

  async function writeChanges(): Promise<void> {
    const { fields, base, isStored } = state.getState();
    const { data: validFields, error } = schema.safeParse(fields);
    if (error) throw new DomainError('invalid_input', error.message);
    const changes = getChangedFields(base, validFields);
    if (!isStored) await create(validFields);
    else if (Object.keys(changes).length > 0) await update(changes, base);
    state.setState((current) => ({ base: { ...current.base, ...changes }, isStored: true, hasSaveFailed: false }));
  }

  return {
    state,

    editFields: (changes) => state.setState(({ fields }) => ({ fields: { ...fields, ...changes } })),

    discardEdits: () => state.setState(({ base }) => ({ fields: base, hasSaveFailed: false })),

    receiveStoredFields: (storedFields) =>
      state.setState(({ fields, base }) => {
        const parsedFields = schema.safeParse(fields).data ?? fields;
        // An edited field keeps its old base, so that a save can tell that the stored value has moved on.
        const editedBase = pickBy(base, (_value, field) => field in getChangedFields(base, parsedFields));
        // The others take the stored value only where it changed, which leaves a typed trailing space unchanged.
        const receivedFields = omitBy(getChangedFields(base, storedFields), (_value, field) => field in editedBase);
        return { fields: { ...fields, ...receivedFields }, base: { ...storedFields, ...editedBase } };
      }),

    saveFields: serializeRuns(() =>
      writeChanges().catch((error: unknown) => {
        state.setState({ hasSaveFailed: true });
        throw error;
      }),
    ),
  };
}
