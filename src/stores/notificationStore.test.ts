import { setPremium } from '../../tests/support/premium';
import {
  addReminder,
  createServicesWithPermissions,
  toFireTimes,
} from '../../tests/support/reminders';
import { TEST_NOW } from '../../tests/support/testServices';
import { addEvent, launchStores, openStores } from '../../tests/support/testStores';

const DAY_BEFORE = '2027-01-21T17:00:00.000Z';

/** A device with one event and one reminder, scheduled. `createStores` may be `launchStores`. */
async function setUpReminder({ createStores = openStores, permissions, event, reminder } = {}) {
  const services = createServicesWithPermissions({ notifications: 'granted', ...permissions });
  const stores = await createStores(services);
  const eventId = await addEvent(stores, event);
  const reminderId = await addReminder(stores, eventId, reminder);
  const { reschedule } = stores.notifications.getState();
  await reschedule();
  const { notifications, device } = services;
  return { stores, eventId, reminderId, reschedule, notifications, device };
}

describe('content', () => {
  test.each([
    [{ emoji: '✈️' }, 1440, '✈️ Trip', '1 day to go · Fri 22 Jan · 18:00'],
    [{}, 0, 'Trip', 'The moment is here.'],
    [{ allDay: true }, 60, 'Trip', 'Today is the day.'],
    [{ allDay: true }, 600, 'Trip', '1 day to go · Fri 22 Jan'],
    [
      { title: 'Mum', category: 'birthday', repeat: 'yearly', targetAt: '1966-01-22T17:00:00Z' },
      0,
      'Mum · turns 61',
      'The moment is here.',
    ],
  ])('for event %j and offset %d', async (event, offsetMinutes, title, body) => {
    const { notifications } = await setUpReminder({ event, reminder: { offsetMinutes } });
    expect(notifications.listPending()[0]).toMatchObject({ title, body });
  });

  test('a capsule notification targets the capsule and omits its message', async () => {
    const { stores, eventId, reschedule, notifications } = await setUpReminder();
    const unlockAt = '2027-02-01T08:00:00.000Z';
    const content = { eventId, message: 'Secret', mediaPaths: [], unlockAt, openedAt: null };
    await stores.records.getState().save([{ type: 'capsule', id: eventId, content }]);
    await reschedule();

    const request = notifications.listPending()[1];
    expect(request.target).toEqual({ screen: 'capsule', eventId });
    expect(JSON.stringify(request)).not.toContain('Secret');
  });

  test('a milestone notification names the milestone', async () => {
    const { stores, eventId, reschedule, notifications } = await setUpReminder();
    await stores.events.updateDisplay(eventId, { notifiesMilestones: true });
    await reschedule();
    expect(notifications.listPending()[0].body).toBe('Milestone: 7 days to go');
  });
});

describe('reschedule', () => {
  test('makes no call if nothing changed', async () => {
    const { notifications, reschedule } = await setUpReminder();
    const schedule = jest.spyOn(notifications, 'schedule');
    const cancel = jest.spyOn(notifications, 'cancel');
    await reschedule();
    expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
  });

  test('overlapping runs schedule each notification once', async () => {
    const { stores, eventId, notifications, reschedule } = await setUpReminder();
    await addReminder(stores, eventId, { offsetMinutes: 0 });
    const schedule = jest.spyOn(notifications, 'schedule');
    await Promise.all([reschedule(), Promise.resolve().then(reschedule), reschedule()]);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('replacing a full schedule stays within the system limit', async () => {
    const { stores, eventId, notifications, reschedule } = await setUpReminder({
      event: { repeat: 'weekly' },
    });
    const content = { targetAt: '2027-01-23T17:00:00.000Z' };
    await stores.records.getState().save([{ type: 'event', id: eventId, content }]);
    await reschedule();
    expect(notifications.listPending()).toHaveLength(61);
  });

  test('a yearly reminder arrives in two successive years without the app being opened', async () => {
    const { notifications, device } = await setUpReminder({ event: { repeat: 'yearly' } });
    device.setNow('2028-02-01T00:00:00Z');
    expect(toFireTimes(notifications.listDelivered())).toEqual([
      DAY_BEFORE,
      '2028-01-21T17:00:00.000Z',
    ]);
  });

  test('a failed call is retried by the next run', async () => {
    const { stores, eventId, notifications, reschedule } = await setUpReminder();
    await addReminder(stores, eventId, { offsetMinutes: 0 });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    await reschedule();
    await reschedule();
    expect(notifications.listPending()).toHaveLength(2);
  });

  test('schedules an unconfirmed alarm again', async () => {
    const { notifications, reschedule } = await setUpReminder();
    const [scheduled] = await notifications.listScheduled();
    notifications.listScheduled = async () => [{ ...scheduled, isAlarmConfirmed: false }];
    const schedule = jest.spyOn(notifications, 'schedule');
    await reschedule();
    expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ id: scheduled.id }));
  });

  test('keeps a due notification that an inexact alarm has not delivered yet', async () => {
    const { notifications, device, reschedule } = await setUpReminder({
      permissions: { exactAlarms: 'denied' },
    });
    device.setNow('2027-01-21T17:20:00Z');
    await reschedule();
    device.setNow('2027-01-21T18:01:00Z');
    expect(toFireTimes(notifications.listDelivered())).toEqual([DAY_BEFORE]);
  });

  test.each(['2026-01-10T14:00:00Z', '2028-01-10T14:00:00Z'])(
    'a reminder is scheduled once after the clock returns from %s',
    async (incorrectNow) => {
      const { notifications, device, reschedule } = await setUpReminder();
      device.setNow(incorrectNow);
      await reschedule();
      device.setNow(TEST_NOW);
      await reschedule();
      expect(toFireTimes(notifications.listPending())).toEqual([DAY_BEFORE]);
    },
  );

  test('a permission that is withdrawn and granted again restores the schedule', async () => {
    const { notifications, device, reschedule } = await setUpReminder();
    device.setPermission('notifications', 'denied');
    await reschedule();
    device.setPermission('notifications', 'granted');
    await reschedule();
    expect(toFireTimes(notifications.listPending())).toEqual([DAY_BEFORE]);
  });

  test('granting exact alarms makes a scheduled reminder punctual', async () => {
    const { stores, notifications, device } = await setUpReminder({
      permissions: { exactAlarms: 'denied' },
    });
    await stores.notifications.getState().requestExactAlarms();
    device.setNow(DAY_BEFORE);
    expect(notifications.listDelivered()).toHaveLength(1);
  });
});

describe('sounds', () => {
  async function setUpSubscriber(reminder) {
    const context = await setUpReminder({ createStores: launchStores, reminder });
    await setPremium(context.stores);
    await context.reschedule();
    return context;
  }

  test('a subscriber’s reminder has its own sound and a channel for it', async () => {
    const { notifications } = await setUpSubscriber({ soundId: 'harp' });
    expect(notifications.listPending()[0].soundId).toBe('harp');
    expect(notifications.channelNames.get('harp')).toBe('Reminders · Harp');
  });

  test.each([null, 'fromNewerVersion'])('soundId %p plays the default sound', async (soundId) => {
    const { stores, notifications, reschedule } = await setUpSubscriber({ soundId });
    await stores.settings.getState().update({ reminderSoundId: 'chime' });
    await reschedule();
    expect(notifications.listPending()[0].soundId).toBe('chime');
  });

  test('after a lapse the system sound plays and the choice is kept', async () => {
    const { stores, reminderId, notifications, reschedule } = await setUpSubscriber({
      soundId: 'harp',
    });
    await setPremium(stores, false);
    await reschedule();
    expect(notifications.listPending()[0].soundId).toBeNull();
    expect(stores.records.getState().active.reminder.get(reminderId).soundId).toBe('harp');
  });
});

describe('automatic runs', () => {
  const setUpStarted = (options) => setUpReminder({ createStores: launchStores, ...options });
  const flushTimers = () => jest.advanceTimersByTimeAsync(1000);

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('launching schedules the stored reminders', async () => {
    const services = createServicesWithPermissions({ notifications: 'granted' });
    const stores = await openStores(services);
    await addReminder(stores, await addEvent(stores));
    await launchStores(services);
    await flushTimers();
    expect(toFireTimes(services.notifications.listPending())).toEqual([DAY_BEFORE]);
  });

  test('deleting the event cancels its reminders', async () => {
    const { stores, eventId, notifications } = await setUpStarted();
    await stores.events.setDeleted(eventId, true);
    await flushTimers();
    expect(notifications.listPending()).toEqual([]);
  });

  test('unarchiving the event resumes its reminders', async () => {
    const { stores, eventId, notifications } = await setUpStarted({ event: { archived: true } });
    await stores.events.setArchived(eventId, false);
    await flushTimers();
    expect(toFireTimes(notifications.listPending())).toEqual([DAY_BEFORE]);
  });

  test('a record committed by sync is scheduled', async () => {
    const { stores, reminderId, notifications } = await setUpStarted();
    await stores.records.getState().commit(({ active }) => ({
      put: [{ ...active.reminder.get(reminderId), offsetMinutes: 0 }],
    }));
    await flushTimers();
    expect(toFireTimes(notifications.listPending())).toEqual(['2027-01-22T17:00:00.000Z']);
  });

  test('leaving the app applies an edit without waiting for a timer', async () => {
    const { stores, eventId, notifications, device } = await setUpStarted();
    await addReminder(stores, eventId, { offsetMinutes: 0 });
    device.overrides.setState({ isForeground: false });
    await jest.advanceTimersByTimeAsync(0);
    expect(notifications.listPending()).toHaveLength(2);
  });

  test('a change of time zone moves all-day reminders', async () => {
    const { notifications, device } = await setUpStarted({ event: { allDay: true } });
    device.overrides.setState({ timeZone: 'Asia/Tokyo' });
    await flushTimers();
    expect(toFireTimes(notifications.listPending())).toEqual(['2027-01-21T00:00:00.000Z']);
  });

  test('a change of allDayReminderTime moves all-day reminders', async () => {
    const { stores, notifications } = await setUpStarted({ event: { allDay: true } });
    await stores.settings.getState().update({ allDayReminderTime: '07:15' });
    await flushTimers();
    expect(toFireTimes(notifications.listPending())).toEqual(['2027-01-21T06:15:00.000Z']);
  });

  test('a change of language rewrites scheduled notifications', async () => {
    const { stores, notifications } = await setUpStarted({ reminder: { offsetMinutes: 0 } });
    await stores.settings.getState().update({ language: 'de' });
    await flushTimers();
    expect(stores.locale.getState().language).toBe('de');
    expect(notifications.listPending()).toMatchObject([
      { body: stores.locale.getState().t('notifications.now') },
    ]);
  });

  test('a change of locale rewrites scheduled notifications', async () => {
    const { device, notifications } = await setUpStarted();
    device.overrides.setState({ languageTags: ['en-US'] });
    await flushTimers();
    expect(notifications.listPending()[0].body).toContain('Jan 22');
  });

  test('hiding titles removes the title and emoji from scheduled payloads', async () => {
    const { stores, notifications } = await setUpStarted({ event: { emoji: '✈️' } });
    await stores.settings.getState().update({ hideTitlesOnLockScreen: true });
    await flushTimers();
    expect(notifications.listPending()).toMatchObject([{ title: 'Event' }]);
    expect(JSON.stringify(notifications.listPending())).not.toMatch(/Trip|✈/);
  });

  test('hiding titles dismisses delivered notifications', async () => {
    const { stores, notifications, device } = await setUpStarted();
    device.setNow(DAY_BEFORE);
    await stores.settings.getState().update({ hideTitlesOnLockScreen: true });
    await flushTimers();
    expect(notifications.listDelivered()).toEqual([]);
  });

  test('granting permission in the system settings schedules reminders on resume', async () => {
    const { notifications, device } = await setUpStarted({
      permissions: { notifications: 'denied' },
    });
    device.overrides.setState({ isForeground: false });
    await flushTimers();
    device.setPermission('notifications', 'granted');
    device.overrides.setState({ isForeground: true });
    await flushTimers();
    expect(toFireTimes(notifications.listPending())).toEqual([DAY_BEFORE]);
  });

  test('a denial changes no record, so other devices keep their reminders', async () => {
    const { stores, device, reschedule } = await setUpStarted();
    const remindersBefore = stores.records.getState().active.reminder;
    device.setPermission('notifications', 'denied');
    await reschedule();
    expect(stores.records.getState().active.reminder).toBe(remindersBefore);
  });
});
