import { useCallback } from 'react';

import type { Settings } from '../domain/settings';
import { useReportError } from './useAction';
import { useBaseStores } from './useStores';

/** A failed write shows a toast and leaves the settings as they were. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useBaseStores();
  const reportError = useReportError();
  return useCallback(
    (changes) => settings.getState().update(changes).catch(reportError),
    [settings, reportError],
  );
}
