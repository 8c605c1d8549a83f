import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Runs one thunk at a time for a screen. `run((signal) => thunk)` resolves to whether it worked;
 * `cancel`, or leaving the screen, aborts the signal.
 */
export function useTask() {
  const dispatch = useDispatch();
  const running = useRef(null);
  const [state, setState] = useState({ busy: false, error: null });
  const cancel = () => running.current?.abort();
  useEffect(() => () => running.current?.abort(), []);

  async function run(thunkFor) {
    if (running.current) return false;
    running.current = new AbortController();
    setState({ busy: true, error: null });
    let error = null;
    try {
      await dispatch(thunkFor(running.current.signal));
    } catch (failure) {
      error = failure;
    }
    running.current = null;
    setState({ busy: false, error });
    return !error;
  }

  return { ...state, run, cancel };
}
