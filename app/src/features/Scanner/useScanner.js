import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { prepareQrDecoder } from '@/services/qrDecoder';
import { receiveLink } from '../Consent/openRequest';
import { loadHistory } from '../History/historySlice';
import { storableError } from '../storableError';

prepareQrDecoder();

/** `take(text, via)` opens a request, or sets `error` and leaves the scanner running. */
export function useScanner() {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  useEffect(() => {
    // Consent needs History, and reports it if this fails.
    dispatch(loadHistory()).catch(() => {});
  }, [dispatch]);

  function take(text, via) {
    try {
      dispatch(receiveLink(text, via));
    } catch (failure) {
      const next = { ...storableError(failure), via };
      // The camera reports the same code several times a second.
      setError((shown) => (shown?.code === next.code && shown.via === via ? shown : next));
    }
  }

  return { take, error };
}
