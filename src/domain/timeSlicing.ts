/** Less than one frame at 60 Hz. */
const SLICE_DURATION_MS = 12;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Work that yields its completed fraction wherever it can pause, and returns its result. */
export type PausableTask<Result> = Generator<number, Result, void>;

export function runToCompletion<Result>(task: PausableTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns to the event loop between slices, so that the UI stays responsive. */
export async function runInSlices<Result>(
  task: PausableTask<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = task.next();
  }
  onProgress?.(1);
  return step.value;
}

export function* createMapTask<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): PausableTask<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield results.length / items.length;
  }
  return results;
}

export function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  return runInSlices(createMapTask(items, mapItem), onProgress);
}

/** Maps the progress of one step onto the part from `start` to `end` of a longer task. */
export function scaleProgress(onProgress: ProgressListener, start: number, end: number) {
  return (fraction: number) => onProgress(start + fraction * (end - start));
}
