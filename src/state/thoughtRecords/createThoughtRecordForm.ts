import { Mutex } from 'async-mutex';
import { proxy, ref } from 'valtio';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import {
  applyInputChanges,
  EMPTY_INPUT,
  isInputEmpty,
  type ThoughtRecordInput,
} from '@/domain/thoughtRecordInput';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';
import { deleteThoughtRecord, writeThoughtRecord } from './thoughtRecordActions';

export const AUTOSAVE_DELAY_MS = 500;

export interface ThoughtRecordFormState {
  input: ThoughtRecordInput;
  /** True after the first change, whether or not it is saved. */
  isEdited: boolean;
  hasStoredContent: boolean;
  hasUnsavedChanges: boolean;
  /** Stays true until a write succeeds, so that the error is announced once. */
  hasWriteError: boolean;
}

export interface ThoughtRecordForm {
  id: string;
  /** A valtio proxy. */
  state: ThoughtRecordFormState;
  updateInput(changes: Partial<ThoughtRecordInput>): void;
  /** Writes unsaved changes now. Resolves to false when the write fails. */
  saveChanges(): Promise<boolean>;
  /** Resolves to false when the write fails. */
  completeRecord(): Promise<boolean>;
  /** Rejects when the write fails. */
  deleteRecord(): Promise<void>;
  /** Writes unsaved changes, then refreshes the queries that the autosaves left stale. */
  closeForm(): Promise<void>;
}

/** The editor's state and autosave, for `record` or for a new record when it is null. */
export function createThoughtRecordForm(
  context: AppContext,
  record: ThoughtRecord | null,
): ThoughtRecordForm {
  const id = record?.id ?? context.services.generateId();
  // Each write reads the state only once it holds the mutex, so none can store an older state.
  const mutex = new Mutex();
  const state = proxy<ThoughtRecordFormState>({
    input: ref({ ...EMPTY_INPUT, ...record }),
    isEdited: false,
    hasStoredContent: record !== null,
    hasUnsavedChanges: false,
    hasWriteError: false,
  });
  let savedInput = state.input;
  let wasCompleted = record?.status === 'complete';
  let isDeleted = false;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  function updateSaveStatus(): void {
    const isEmptyAndUnstored = isInputEmpty(state.input) && !state.hasStoredContent;
    state.hasUnsavedChanges = !isDeleted && state.input !== savedInput && !isEmptyAndUnstored;
  }

  async function writeInput(shouldComplete: boolean): Promise<boolean> {
    if (isDeleted) return false;
    const { input } = state;
    try {
      await writeThoughtRecord(context, { id, input, shouldComplete });
    } catch {
      state.hasWriteError = true;
      return false;
    }
    savedInput = input;
    wasCompleted = shouldComplete;
    state.hasStoredContent = !isInputEmpty(input);
    state.hasWriteError = false;
    updateSaveStatus();
    return true;
  }

  function saveChanges(): Promise<boolean> {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    return mutex.runExclusive(() => !state.hasUnsavedChanges || writeInput(wasCompleted));
  }

  return {
    id,
    state,
    saveChanges,
    updateInput(changes) {
      state.input = ref(applyInputChanges(state.input, changes));
      state.isEdited = true;
      updateSaveStatus();
      // A later change does not restart the timer, or continuous typing would never be saved.
      autosaveTimer ??= setTimeout(saveChanges, AUTOSAVE_DELAY_MS);
    },
    async completeRecord() {
      const isSaved = await mutex.runExclusive(
        () => (wasCompleted && !state.hasUnsavedChanges) || writeInput(true),
      );
      if (isSaved) await refreshQueries(context, ['thoughtRecords']);
      return isSaved;
    },
    deleteRecord: () =>
      mutex.runExclusive(async () => {
        await deleteThoughtRecord(context, id);
        isDeleted = true;
        updateSaveStatus();
      }),
    async closeForm() {
      await saveChanges();
      if (state.isEdited) await refreshQueries(context, ['thoughtRecords']);
    },
  };
}
