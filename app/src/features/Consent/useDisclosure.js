import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onForeground } from '@/services/foreground';
import { expire } from './answer';
import { buildDisclosure } from './disclosure';
import { relayNow } from './relayClock';

/** The relay's time, renewed as each second of the countdown passes. */
function useRelayNow(clock, expiresAt) {
  const [now, setNow] = useState(() => relayNow(clock));
  useEffect(() => {
    const tick = () => setNow(relayNow(clock));
    if (now >= expiresAt) return;
    const timer = setTimeout(tick, ((expiresAt - now) % 1000) + 1);
    const stopListening = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [clock, expiresAt, now]);
  return now;
}

/** The disclosure to draw, and the seconds left. While the prompt is up, it is the one being signed. */
export function useDisclosure() {
  const dispatch = useDispatch();
  const { phase, request, clock, approved } = useSelector((state) => state.consent);
  const { deviceKeyId, assurance } = useSelector((state) => state.session.account);
  const documents = useSelector((state) => state.documents);
  const contacts = useSelector((state) => state.contacts);
  const choices = useSelector((state) => state.incoming.choices);

  const expiresAt = Date.parse(request.expiresAt);
  const now = useRelayNow(clock, expiresAt);
  const secondsLeft = Math.max(0, Math.ceil((expiresAt - now) / 1000));
  useEffect(() => {
    if (secondsLeft === 0 && phase === 'review') dispatch(expire());
  }, [dispatch, phase, secondsLeft]);

  const holder = { documents, contacts, deviceKeyId, assurance };
  return {
    disclosure: approved ?? buildDisclosure({ request, holder, choices, now }),
    secondsLeft,
  };
}
