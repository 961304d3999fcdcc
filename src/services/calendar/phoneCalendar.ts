import {
  CalendarType,
  EntityTypes,
  EventStatus,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';

import type { CalendarEntry } from '../../domain/suggestions/calendarEntry';
import { toPermissionStatus } from '../PermissionStatus';
import type { Calendar } from './Calendar';

/** An all-day entry starts at midnight in UTC on Android, and in the device's zone on iOS. */
function getTimeZone({ allDay, timeZone }: ExpoCalendarEvent): string | null {
  if (!allDay) return timeZone || null;
  return Platform.OS === 'android' ? 'UTC' : null;
}

function toEntry(event: ExpoCalendarEvent, birthdayCalendarIds: string[]): CalendarEntry {
  return {
    // On Android an edited instance has an id of its own, and its series' in `originalId`.
    seriesId: event.originalId ?? event.id,
    title: event.title ?? '',
    startMs: new Date(event.startDate).getTime(),
    allDay: event.allDay,
    timeZone: getTimeZone(event),
    frequency: event.recurrenceRule?.frequency ?? null,
    isInBirthdayCalendar: birthdayCalendarIds.includes(event.calendarId),
  };
}

export function createPhoneCalendar(): Calendar {
  return {
    getPermission: async () => toPermissionStatus(await getCalendarPermissions()),
    requestPermission: async () => toPermissionStatus(await requestCalendarPermissions()),
    openSettings: () => Linking.openSettings(),

    async listEntries(startMs, endMs) {
      const calendars = await getCalendars(EntityTypes.EVENT);
      if (calendars.length === 0) return [];
      const birthdayCalendarIds = calendars
        .filter((calendar) => calendar.type === CalendarType.BIRTHDAYS)
        .map((calendar) => calendar.id);
      const events = await listEvents(calendars, new Date(startMs), new Date(endMs));
      return events
        .filter((event) => event.status !== EventStatus.CANCELED)
        .map((event) => toEntry(event, birthdayCalendarIds));
    },
  };
}
