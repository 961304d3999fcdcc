import type { WidgetConfig } from '../../src/domain/records/widgetConfig';
import { loadSampleEvents, navigate, press, scrollToEnd } from '../support/actions';
import { setSubscription } from '../support/premium';
import type { Scene } from '../support/Scene';

const CONFIGS: WidgetConfig[] = (
  [
    ['birthday', 'small'],
    ['habit', 'small'],
    ['trip', 'medium'],
    ['sailing', 'large'],
    ['graduation', 'lockInline'],
    ['trip', 'lockRect'],
  ] as const
).map(([name, size], index) => ({
  id: `widget-${index}`,
  eventId: `sample-${name}`,
  size,
  themeId: null,
  showSeconds: size === 'medium',
  listsOtherEvents: true,
}));

export const scenes: Scene[] = [
  {
    name: 'widgets-setup',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'Tabs', { screen: 'Widgets' });
      await capture('widgets-empty');
      await setSubscription(page, 'active');
      await page.evaluate(async (configs) => {
        for (const config of configs) await yonday.stores.widgets.getState().saveConfig(config);
        await yonday.stores.liveActivities.getState().startActivity('sample-trip');
      }, CONFIGS);
      await capture('widgets');
      await scrollToEnd(page);
      await capture('widgets-lock-screen');
      await setSubscription(page, 'expired');
      await page.mouse.wheel(0, -5000);
      await capture('widgets-lapsed');
    },
  },
  {
    name: 'widgets-notices',
    async run(page, capture) {
      await loadSampleEvents(page);
      await page.evaluate(async (configs) => {
        const { events, settings, widgets } = yonday.stores;
        yonday.services.widgets.files.setState({ isFailing: true });
        await settings.getState().update({ hideTitlesOnLockScreen: true });
        await events.updateDisplay('sample-birthday', { unit: 'hours' });
        await events.updateDisplay('sample-habit', { unit: 'years' });
        for (const config of configs.slice(0, 2)) await widgets.getState().saveConfig(config);
        await widgets.getState().refresh();
      }, CONFIGS);
      await navigate(page, 'Tabs', { screen: 'Widgets' });
      await capture('widgets-notices');
    },
  },
  {
    name: 'widgets-editor',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'WidgetHelp', { eventId: 'sample-trip' });
      await capture('widgets-help');
      await press(page, 'New widget');
      await press(page, 'Show seconds');
      await capture('widgets-editor');
      await press(page, 'Lock screen card');
      await capture('widgets-editor-lock-screen');
      await press(page, 'Large');
      await capture('widgets-editor-large');
      await press(page, 'Small');
      await press(page, /Trip to Lisbon/);
      await capture('widgets-event-picker');
      await press(page, '✈️ Trip to Lisbon');
      await press(page, 'Save');
      await capture('widgets-help-saved');
    },
  },
  {
    name: 'widgets-live-activity',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'EventDetail', { eventId: 'sample-trip' });
      await press(page, 'Go live');
      await capture('widgets-live-start');
      await page.evaluate(() =>
        yonday.services.liveActivities.system.setState({ isAllowed: false }),
      );
      await press(page, 'Start live activity');
      await capture('widgets-live-denied');
      await page.evaluate(() =>
        yonday.services.liveActivities.system.setState({ isAllowed: true }),
      );
      await press(page, 'Start live activity');
      await press(page, 'Live');
      await capture('widgets-live-running');
    },
  },
];
