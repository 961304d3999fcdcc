import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/Services';
import type { SettingsStore } from './settingsStore';

export interface DiagnosticsState {
  /** `code` is a constant such as 'records.save'. It must never contain user text. */
  logError(code: string, error: unknown): void;
  logScreen(screenName: string): void;
}

export type DiagnosticsStore = StoreApi<DiagnosticsState>;

export function createDiagnosticsStore(
  _services: Services,
  _settings: SettingsStore,
): DiagnosticsStore {
  return createStore<DiagnosticsState>(() => ({
    logError: (code, error) => console.warn(code, error),
    logScreen: () => undefined,
  }));
}
