import type { Page } from 'playwright-core';

import type { PermissionName, PermissionStatus } from '../../dev/fakeDevice';
import { loadSampleEvents, navigate, press, scrollToEnd } from '../support/actions';
import { setSubscription } from '../support/premium';
import type { Scene } from '../support/Scene';

/** Changes a permission in the system settings, and returns to the app. */
async function setPermission(page: Page, name: PermissionName, status: PermissionStatus) {
  await page.evaluate(
    async (permission) => {
      const { device } = yonday.services;
      device.overrides.setState({ isForeground: false });
      device.setPermission(permission.name, permission.status);
      device.overrides.setState({ isForeground: true });
      await yonday.stores.notifications.getState().reschedule();
    },
    { name, status },
  );
}

async function addReminders(page: Page, eventId: string, offsets: number[]) {
  await page.evaluate(
    (event) =>
      yonday.stores.events.saveEvent({
        eventId: event.eventId,
        content: {},
        savedReminders: event.offsets.map((offsetMinutes, index) => ({
          id: `${event.eventId}-scene-${index}`,
          offsetMinutes,
          soundId: index === 0 ? 'harp' : null,
          enabled: index !== 1,
        })),
        removedReminderIds: [],
      }),
    { eventId, offsets },
  );
}

async function setCalendarContents(page: Page, contents: typeof yonday.services.calendar.contents) {
  await page.evaluate((value) => Object.assign(yonday.services.calendar.contents, value), contents);
  await setPermission(page, 'calendar', 'granted');
}

export const scenes: Scene[] = [
  {
    name: 'reminders',
    async run(page, capture) {
      await loadSampleEvents(page);
      await setPermission(page, 'exactAlarms', 'denied');
      await navigate(page, 'Reminders', { eventId: 'sample-sailing' });
      await capture('reminders-empty');
      await press(page, 'At the time');
      await capture('reminders-permission');
      await press(page, 'Continue');
      await capture('reminders-exact-alarms');
      await press(page, 'Not now');
      await capture('reminders-inexact');
      await setPermission(page, 'notifications', 'denied');
      await capture('reminders-denied');
      await setPermission(page, 'notifications', 'granted');
      await setPermission(page, 'exactAlarms', 'granted');
      await press(page, 'Add a reminder');
      await capture('reminders-add');
      await press(page, 'Custom');
      await page.getByRole('textbox').fill('400');
      await capture('reminders-custom-invalid');
      await press(page, 'Close');
      await setSubscription(page, 'active');
      await addReminders(page, 'sample-sailing', [10_080, 1440, 200 * 1440, 90]);
      await capture('reminders');
      await press(page, 'At the time');
      await capture('reminders-edit');
      await press(page, 'Close');
      await navigate(page, 'Reminders', { eventId: 'sample-birthday' });
      await capture('reminders-all-day');
    },
  },
  {
    name: 'sounds',
    async run(page, capture) {
      await navigate(page, 'Sounds');
      await capture('sounds-locked');
      await setSubscription(page, 'active');
      await press(page, 'Marimba');
      await capture('sounds');
    },
  },
  {
    name: 'suggestions',
    async run(page, capture) {
      await navigate(page, 'Suggestions');
      await capture('suggestions-locked');
      await setSubscription(page, 'active');
      await capture('suggestions-permission');
      await setPermission(page, 'calendar', 'denied');
      await capture('suggestions-denied');
      await setCalendarContents(page, { entries: [], isUnreadable: true });
      await capture('suggestions-failed');
      await setCalendarContents(page, { entries: [], isUnreadable: false });
      await capture('suggestions-empty');
      await setCalendarContents(page, { entries: null, isUnreadable: false });
      await loadSampleEvents(page);
      await capture('suggestions');
      await scrollToEnd(page);
      await capture('suggestions-reminders');
    },
  },
];
