import { MINUTE_MS, SECOND_MS } from '../../domain/time/localTime';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface RetryingTask {
  /** Resolves after a run that began after this call. Never rejects. */
  request(): Promise<void>;
  /** Also resets the backoff, so that a failure just after a reconnect is retried promptly. */
  cancelRetry(): void;
}

interface RetryingTaskOptions {
  run(): Promise<void>;
  onError(error: unknown): Promise<void>;
  shouldRetry(): boolean;
}

/** Exponential, with jitter so that devices do not all return together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Runs never overlap, and all requests made during one run share the next. */
export function createRetryingTask(options: RetryingTaskOptions): RetryingTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry() {
    clearTimeout(retryTimer);
    failureCount = 0;
  }

  async function runOnce() {
    isRunQueued = false;
    clearTimeout(retryTimer);
    try {
      await options.run();
      failureCount = 0;
    } catch (error) {
      await options.onError(error);
      failureCount += 1;
      if (options.shouldRetry()) retryTimer = setTimeout(request, getRetryDelayMs(failureCount));
    }
  }

  function request(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runOnce);
    isRunQueued = true;
    return lastRun;
  }

  return { request, cancelRetry };
}
