export const startRelayClock = (serverTime) => ({
  relay: Date.parse(serverTime),
  wall: Date.now(),
  steady: performance.now(),
});

/**
 * The relay's time now. The steady clock stops while a phone sleeps and the wall clock can be
 * set back, so whichever has run further counts.
 */
export const relayNow = ({ relay, wall, steady }) =>
  relay + Math.max(Date.now() - wall, performance.now() - steady);
