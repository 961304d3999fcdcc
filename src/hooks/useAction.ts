import { useCallback, useRef, useState } from 'react';

import type { TranslationKey } from '../i18n/translate';
import { isStorageFull } from '../services/database/storageErrors';
import { useBaseStores } from './useStores';
import { useToast } from './useToast';

/** Returns a function that logs a failure and tells the user what to do about it. */
export function useReportError(): (error: unknown, messageKey?: TranslationKey) => void {
  const { diagnostics, locale } = useBaseStores();
  const { showError } = useToast();
  return useCallback(
    (error, messageKey = 'errors.saveFailed') => {
      diagnostics.getState().logError(messageKey, error);
      showError(locale.getState().t(isStorageFull(error) ? 'errors.storageFull' : messageKey));
    },
    [diagnostics, locale, showError],
  );
}

/** Runs one task at a time: a second tap while it runs is ignored, and a failure shows a toast. */
export function useAction(failureMessageKey?: TranslationKey) {
  const reportError = useReportError();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(
    async (task: () => Promise<unknown>): Promise<void> => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await task();
      } catch (error) {
        reportError(error, failureMessageKey);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [reportError, failureMessageKey],
  );

  return { runAction, isRunning };
}
