/** A clock that runs with `base` and can be moved ahead. A constant `base` makes it stand still. */
export function createFakeClock(base = Date) {
  let offset = 0;
  return {
    now: () => base.now() + offset,
    advance(ms) {
      offset += ms;
    },
  };
}
