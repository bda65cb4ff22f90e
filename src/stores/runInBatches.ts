export const MIN_BATCH_SIZE = 100;
const MAX_BATCH_COUNT = 50;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressCallback = (progress: Progress) => void;

/** Yields to the event loop between batches, so that progress renders. Stops once `signal` aborts. */
export async function runInBatches<Item>(
  items: readonly Item[],
  runBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressCallback,
  signal?: AbortSignal,
): Promise<void> {
  const totalCount = items.length;
  // Subscribers of the case store go through every case after a batch, so the count is bounded.
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(totalCount / MAX_BATCH_COUNT));
  for (let completedCount = 0; completedCount < totalCount; completedCount += batchSize) {
    if (completedCount > 0) await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) return;
    await runBatch(items.slice(completedCount, completedCount + batchSize));
    onProgress?.({ completedCount: Math.min(completedCount + batchSize, totalCount), totalCount });
  }
}
