import { EventEmitter } from 'node:events';
import { CodedError } from '../../protocol/index.js';

const MAX_WAITING = 10_000;

/** The sites that are waiting, in this process, for a request to change. */
export function createWaiters() {
  const changes = new EventEmitter().setMaxListeners(0);
  let waiting = 0;
  let closed = false;

  const wake = (id) => changes.emit(id);
  const wakeAll = () => changes.eventNames().forEach(wake);

  return {
    wake,
    wakeAll,

    close() {
      closed = true;
      wakeAll();
    },

    /** Start watching before reading the request, so that no change falls between the two. */
    watch(id) {
      let listener, timer;
      const changed = new Promise((resolve) => changes.on(id, (listener = resolve)));
      return {
        async changeWithin(ms) {
          if (closed) return;
          if (waiting >= MAX_WAITING) {
            throw new CodedError('unavailable', 'Too many sites are waiting.', { retryAfter: 1 });
          }
          timer = setTimeout(listener, ms);
          waiting += 1;
          await changed;
          waiting -= 1;
        },
        stop() {
          clearTimeout(timer);
          changes.off(id, listener);
        },
      };
    },
  };
}
