import { parseTypedKey } from '@chip';
import { useState } from 'react';
import { currentSession } from '@/services/session';
import { useTask } from '../useTask';
import { enrolDocument } from './enrolDocument';

const EMPTY = { documentNumber: '', birthDate: '', expiryDate: '' };
// By open vault, so that typed details outlast leaving the screen and are gone on lock.
const drafts = new WeakMap();

/** The state of adding one document: what is typed, then the read's progress, then its result. */
export function useEnrolment() {
  const task = useTask();
  const [{ vault }] = useState(currentSession);
  const [typed, setTyped] = useState(drafts.get(vault) ?? EMPTY);
  const [tried, setTried] = useState(false);
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);
  const { key, problems = {} } = parseTypedKey(typed);

  function type(changes) {
    drafts.set(vault, { ...EMPTY, ...drafts.get(vault), ...changes });
    setTyped((before) => ({ ...before, ...changes }));
  }

  /** Starts the read, or else returns the first field that needs correcting. */
  function submit() {
    setTried(true);
    if (!key) return Object.keys(problems)[0];
    task.run((signal) => async (dispatch) => {
      setProgress(null);
      setResult(await dispatch(enrolDocument(key, { signal, onProgress: setProgress })));
      drafts.delete(vault);
    });
  }

  return { ...task, typed, type, problems: tried ? problems : {}, submit, progress, result };
}
