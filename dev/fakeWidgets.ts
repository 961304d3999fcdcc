import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WidgetImage } from '../src/domain/widgets/snapshot';
import type { WidgetService } from '../src/services/widgets/WidgetService';
import type { FakeDevice } from './fakeDevice';

interface FakeWidgetFiles {
  json: string | null;
  writeCount: number;
  images: WidgetImage[];
  isFailing: boolean;
}

export interface FakeWidgets extends WidgetService {
  files: StoreApi<FakeWidgetFiles>;
}

export function createFakeWidgets(_device: FakeDevice): FakeWidgets {
  const files = createStore<FakeWidgetFiles>(() => ({
    json: null,
    writeCount: 0,
    images: [],
    isFailing: false,
  }));
  return {
    files,
    readSnapshot: async () => files.getState().json,
    async writeSnapshot(json) {
      if (files.getState().isFailing)
        throw new Error('The fake widget directory has isFailing set');
      files.setState(({ writeCount }) => ({ json, writeCount: writeCount + 1 }));
    },
    listImages: async () => files.getState().images.map(({ name }) => name),
    writeImage: async (image) => files.setState(({ images }) => ({ images: [...images, image] })),
    removeImage: async (name) =>
      files.setState(({ images }) => ({ images: images.filter((image) => image.name !== name) })),
    reload: async () => undefined,
  };
}
