import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { formatDiagnostics } from '../src/domain/diagnostics';
import { BackendError } from '../src/services/backend/Backend';
import { queuedReports } from '../src/stores/reportStore';
import { PALETTES } from '../src/theme/tokens';
import { mockAndroidBack } from './support/androidBack';
import { addReminder, createServicesWithPermissions } from './support/reminders';
import { advanceTime, applyChange, press, renderApp, typeText } from './support/renderApp';

const TRIP = { id: 'trip', title: 'Secret trip' };

async function openScreen(name, { permissions = {}, settings, ...options } = {}) {
  const services = createServicesWithPermissions(permissions, { settings });
  const app = await renderApp({ services, ...options });
  await app.navigate(name);
  return app;
}

async function setForeground({ device }, isForeground) {
  await act(async () => device.overrides.setState({ isForeground }));
  await advanceTime();
}

describe('settings', () => {
  test('the appearance setting changes the palette', async () => {
    await openScreen('Settings');

    await press('Appearance, Automatic');
    await press('Dark');

    expect(screen.getByText('Haptics')).toHaveStyle({ color: PALETTES.dark.text });
  });

  test('with haptics off, a press plays none', async () => {
    const { services } = await openScreen('Settings');
    await press('Haptics');
    services.haptics.playedKinds.length = 0;

    await press('Privacy');

    expect(services.haptics.playedKinds).toEqual([]);
  });

  test.each(['Privacy policy', 'Terms of use'])('"%s" names the publisher', async (title) => {
    await openScreen('Settings');

    await press(title);

    expect(screen.getByText(/Example Ltd\s+1 Example Street/)).toBeOnTheScreen();
  });

  test('a licence opens with its notice', async () => {
    await openScreen('Licences');

    await press('SQLCipher');

    expect(screen.getByText(/ZETETIC LLC/)).toBeOnTheScreen();
  });
});

describe('app lock', () => {
  const LOCKED = {
    settings: { appLock: true },
    permissions: { biometrics: 'denied' },
    events: [TRIP],
  };

  test('an event opened by a link shows only after the unlock', async () => {
    const app = await openScreen('Tabs', LOCKED);
    await app.navigate('EventDetail', { eventId: TRIP.id });
    expect(screen.queryAllByText(/Secret trip/)).toEqual([]);

    await act(async () => app.services.device.setPermission('biometrics', 'granted'));
    await press('Unlock');

    expect(screen.getAllByText(/Secret trip/)).not.toEqual([]);
  });

  test('a failed prompt does not reopen by itself', async () => {
    const { services } = await openScreen('Tabs', LOCKED);

    await setForeground(services, false);
    await setForeground(services, true);

    expect(services.appLock.promptCount).toBe(1);
  });

  test('Android’s back button leaves the app while it is locked', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const { stores } = await openScreen('Privacy');
    const pressAndroidBack = mockAndroidBack();
    await applyChange(() => stores.appLock.setState({ isLocked: true, unlockResult: 'cancelled' }));

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('authentication withdrawn while the app runs keeps it locked and offers a retry', async () => {
    const { services } = await openScreen('Tabs', { settings: { appLock: true } });

    await setForeground(services, false);
    await applyChange(() => services.device.setPermission('biometrics', 'denied'));
    await advanceTime(61_000);
    await setForeground(services, true);

    expect(screen.getByText(/couldn’t confirm that it’s you/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  });

  test('the app is covered in the background', async () => {
    const { services } = await openScreen('Tabs', { settings: { appLock: true } });

    await setForeground(services, false);

    expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  });

  test('typed text survives a lock', async () => {
    const { services } = await openScreen('ReportIssue', { settings: { appLock: true } });
    await typeText('What happened?', 'An unfinished report');

    await setForeground(services, false);
    await advanceTime(61_000);
    await setForeground(services, true);

    expect(services.appLock.promptCount).toBe(2);
    expect(screen.getByDisplayValue('An unfinished report')).toBeOnTheScreen();
  });

  test('turning it on offers to remove titles from scheduled notifications', async () => {
    const { services } = await openScreen('Privacy', {
      permissions: { notifications: 'granted' },
      events: [TRIP],
      prepare: (stores) => addReminder(stores, TRIP.id),
    });
    await advanceTime(1000);
    expect(JSON.stringify(services.notifications.listPending())).toContain('Secret');

    await press('App lock');
    expect(screen.getByText('Hide event titles too?')).toBeOnTheScreen();
    await press('Hide titles');

    expect(services.notifications.listPending()).toMatchObject([{ title: 'Event' }]);
    expect(JSON.stringify(services.notifications.listPending())).not.toContain('Secret');
  });
});

describe('privacy', () => {
  test('turning the usage log off clears it', async () => {
    const { stores } = await openScreen('Privacy');
    expect(await stores.diagnostics.getState().readLog()).toMatchObject([{ name: 'Privacy' }]);

    await press('Usage log');

    expect(await stores.diagnostics.getState().readLog()).toEqual([]);
  });

  test('ad personalisation is off until its switch is pressed', async () => {
    const { stores } = await openScreen('Privacy');
    expect(screen.getByRole('switch', { name: 'Personalised ads' })).not.toBeChecked();

    await press('Personalised ads');

    expect(stores.settings.getState().adPersonalisation).toBe(true);
  });

  test('erasing removes the events and returns to onboarding', async () => {
    const { stores } = await openScreen('Privacy', { events: [TRIP] });

    await press('Erase all data on this phone');
    await press('Erase');

    expect(stores.records.getState().active.event.size).toBe(0);
    expect(screen.getByText('Keep your days in sight')).toBeOnTheScreen();
  });

  test('with the lock on, a failed authentication erases nothing', async () => {
    const app = await openScreen('Privacy', { settings: { appLock: true }, events: [TRIP] });
    await act(async () => app.services.device.setPermission('biometrics', 'denied'));

    await press('Erase all data on this phone');
    await press('Erase');

    expect(app.stores.records.getState().active.event.size).toBe(1);
  });
});

describe('report', () => {
  async function writeReport(text = 'The widget is blank') {
    const app = await openScreen('ReportIssue');
    const intake = jest.fn();
    app.services.backend.handlers.submitIssueReport = intake;
    await typeText('What happened?', text);
    return { ...app, intake };
  }

  test('invalid fields show their errors and nothing is sent', async () => {
    const { intake } = await writeReport('Too short');
    await typeText('Email for a reply (optional)', 'me@');

    await press('Send report');

    expect(screen.getByText('Write between 10 and 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Check this address, or leave it empty.')).toBeOnTheScreen();
    expect(intake).not.toHaveBeenCalled();
  });

  test('an error follows a change of language', async () => {
    const { stores } = await writeReport('Too short');
    await press('Send report');

    await applyChange(() => stores.settings.getState().update({ language: 'de' }));

    expect(screen.getByText(/10 .*2\.000/)).toBeOnTheScreen();
  });

  test('no diagnostics are sent by default', async () => {
    const { intake } = await writeReport();
    await press('An idea');

    await press('Send report');

    expect(intake.mock.calls).toMatchObject([[{ category: 'idea', diagnostics: null }]]);
  });

  test('the diagnostics sent are exactly those displayed', async () => {
    const { intake, stores } = await writeReport();
    await press('Include diagnostics');
    const displayedText = screen.getByText(/appVersion/).props.children;
    stores.diagnostics.getState().logScreen('Later');

    await press('Send report');

    expect(formatDiagnostics(intake.mock.calls[0][0].diagnostics)).toBe(displayedText);
  });

  test('a report saved offline is confirmed after reconnecting', async () => {
    const { services } = await writeReport();
    await act(async () => services.device.overrides.setState({ isOnline: false }));
    await press('Send report');
    expect(screen.getByText('Saved for later')).toBeOnTheScreen();

    await act(async () => services.device.overrides.setState({ isOnline: true }));
    await advanceTime();

    expect(screen.getByText('Your report has been sent.')).toBeOnTheScreen();
  });

  test('a server that does not answer leaves the report saved for later', async () => {
    const { intake, stores } = await writeReport();
    intake.mockReturnValue(new Promise(() => undefined));

    await press('Send report');
    await advanceTime(8000);

    expect(screen.getByText('Saved for later')).toBeOnTheScreen();
    expect(queuedReports.read(stores.records.getState())).toHaveLength(1);
  });

  test.each([
    ['succeeds', 1, 'Your report has been sent.'],
    ['times out again', 2, /can’t be sent right now/],
  ])('after a timeout, a retry that %s says so', async (_title, timeoutCount, expectedText) => {
    const { intake, navigate } = await writeReport();
    for (let index = 0; index < timeoutCount; index++) {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
      intake.mockRejectedValueOnce(new BackendError('deadline-exceeded', 'Timeout'));
    }
    await press('Send report');
    await press('Done');
    await navigate('ReportIssue');

    await press('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('leaving with typed text asks first', async () => {
    await writeReport();

    await press('Back');

    expect(screen.getByText(/^Discard .*\?$/)).toBeOnTheScreen();
  });
});
