import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type LogEntry,
  logEntrySchema,
  logSchema,
  MAX_LOG_ENTRY_COUNT,
} from '../domain/diagnostics';
import { createTaskQueue } from '../domain/taskQueue';
import { BackendError } from '../services/backend/Backend';
import type { Services } from '../services/Services';
import type { SettingsStore } from './settingsStore';

const STORAGE_KEY = 'diagnosticsLog';

export interface DiagnosticsState {
  /** `code` is a constant such as 'records.save'. It must never contain user text. */
  logError(code: string, error: unknown): void;
  logScreen(screenName: string): void;
  /** Oldest first. An unreadable log is empty. */
  readLog(): Promise<LogEntry[]>;
  clearLog(): Promise<void>;
}

export type DiagnosticsStore = StoreApi<DiagnosticsState>;

/** The log is outside the database, so that it can record a failure to open the database. */
export function createDiagnosticsStore(
  { keyValueStore, device }: Services,
  settings: SettingsStore,
): DiagnosticsStore {
  const enqueue = createTaskQueue();
  const clearLog = () => enqueue(() => keyValueStore.removeItem(STORAGE_KEY));
  const warnOfLogFailure = (error: unknown) => console.warn('diagnostics.write', error);

  async function readEntries(): Promise<LogEntry[]> {
    try {
      return logSchema.parse(JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '[]'));
    } catch {
      return [];
    }
  }

  function appendEntry(kind: LogEntry['kind'], name: string) {
    if (settings.getState().analyticsOptOut) return;
    const loggedAt = new Date(device.getNowMs()).toISOString();
    enqueue(async () => {
      const entries = [...(await readEntries()), logEntrySchema.parse({ loggedAt, kind, name })];
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entries.slice(-MAX_LOG_ENTRY_COUNT)));
    }).catch(warnOfLogFailure);
  }

  settings.subscribe(({ analyticsOptOut }, previous) => {
    if (analyticsOptOut && !previous.analyticsOptOut) clearLog().catch(warnOfLogFailure);
  });

  return createStore<DiagnosticsState>(() => ({
    logError(code, error) {
      console.warn(code, error);
      // The message is not stored, because it can quote user text.
      appendEntry('error', error instanceof BackendError ? `${code}:${error.code}` : code);
    },
    logScreen: (screenName) => appendEntry('screen', screenName),
    readLog: () => enqueue(readEntries),
    clearLog,
  }));
}
