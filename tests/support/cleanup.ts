const cleanupFunctions = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup) {
  cleanupFunctions.push(cleanup);
}

async function runCleanup() {
  for (const cleanup of cleanupFunctions.splice(0).reverse()) await cleanup();
}

// Scripts use these helpers outside Jest.
globalThis.afterEach?.(runCleanup);
