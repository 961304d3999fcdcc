import { useEffect, useState } from 'react';

import type { SharedView } from '../domain/sharing/shareLink';
import { useDevice, useStores } from './useStores';

type SharedViewResult =
  { status: 'loading' | 'offline' | 'revoked' | 'failed' } | { status: 'loaded'; view: SharedView };

/** Reads `slug` from the server, and again on reconnection. Nothing is stored. */
export function useSharedView(slug: string): SharedViewResult & { retry(): void } {
  const { shares, diagnostics } = useStores();
  const isOnline = useDevice((device) => device.isOnline);
  const [result, setResult] = useState<SharedViewResult>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    shares
      .getState()
      .readSharedView(slug)
      .then(
        (view) => {
          if (isCurrent) setResult(view ? { status: 'loaded', view } : { status: 'revoked' });
        },
        (error) => {
          diagnostics.getState().logError('shares.read', error);
          if (isCurrent) setResult({ status: 'failed' });
        },
      );
    return () => {
      isCurrent = false;
    };
  }, [shares, diagnostics, slug, isOnline, retryCount]);

  function retry() {
    setResult({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  const hasAnswer = result.status === 'loaded' || result.status === 'revoked';
  return isOnline || hasAnswer ? { ...result, retry } : { status: 'offline', retry };
}
