import { act, screen } from '@testing-library/react-native';

import { setPremium } from './support/premium';
import { advanceTime, press, renderApp } from './support/renderApp';
import { renderReminders, RESCHEDULE_MS, TRIP } from './support/renderReminders';

test('a subscriber’s choice is previewed and used for the reminder', async () => {
  const { notifications, soundPlayer } = await renderReminders({ prepare: setPremium });
  await press('Add a reminder');
  await press('Harp');
  await press('Done');
  await advanceTime(RESCHEDULE_MS);

  expect(soundPlayer.playedSoundIds).toEqual(['harp']);
  expect(notifications.listPending()).toMatchObject([{ soundId: 'harp' }]);
});

test('the sheet keeps its input across a purchase', async () => {
  const { stores, navigation } = await renderReminders();
  await press('Add a reminder');
  await press('3 days before');
  await press('Sound, Premium');
  expect(navigation.getCurrentRoute().name).toBe('Paywall');

  await act(() => setPremium(stores));
  await act(async () => navigation.navigate('Reminders', { eventId: TRIP.id }, { pop: true }));
  expect(screen.getByRole('radio', { name: '3 days before' })).toBeChecked();
});

test('a free user can preview a sound without storing it', async () => {
  const app = await renderApp();
  await app.navigate('Sounds');
  await press('Chime');

  expect(app.services.soundPlayer.playedSoundIds).toEqual(['chime']);
  expect(app.stores.settings.getState().reminderSoundId).toBeNull();
});

test('the previewed choices are stored after a purchase', async () => {
  const { navigate, navigation, stores } = await renderApp();
  await navigate('Sounds');
  await press('Chime');
  await press('Heartbeat');
  await press('Unlock with Premium');
  await act(() => setPremium(stores));
  await act(async () => navigation.navigate('Sounds', undefined, { pop: true }));

  expect(stores.settings.getState()).toMatchObject({
    reminderSoundId: 'chime',
    hapticPattern: 'heartbeat',
  });
});

test('a subscriber’s haptic pattern applies to later presses', async () => {
  const { navigate, services } = await renderApp({ prepare: setPremium });
  await navigate('Sounds');
  await press('Crisp');
  const play = jest.spyOn(services.haptics, 'play');
  await press('Harp');
  expect(play).toHaveBeenCalledWith('selection', 'crisp');
});
