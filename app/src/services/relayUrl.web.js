/** The demo serves the wallet from the relay's own address. */
export const relayUrl = location.origin;
