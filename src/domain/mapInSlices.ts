/** Less than one frame at 60 Hz. */
const SLICE_DURATION_MS = 12;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Like `Array.map`, but yields to the event loop between slices, so that the UI stays responsive. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    onProgress?.(results.length / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }
  onProgress?.(1);
  return results;
}

/** Maps the progress of one step onto the part from `start` to `end` of a longer task. */
export function scaleProgress(onProgress: ProgressListener, start: number, end: number) {
  return (fraction: number) => onProgress(start + fraction * (end - start));
}
