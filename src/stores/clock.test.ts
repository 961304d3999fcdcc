import { createTestServices } from '../../tests/support/testServices';
import { createClock } from './clock';

function startClock() {
  jest.useFakeTimers();
  const { device } = createTestServices({ now: '2027-01-10T14:00:00.700Z' });
  const clock = createClock(device);
  const ticks = [];
  const unsubscribe = clock.subscribe(() =>
    ticks.push(new Date(device.getNowMs()).toISOString().slice(11)),
  );
  return { device, ticks, unsubscribe };
}

afterEach(() => jest.useRealTimers());

test('ticks are aligned to the second', () => {
  const { ticks } = startClock();

  jest.advanceTimersByTime(1500);

  expect(ticks).toEqual(['14:00:01.000Z', '14:00:02.000Z']);
});

test('the timer stops with its last listener', () => {
  startClock().unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('the timer stops in the background', () => {
  startClock().device.overrides.setState({ isForeground: false });

  expect(jest.getTimerCount()).toBe(0);
});

test('a resume ticks at once', () => {
  const { device, ticks } = startClock();
  device.overrides.setState({ isForeground: false });
  jest.advanceTimersByTime(60_000);

  device.overrides.setState({ isForeground: true });

  expect(ticks).toEqual(['14:01:00.700Z']);
});
