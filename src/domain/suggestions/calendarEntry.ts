/** One instance of an entry in the device's calendar. */
export interface CalendarEntry {
  /** Shared by all instances of a recurring series. */
  seriesId: string;
  title: string;
  startMs: number;
  allDay: boolean;
  /** The zone in which `startMs` has the entry's date and time; null for the device's. */
  timeZone: string | null;
  frequency: 'daily' | 'weekly' | 'monthly' | 'yearly' | null;
  isInBirthdayCalendar: boolean;
}
