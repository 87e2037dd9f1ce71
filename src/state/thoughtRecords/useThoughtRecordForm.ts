import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import { useAppContext } from '../AppContext';
import {
  createThoughtRecordForm,
  type ThoughtRecordForm,
  type ThoughtRecordFormState,
} from './createThoughtRecordForm';

/** A form that also saves when the app leaves the foreground and on unmount. `record` is read once. */
export function useThoughtRecordForm(
  record: ThoughtRecord | null,
): Omit<ThoughtRecordForm, 'state'> & ThoughtRecordFormState {
  const context = useAppContext();
  const { lifecycle } = context.services;
  const [{ state, ...form }] = useState(() => createThoughtRecordForm(context, record));
  const { saveChanges, closeForm } = form;
  // A controlled TextInput loses its cursor position unless its value updates synchronously.
  const snapshot = useSnapshot(state, { sync: true }) as ThoughtRecordFormState;

  // On iOS the app switcher can terminate the app while it is `inactive`, so every state saves.
  useEffect(() => lifecycle.addStateListener(() => void saveChanges()), [lifecycle, saveChanges]);
  useEffect(() => () => void closeForm(), [closeForm]);

  return { ...form, ...snapshot };
}
