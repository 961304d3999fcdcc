import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Settings, settingsSchema } from '../domain/settings';
import { createTaskQueue } from '../domain/taskQueue';
import type { KeyValueStore } from '../services/keyValueStore/KeyValueStore';

const STORAGE_KEY = 'settings';

export interface SettingsState extends Settings {
  load(): Promise<void>;
  /** Rejects, and changes nothing, if the settings cannot be written. */
  update(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const enqueue = createTaskQueue();
  return createStore<SettingsState>((set, get) => ({
    ...parseSettings(null),
    async load() {
      set(parseSettings(await keyValueStore.getItem(STORAGE_KEY)));
    },
    update: (changes) =>
      enqueue(async () => {
        const settings = settingsSchema.parse({ ...get(), ...changes });
        await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
        set(settings);
      }),
  }));
}
