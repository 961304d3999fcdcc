import type { Calendar } from '../src/services/calendar/Calendar';
import type { FakeDevice } from './fakeDevice';

export function createFakeCalendar(_device: FakeDevice): Calendar {
  return {};
}
