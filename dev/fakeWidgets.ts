import type { WidgetService } from '../src/services/widgets/WidgetService';
import type { FakeDevice } from './fakeDevice';

export function createFakeWidgets(_device: FakeDevice): WidgetService {
  return {};
}
