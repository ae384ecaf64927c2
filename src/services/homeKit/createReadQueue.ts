import { range, Semaphore } from 'es-toolkit';

/** More parallel reads than this make HomeKit time out. */
const MAX_CONCURRENT_READS = 8;

type ReadQueue = <Item>(
  items: Item[],
  readItem: (item: Item) => Promise<void>,
  signal?: AbortSignal,
) => Promise<void>;

/**
 * Returns a function that reads items in order. Its calls share one concurrency limit and take
 * turns, so a short call does not wait until a whole home has been read.
 */
export function createReadQueue(): ReadQueue {
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);

  return async (items, readItem, signal) => {
    const sharedIterator = items.values();
    async function runWorker() {
      for (const item of sharedIterator) {
        if (signal?.aborted) return;
        await semaphore.acquire();
        await readItem(item).finally(() => semaphore.release());
      }
    }
    await Promise.all(range(MAX_CONCURRENT_READS).map(runWorker));
  };
}
