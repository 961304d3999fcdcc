import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveActivityContent } from '../src/domain/widgets/liveActivity';
import type { LiveActivityService } from '../src/services/liveActivities/LiveActivityService';
import type { FakeDevice } from './fakeDevice';

interface FakeSystemState {
  contents: Record<string, LiveActivityContent>;
  isAllowed: boolean;
}

export interface FakeLiveActivities extends LiveActivityService {
  system: StoreApi<FakeSystemState>;
}

export function createFakeLiveActivities(device: FakeDevice): FakeLiveActivities {
  const system = createStore<FakeSystemState>(() => ({ contents: {}, isAllowed: true }));
  const update = async (id: string, content: LiveActivityContent) =>
    system.setState(({ contents }) => ({ contents: { ...contents, [id]: content } }));
  let startCount = 0;

  return {
    system,
    update,
    requestPermission: async () => system.getState().isAllowed,
    listIds: async () =>
      Object.entries(system.getState().contents)
        .filter(([, { endsMs }]) => endsMs > device.getNowMs())
        .map(([id]) => id),
    async start(content) {
      startCount += 1;
      const id = `activity-${startCount}`;
      await update(id, content);
      return id;
    },
    end: async (id) =>
      system.setState(({ contents: { [id]: _ended, ...contents } }) => ({ contents })),
  };
}
