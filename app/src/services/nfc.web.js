import { createChip, specimenContents } from '@demo/chip';
import { CodedError } from '@protocol';

/** About a real chip's pace, which also lets the page draw its progress. */
const EXCHANGE_MS = 15;

let onReader = null;

/** Lays a specimen on the simulated reader, or with null takes it off. */
export function placeOnReader(specimen) {
  onReader = specimen;
}

/** Runs `work(transceive)` while a chip is in reach. Aborting `signal` cuts the connection. */
export async function withChip(work, signal) {
  if (!onReader) throw new CodedError('no_chip');
  const chip = createChip(specimenContents(onReader));
  return work(async (command) => {
    await new Promise((resolve) => setTimeout(resolve, EXCHANGE_MS));
    signal.throwIfAborted();
    return chip(command);
  });
}
