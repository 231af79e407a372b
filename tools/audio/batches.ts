import { SingleBar } from 'cli-progress';
import pMap from 'p-map';

/** Large enough to amortise process start-up, small enough to keep every core busy. */
const BATCH_SIZE = 40;

interface BatchOptions {
  title: string;
  concurrency: number;
}

/** Runs `processBatch` over slices of `items`, with a progress bar on a terminal. */
export async function mapBatches<Item, Result>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<Result>,
  { title, concurrency }: BatchOptions,
): Promise<Result[]> {
  if (items.length === 0) return [];
  const batches = Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  const progressBar = new SingleBar({
    format: `${title} [{bar}] {value}/{total} clips`,
    clearOnComplete: true,
  });
  progressBar.start(items.length, 0);
  try {
    return await pMap(
      batches,
      async (batch) => {
        const result = await processBatch(batch);
        progressBar.increment(batch.length);
        return result;
      },
      { concurrency },
    );
  } finally {
    progressBar.stop();
  }
}
