import { act, screen, within } from '@testing-library/react-native';

import { mockAndroidBack } from '../support/androidBack';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const FIRST_BADGE_LABEL = 'Badge unlocked, First event';

function renderOnboarding() {
  return renderApp({ services: createTestServices({ settings: { onboardingCompleted: false } }) });
}

async function renderNotificationStep() {
  const app = await renderOnboarding();
  await press('Continue');
  await press('Continue');
  return app;
}

async function createEvent() {
  await press('Create an event');
  await typeText('Title', 'Trip');
  await press('Save');
}

describe('onboarding', () => {
  test('shows the detected language', async () => {
    await renderOnboarding();

    expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  });

  test('choosing a language translates the step', async () => {
    await renderOnboarding();

    await press('Language, English');
    await press('Deutsch');

    expect(screen.getByText('Behalte deine Tage im Blick')).toBeOnTheScreen();
  });

  test('Android’s back button returns to the previous step', async () => {
    await renderOnboarding();
    const pressAndroidBack = mockAndroidBack();
    await press('Continue');
    await press('Continue');

    await pressAndroidBack();

    expect(screen.getByText('Pick a look you love')).toBeOnTheScreen();
  });

  test('the previewed theme becomes the theme of the first event', async () => {
    const { stores } = await renderOnboarding();
    await press('Continue');
    await press('Ocean');
    await press('Continue');
    await press('Not now');

    await createEvent();

    expect([...stores.records.getState().active.event.values()]).toMatchObject([
      { title: 'Trip', themeId: 'ocean' },
    ]);
  });

  test('"Not now" opens Home without a system prompt', async () => {
    const { services } = await renderNotificationStep();

    await press('Not now');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
    expect(services.notifications.system.promptCount).toBe(0);
  });

  test.each(['granted', 'denied'])('Home opens after the permission is %s', async (answer) => {
    const { services } = await renderNotificationStep();
    services.notifications.system.promptAnswer = answer;

    await press('Allow notifications');

    expect(await services.notifications.getPermission()).toBe(answer);
    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  test('a permission that is already decided is not requested', async () => {
    const services = createTestServices({ settings: { onboardingCompleted: false } });
    services.device.setPermission('notifications', 'granted');
    await renderApp({ services });

    for (let index = 0; index < 3; index++) await press('Continue');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });
});

describe('badges', () => {
  test('acceptance check 11: the first event unlocks "First event" with haptic feedback', async () => {
    const { services } = await renderApp();
    await press('Create an event');
    await typeText('Title', 'Trip');
    expect(services.haptics.playedKinds).not.toContain('success');

    await press('Save');

    expect(screen.getByLabelText(FIRST_BADGE_LABEL)).toBeOnTheScreen();
    expect(services.haptics.playedKinds).toContain('success');
  });

  test('the celebration ends by itself', async () => {
    await renderApp({ events: [{}] });
    expect(screen.getByLabelText(FIRST_BADGE_LABEL)).toBeOnTheScreen();

    await advanceTime(4000);

    expect(screen.queryByLabelText(FIRST_BADGE_LABEL)).toBeNull();
  });

  test('the celebration opens the grid, which shows each rule and its progress', async () => {
    await renderApp({ events: [{}, {}, {}] });

    await press(FIRST_BADGE_LABEL);

    expect(screen.getByTestId('badge-firstEvent')).toHaveTextContent(/Unlocked 10 Jan 2027/);
    expect(screen.getByTestId('badge-tenEvents')).toHaveTextContent(/Create 10 events3 of 10/);
  });

  test('a count-up that reaches a year while the grid is open unlocks its badge', async () => {
    const app = await renderApp({ events: [{ targetAt: '2026-01-10T14:00:30.000Z' }] });
    await press(FIRST_BADGE_LABEL);
    expect(
      within(screen.getByTestId('badge-yearCountUp')).getByText('364 of 365'),
    ).toBeOnTheScreen();

    await act(async () => app.services.device.setNow('2027-01-10T14:02:00.000Z'));
    await advanceTime();

    expect(screen.getByLabelText('Badge unlocked, A whole year')).toBeOnTheScreen();
  });
});
