import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { TranslationKey } from '../i18n/translate';
import { AuthError, type AuthUser } from '../services/auth/AuthService';
import { useReportError } from './useAction';
import { useStores } from './useStores';

export function useUser(): AuthUser | null {
  return useStore(useStores().account, ({ user }) => user);
}

/** Returns a function that shows the reason for an AuthError. A cancellation shows nothing. */
export function useReportAuthError(fallbackKey: TranslationKey = 'account.errors.unknown') {
  const reportError = useReportError();
  return useCallback(
    (error: unknown) => {
      if (!(error instanceof AuthError)) reportError(error, fallbackKey);
      else if (error.code !== 'cancelled') reportError(error, `account.errors.${error.code}`);
    },
    [reportError, fallbackKey],
  );
}

/** Runs one sign-in attempt at a time. Cancelling or unmounting aborts it. */
export function useSignInAttempt(onSignedIn: () => void) {
  const reportAuthError = useReportAuthError();
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endAttempt() {
    controllerRef.current = null;
    setIsRunning(false);
  }

  async function runAttempt(signIn: (signal: AbortSignal) => Promise<void>) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsRunning(true);
    try {
      await signIn(controller.signal);
      endAttempt();
      onSignedIn();
    } catch (error) {
      // A cancelled attempt has already ended, and another one may be running.
      if (controller.signal.aborted) return;
      endAttempt();
      reportAuthError(error);
    }
  }

  function cancelAttempt() {
    controllerRef.current?.abort();
    endAttempt();
  }

  return { isRunning, runAttempt, cancelAttempt };
}
