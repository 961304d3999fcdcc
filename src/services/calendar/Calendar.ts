import type { CalendarEntry } from '../../domain/suggestions/calendarEntry';
import type { PermissionStatus } from '../PermissionStatus';

/** Read access to the device's calendars. */
export interface Calendar {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** One entry for each instance in the interval. Cancelled ones are left out. */
  listEntries(startMs: number, endMs: number): Promise<CalendarEntry[]>;
}
