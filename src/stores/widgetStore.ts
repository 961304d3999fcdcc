import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WidgetConfig } from '../domain/records/widgetConfig';
import { createTaskQueue } from '../domain/taskQueue';
import type { WidgetImage } from '../domain/widgets/snapshot';
import { canAddWidgetConfig, listWidgetConfigs } from '../domain/widgets/widgetConfigs';
import type { CoreStores, Stores } from './Stores';
import { buildSnapshot, cacheTimelines } from './widgets/buildSnapshot';
import { listDisplaySources, readDisplayContext } from './widgets/displayedEvent';
import { startAutoRefresh } from './widgets/startAutoRefresh';

interface WidgetState {
  /** Whether the latest refresh failed, so that placed widgets may be out of date. */
  hasFailed: boolean;
  canAddConfig(): boolean;
  /** Rejects if `config` is new and the user's limit has been reached. */
  saveConfig(config: WidgetConfig): Promise<void>;
  removeConfig(configId: string): Promise<void>;
  /** Writes the snapshot if it changed. Never rejects. */
  refresh(): Promise<void>;
  start(): () => void;
}

export type WidgetStore = StoreApi<WidgetState>;

export function createWidgetStore(stores: CoreStores & Pick<Stores, 'entitlement'>): WidgetStore {
  const { services, records, photos, entitlement, clock, device, diagnostics } = stores;
  const enqueue = createTaskQueue();

  /**
   * Resolves to false if the photo has not synced yet or the image cannot be drawn. Its widget then
   * shows the theme's colours, and the next refresh tries again.
   */
  async function drawImage(image: WidgetImage): Promise<boolean> {
    const photoBytes = image.photo && (await photos.getState().read(image.photo.path));
    if (image.photo && !photoBytes) return false;
    try {
      await services.widgets.writeImage(image, photoBytes);
      return true;
    } catch (error) {
      diagnostics.getState().logError('widgets.drawImage', error);
      return false;
    }
  }

  function* prepareSnapshot(): Generator<void> {
    try {
      yield* cacheTimelines(readDisplayContext(stores), clock.getNowMs());
    } catch (error) {
      diagnostics.getState().logError('widgets.prepare', error);
    }
  }

  async function publishSnapshot(): Promise<void> {
    const context = readDisplayContext(stores);
    const configs = listWidgetConfigs(context.tables);
    const { snapshot, images } = buildSnapshot(context, configs, clock.getNowMs());
    const json = JSON.stringify(snapshot);

    // The snapshot goes first, so that a failure with an image cannot leave a hidden title visible.
    if (json !== (await services.widgets.readSnapshot())) {
      await services.widgets.writeSnapshot(json);
    }
    const storedNames = await services.widgets.listImages();
    for (const name of storedNames) {
      if (!images.has(name)) await services.widgets.removeImage(name);
    }
    let hasNewImage = false;
    for (const image of images.values()) {
      if (!storedNames.includes(image.name) && (await drawImage(image))) hasNewImage = true;
    }
    if (hasNewImage) await services.widgets.reload();
  }

  return createStore<WidgetState>((set, get) => ({
    hasFailed: false,

    canAddConfig: () =>
      canAddWidgetConfig(records.getState().active, entitlement.getState().isPremium),

    saveConfig: ({ id, ...content }) =>
      records.getState().save(({ active }) => {
        if (!active.widgetConfig.has(id) && !get().canAddConfig()) {
          throw new Error(`Widget configuration ${id} exceeds the free widgetCount limit`);
        }
        return [{ type: 'widgetConfig', id, content }];
      }),

    removeConfig: (id) =>
      records.getState().save([{ type: 'widgetConfig', id, content: {}, isDeleted: true }]),

    async refresh() {
      try {
        await enqueue(publishSnapshot);
        set({ hasFailed: false });
      } catch (error) {
        diagnostics.getState().logError('widgets.refresh', error);
        set({ hasFailed: true });
      }
    },

    start: () =>
      startAutoRefresh(
        device,
        [...listDisplaySources(stores), photos],
        get().refresh,
        prepareSnapshot,
      ),
  }));
}
