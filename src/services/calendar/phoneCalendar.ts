import type { Calendar } from './Calendar';

export function createPhoneCalendar(): Calendar {
  return {};
}
