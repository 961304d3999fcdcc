import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime, applyChange, press, renderApp, typeText } from './support/renderApp';
import { createTestServices } from './support/testServices';

const HABIT = { title: 'Habit', targetAt: '2026-12-01T09:00:00.000Z', mode: 'countup' };

const listEvents = ({ stores }) => [...stores.records.getState().active.event.values()];

async function openNewEvent(services?) {
  const app = await renderApp({ services });
  await press('Create an event');
  await typeText('Title', 'Concert');
  return app;
}

async function openDetail(fields = {}) {
  const app = await renderApp({ events: [{ id: 'event', ...fields }] });
  await app.navigate('EventDetail', { eventId: 'event' });
  return app;
}

async function pressAll(...labels) {
  for (const label of labels) await press(label);
}

describe('the Editor', () => {
  test('shows an error at an empty title', async () => {
    const app = await openNewEvent();
    await typeText('Title', ' ');

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give your event a title.');
    expect(listEvents(app)).toEqual([]);
  });

  test('makes one event from a double tap on Save', async () => {
    const app = await openNewEvent();

    fireEvent.press(screen.getByLabelText('Save'));
    await press('Save');

    expect(listEvents(app)).toHaveLength(1);
  });

  test('reaches 1961 in three taps of the date sheet', async () => {
    await openNewEvent();

    await pressAll(/^Date, /, 'Year, 2027', '1960s', '1961', 'Done');

    expect(screen.getByLabelText('Date, 11 Jan 1961')).toBeOnTheScreen();
  });

  test('takes a date as a distance', async () => {
    await openNewEvent();
    await pressAll(/^Date, /, 'From today', 'Weeks', 'Ago');
    await typeText('How many', '3');

    await press('Done');

    expect(screen.getByLabelText('Date, 20 Dec 2026')).toBeOnTheScreen();
  });

  test('has an adjustable period wheel on a 12-hour clock', async () => {
    const services = createTestServices();
    services.device.overrides.setState({ uses24HourClock: false });
    await openNewEvent(services);
    await press(/^Time, /);

    fireEvent(screen.getByLabelText('Morning or afternoon'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Done');

    expect(screen.getByLabelText(/^Time, 9:00\spm$/)).toBeOnTheScreen();
  });

  test('finds a time zone by a city in it', async () => {
    const app = await openNewEvent();
    await press(/^Time zone, /);
    await typeText('Search city or country', 'osaka');

    await pressAll('Tokyo, GMT+9', 'Save');

    expect(listEvents(app)).toMatchObject([
      { timeZone: 'Asia/Tokyo', targetAt: '2027-01-11T00:00:00.000Z' },
    ]);
  });

  test('saves the chosen look', async () => {
    const app = await openNewEvent();

    await pressAll(
      'Emoji',
      '🎸',
      'Mono',
      'Custom colour',
      'One colour',
      'Colour #F2C14E',
      'Done',
      'Save',
    );

    expect(listEvents(app)).toMatchObject([{ emoji: '🎸', fontId: 'mono', colors: ['#F2C14E'] }]);
  });

  test('shows a background photo on the saved event', async () => {
    const { services } = await openNewEvent();
    services.photoPicker.photos = [{ bytes: new Uint8Array([1, 2, 3]), averageColor: '#204060' }];

    await pressAll('Background photo', 'Save', 'Back');

    expect(screen.getByTestId('background-photo', { includeHiddenElements: true })).toBeTruthy();
  });

  test('asks before the platform’s back action discards changes', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openNewEvent();

    await applyChange(() =>
      Platform.OS === 'android' ? addBackListener.mock.lastCall[1]() : app.navigation.goBack(),
    );
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Concert');
  });

  test('leaves after Discard', async () => {
    await openNewEvent();

    await pressAll('Cancel', 'Discard');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  test('keeps the draft when the disk is full, and saves it once there is room', async () => {
    const app = await openNewEvent();
    const { sqlite } = app.services.databaseFile;
    await typeText('Notes', '🎂'.repeat(1000));
    sqlite.pragma('max_page_count = 1');

    await press('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

    sqlite.pragma('max_page_count = 1000');
    await press('Save');
    expect(listEvents(app)).toMatchObject([{ title: 'Concert' }]);
  });

  test('does not undo a change that arrived while it was open', async () => {
    const app = await openDetail();
    await press('Edit');
    await typeText('Title', 'Holiday');
    await applyChange(() =>
      app.stores.records
        .getState()
        .save([{ type: 'event', id: 'event', content: { notes: 'Synced' } }]),
    );

    await press('Save');

    expect(listEvents(app)).toMatchObject([{ title: 'Holiday', notes: 'Synced' }]);
  });
});

describe('Detail', () => {
  test('cycles progress from the bar to the ring', async () => {
    await openDetail({ startAt: '2026-12-09T23:00:00.000Z' });

    await press('Show progress as a ring');

    expect(screen.getByTestId('progress-ring')).toHaveTextContent(/72%31 of 43 days/);
  });

  test('switches the unit on a tap, and Home shows it too', async () => {
    await openDetail();

    await pressAll('12 days, 3 hours until Trip', 'Back');

    expect(screen.getByLabelText('1 week, 5 days, 3 hours until Trip')).toBeOnTheScreen();
  });

  test('counts the chosen working days', async () => {
    await openDetail();

    await pressAll(/^Count in, /, 'Working days', 'Friday', 'Done');

    expect(screen.getByLabelText('8 working days until Trip')).toBeOnTheScreen();
  });

  test('shows the next milestone', async () => {
    await openDetail();

    expect(screen.getByText('7 days to go')).toBeOnTheScreen();
  });

  test('celebrates when the counter reaches zero on screen', async () => {
    await openDetail({ targetAt: '2027-01-10T14:00:30.000Z' });

    await advanceTime(10_000);
    expect(screen.queryByTestId('celebration', { includeHiddenElements: true })).toBeNull();

    await advanceTime(20_000);
    expect(screen.getByTestId('celebration', { includeHiddenElements: true })).toBeTruthy();
  });

  test('duplicates the event', async () => {
    const app = await openDetail();

    await press('Duplicate');

    expect(listEvents(app)).toMatchObject([{ title: 'Trip' }, { title: 'Trip' }]);
  });

  test('archives the event', async () => {
    await openDetail();

    await pressAll('Archive', 'Back');

    expect(screen.getByText('Everything is archived')).toBeOnTheScreen();
  });

  test('deletes the event only after confirmation', async () => {
    const app = await openDetail();

    await press('Delete event');
    expect(listEvents(app)).toHaveLength(1);

    await press('Delete');
    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  test('restores a deleted event on Undo', async () => {
    const app = await openDetail();

    await pressAll('Delete event', 'Delete', 'Undo');

    expect(listEvents(app)).toHaveLength(1);
  });
});

describe('a reset', () => {
  test('restarts the counter and keeps the streak with its note', async () => {
    await openDetail(HABIT);
    await press('Restart the count');
    await typeText('Note (optional)', 'A long night');

    await press('Start fresh');
    expect(screen.getByLabelText('0 minutes since Habit')).toBeOnTheScreen();

    await press('History');
    expect(screen.getByText('A long night')).toBeOnTheScreen();
  });

  test('keeps its note when the sheet is closed and opened again', async () => {
    await openDetail(HABIT);
    await press('Restart the count');
    await typeText('Note (optional)', 'A long night');

    await pressAll('Close', 'Restart the count');

    expect(screen.getByDisplayValue('A long night')).toBeOnTheScreen();
  });

  test('is undone from the toast', async () => {
    await openDetail(HABIT);

    await pressAll('Restart the count', 'Start fresh', 'Undo');

    expect(screen.getByLabelText('40 days, 5 hours since Habit')).toBeOnTheScreen();
  });

  test('in the future is refused', async () => {
    await openDetail(HABIT);

    await pressAll(
      'Restart the count',
      'Earlier',
      /^Date, /,
      '12 January 2027',
      'Done',
      'Start fresh',
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a moment that has already passed.');
  });
});
