const BATCH_SIZE = 200;

/**
 * Receives the finished share of a task, from 0 to 1. The task awaits the result, so a listener
 * can pause it while the UI draws, or stop it by throwing.
 */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export const ignoreProgress: ProgressListener = () => undefined;

/** Returns the listener for one step, which covers `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Returns the listeners for two consecutive steps, of which the first covers `firstShare`. */
export function splitProgress(
  onProgress: ProgressListener,
  firstShare = 0.5,
): [ProgressListener, ProgressListener] {
  return [scaleProgress(onProgress, 0, firstShare), scaleProgress(onProgress, firstShare, 1)];
}

export async function forEachInBatches<Item>(
  items: readonly Item[],
  onProgress: ProgressListener,
  processItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      await onProgress(start / items.length);
    }

    items
      .slice(start, start + BATCH_SIZE)
      .forEach((item, index) => processItem(item, start + index));
  }
}

/** Lets pending touches and renders run. A resolved promise alone would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function toPercent(fraction: number): number {
  return Math.round(fraction * 100);
}
