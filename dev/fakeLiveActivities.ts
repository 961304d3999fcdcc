import type { LiveActivityService } from '../src/services/liveActivities/LiveActivityService';
import type { FakeDevice } from './fakeDevice';

export function createFakeLiveActivities(_device: FakeDevice): LiveActivityService {
  return {};
}
