import { loadSampleEvents, navigate, press, scrollToEnd } from '../support/actions';
import type { Scene } from '../support/Scene';

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    async run(page, capture) {
      await page.evaluate(() =>
        yonday.stores.settings.getState().update({ onboardingCompleted: false }),
      );
      await capture('onboarding-welcome');
      await press(page, 'Continue');
      await press(page, 'Dusk');
      await capture('onboarding-theme');
      await press(page, 'Continue');
      await capture('onboarding-notifications');
    },
  },
  {
    name: 'settings',
    async run(page, capture) {
      await navigate(page, 'Settings');
      await capture('settings');
      await scrollToEnd(page);
      await capture('settings-end');
      await navigate(page, 'Legal', { document: 'privacyPolicy' });
      await capture('settings-privacy-policy');
      await press(page, 'Back');
      await navigate(page, 'Legal', { document: 'terms' });
      await capture('settings-terms');
      await navigate(page, 'Licences');
      await capture('settings-licences');
      await press(page, 'SQLCipher');
      await capture('settings-licence');
    },
  },
  {
    name: 'privacy',
    async run(page, capture) {
      await navigate(page, 'Privacy');
      await capture('privacy');
      await press(page, 'App lock');
      await capture('privacy-hide-titles-offer');
      await press(page, 'Not now');
      await press(page, 'Erase all data on this phone');
      await capture('privacy-erase');
      await press(page, 'Cancel');
      await capture('privacy-end');
      await page.evaluate(() =>
        yonday.stores.appLock.setState({ isLocked: true, unlockResult: 'cancelled' }),
      );
      await capture('privacy-locked');
      await page.evaluate(() => yonday.services.device.setPermission('biometrics', 'denied'));
      await press(page, 'Unlock');
      await capture('privacy-unlock-failed');
    },
  },
  {
    name: 'badges',
    async run(page, capture) {
      await navigate(page, 'Tabs', { screen: 'Badges' });
      await capture('badges-empty');
      await loadSampleEvents(page);
      await page.evaluate(async () => {
        for (let index = 0; index < 3; index++)
          await yonday.stores.achievements.getState().recordShare();
        await yonday.stores.achievements.getState().checkProgress();
        yonday.stores.achievements.setState({ celebrationQueue: [] });
      });
      await capture('badges');
      await navigate(page, 'EventDetail', { eventId: 'sample-sailing' });
      await page.evaluate(() =>
        yonday.stores.achievements.setState({ celebrationQueue: ['yearCountUp'] }),
      );
      await capture('badges-celebration');
    },
  },
  {
    name: 'report',
    async run(page, capture) {
      await page.evaluate(() => yonday.services.device.overrides.setState({ isOnline: false }));
      await navigate(page, 'ReportIssue');
      await capture('report');
      await page.getByRole('textbox').last().fill('me@');
      await press(page, 'Send report');
      await capture('report-errors');
      await page.getByRole('textbox').first().fill('The widget still shows yesterday’s count.');
      await page.getByRole('textbox').last().fill('me@example.com');
      await press(page, 'Include diagnostics');
      await scrollToEnd(page);
      await capture('report-diagnostics');
      await press(page, 'Send report');
      await capture('report-queued');
      await press(page, 'Done');
      await navigate(page, 'ReportIssue');
      await capture('report-waiting');
      await page.evaluate(() => {
        yonday.services.backend.call = async () => null;
        yonday.services.device.overrides.setState({ isOnline: true });
      });
      await page.getByRole('textbox').first().fill('A yearly view would be lovely.');
      await press(page, 'Send report');
      await capture('report-sent');
    },
  },
];
