const cleanupFunctions = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup) {
  cleanupFunctions.push(cleanup);
}

export async function runCleanup() {
  for (const cleanup of cleanupFunctions.splice(0).reverse()) await cleanup();
}

// Benchmarks use these helpers outside Jest, and call `runCleanup` themselves.
globalThis.afterEach?.(runCleanup);
