import { screen, within } from '@testing-library/react-native';

import { advanceTime, applyChange, press, renderApp, typeText } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const getCard = (name) => within(screen.getByRole('button', { name }));

test('acceptance check 1: an event tomorrow at 09:00 shows "0 days" and hours, with "to go"', async () => {
  await renderApp();
  expect(screen.getByText('No events yet')).toBeOnTheScreen();

  await press('Create an event');
  await typeText('Title', 'Dentist');
  await press(/^Date, /);
  await press('11 January 2027');
  await press('Done');
  expect(screen.getByLabelText('Time, 09:00')).toBeOnTheScreen();
  await press('Save');
  await press('Back');

  const card = getCard('18 hours until Dentist');
  expect(card.getByText('0 days to go')).toBeOnTheScreen();
  expect(card.getByTestId('counter-hours')).toHaveTextContent('18');
});

test('acceptance check 2: a countdown switches to "since" and increases', async () => {
  await renderApp({ events: [{ title: 'Launch', targetAt: '2027-01-10T14:01:00.000Z' }] });
  expect(getCard(/Launch/).getByText('0 days to go')).toBeOnTheScreen();

  await advanceTime(120_000);
  expect(getCard('1 minute since Launch').getByText('0 days since')).toBeOnTheScreen();
  expect(screen.getByTestId('counter-seconds')).toHaveTextContent('00');

  await advanceTime(5000);
  expect(screen.getByTestId('counter-seconds')).toHaveTextContent('05');
});

test('acceptance check 3: a yearly event on 29 February next occurs on 28 February 2027', async () => {
  const services = createTestServices({ now: '2024-02-01T12:00:00.000Z' });
  const leapDay = {
    title: 'Leap day',
    targetAt: '2024-02-28T23:00:00.000Z',
    allDay: true,
    repeat: 'yearly',
  };
  await renderApp({ services, events: [leapDay] });

  await applyChange(() => services.device.setNow('2027-01-10T12:00:00.000Z'));
  await press('49 days until Leap day');

  expect(screen.getByText('Next repeat')).toBeOnTheScreen();
  expect(screen.getByText('28 Feb 2027')).toBeOnTheScreen();
});
