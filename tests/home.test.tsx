import { fireEvent, screen } from '@testing-library/react-native';

import * as AppTextModule from '../src/components/common/AppText';
import * as EventCardModule from '../src/components/event/EventCard';
import { mockAndroidBack } from './support/androidBack';
import { advanceTime, applyChange, press, renderApp, typeText } from './support/renderApp';
import { createTestServices } from './support/testServices';
import { buildEvent } from './support/testStores';

const PAST = { title: 'Move', targetAt: '2026-12-01T09:00:00.000Z' };

const listCardTitles = () =>
  screen
    .queryAllByLabelText(/ (until|since) /)
    .map((card) => card.props.accessibilityLabel.split(' ').pop());

function renderWithEventCount(eventCount) {
  const edits = Array.from({ length: eventCount }, (_, index) => ({
    type: 'event',
    id: `event-${String(index).padStart(4, '0')}`,
    content: buildEvent({ title: `Event${index}`, targetAt: '2027-01-22T17:30:30.000Z' }),
  }));
  return renderApp({ prepare: (stores) => stores.records.getState().save(edits) });
}

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  test.each([
    ['Upcoming', ['Trip']],
    ['Past', ['Move']],
    ['Archived', ['Old']],
  ])('under %s shows %j', async (filter, expected) => {
    await renderApp({ events: [{}, PAST, { title: 'Old', archived: true }] });

    await press(filter);

    expect(listCardTitles()).toEqual(expected);
  });

  test('has an empty state for a filter', async () => {
    await renderApp({ events: [{}] });

    await press('Past');

    expect(screen.getByText('No past events')).toBeOnTheScreen();
  });

  test('is narrowed by a search', async () => {
    await renderApp({ events: [{}, PAST] });

    await press('Search events');
    await typeText('Search events', 'mov');

    expect(listCardTitles()).toEqual(['Move']);
  });

  test('is complete again after Android’s back button closes the search', async () => {
    await renderApp({ events: [{}, PAST] });
    const pressAndroidBack = mockAndroidBack();
    await press('Search events');
    await typeText('Search events', 'mov');

    await pressAndroidBack();

    expect(listCardTitles()).toEqual(['Trip', 'Move']);
  });

  test('is reordered by a screen-reader action', async () => {
    const services = createTestServices({ settings: { sortOrder: 'manual' } });
    await renderApp({ services, events: [{ sortIndex: 1 }, { ...PAST, sortIndex: 2 }] });

    fireEvent(screen.getByLabelText(/until Trip/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();

    expect(listCardTitles()).toEqual(['Move', 'Trip']);
  });

  test('mounts few cards for 1,000 events', async () => {
    await renderWithEventCount(1000);

    expect(listCardTitles().length).toBeLessThan(20);
  });

  test('renders only the card of a saved event', async () => {
    const { stores } = await renderWithEventCount(1000);
    const renderCard = jest.spyOn(EventCardModule, 'EventCard');

    await applyChange(() =>
      stores.records
        .getState()
        .save([{ type: 'event', id: 'event-0002', content: { title: 'Renamed' } }]),
    );

    expect(new Set(renderCard.mock.calls.map(([{ event }]) => event.title))).toEqual(
      new Set(['Renamed']),
    );
  });
});

describe('a counter', () => {
  test('has a spoken label', async () => {
    await renderApp({ events: [{}] });

    expect(screen.getByRole('button', { name: '12 days, 3 hours until Trip' })).toBeOnTheScreen();
  });

  test('renders only its seconds on a tick', async () => {
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    await renderWithEventCount(3);
    await advanceTime(10_000);
    renderText.mockClear();

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([{ testID }]) => testID)).toEqual(
      Array(3).fill('counter-seconds'),
    );
  });

  test('makes no Intl call in two minutes of ticks', async () => {
    await renderWithEventCount(3);
    await advanceTime(10_000);
    const spies = [
      jest.spyOn(Intl.NumberFormat.prototype, 'format', 'get'),
      jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get'),
      jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts'),
    ];

    await advanceTime(120_000);

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });

  test('stops on an unfocused screen', async () => {
    const app = await renderWithEventCount(1);
    await app.navigate('EventDetail', { eventId: 'missing' });

    await advanceTime(5000);

    expect(
      screen.getByTestId('counter-seconds', { includeHiddenElements: true }),
    ).toHaveTextContent('30');
  });

  test('follows a change of time zone at once', async () => {
    const { services } = await renderApp({
      events: [{ targetAt: '2027-01-11T23:00:00.000Z', allDay: true }],
    });

    await applyChange(() => services.device.overrides.setState({ timeZone: 'Pacific/Auckland' }));

    expect(screen.getByLabelText('1 day until Trip')).toBeOnTheScreen();
  });

  test.each([
    ['Today', { allDay: true, targetAt: '2027-01-09T23:00:00.000Z' }],
    ['Today', { repeat: 'weekly', targetAt: '2027-01-03T08:00:00.000Z' }],
    ['It’s here!', { ...PAST, mode: 'countdown' }],
    ['Starts 22 Jan 2027', { mode: 'countup' }],
    [/turns 61$/, { targetAt: '1966-02-27T23:00:00.000Z', repeat: 'yearly', category: 'birthday' }],
    [/ 22nd anniversary$/, { targetAt: '2005-02-27T23:00:00.000Z', repeat: 'yearly' }],
    [
      'Sun 28 Feb',
      { targetAt: '1966-02-27T23:00:00.000Z', repeat: 'yearly', allDay: true, yearUnknown: true },
    ],
    ['Sat 23 Jan · 02:00 in Tokyo', { timeZone: 'Asia/Tokyo' }],
  ])('shows %s', async (text, event) => {
    await renderApp({ events: [event] });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('haptics', () => {
  test.each([
    [true, ['selection']],
    [false, []],
  ])('with hapticsOn %s, a selection plays %j', async (hapticsOn, expected) => {
    const services = createTestServices({ settings: { hapticsOn } });
    await renderApp({ services });

    await press('Birthday');

    expect(services.haptics.playedKinds).toEqual(expected);
  });
});

describe('a failure', () => {
  test('to open the database offers a fresh start', async () => {
    const { services } = await renderApp({ events: [{}] });
    screen.unmount();
    services.keychain.secrets.clear();
    await renderApp({ services: { ...services } });
    expect(screen.getByText('Your events can’t be opened')).toBeOnTheScreen();

    await press('Start again');
    await press('Keep the file and start again');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  test('to render shows the error screen, which can retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const renderCard = jest.spyOn(EventCardModule, 'EventCard').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderApp({ events: [{}] });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    renderCard.mockRestore();

    await press('Try again');

    expect(listCardTitles()).toEqual(['Trip']);
  });
});
