import type { Page } from 'playwright-core';

import type { FakeBillingConfig } from '../../dev/fakeBilling';
import { loadSampleEvents, navigate, press, scrollToEnd } from '../support/actions';
import { setSubscription } from '../support/premium';
import type { Scene } from '../support/Scene';

const FEATURES = [
  'widgets',
  'liveActivities',
  'suggestions',
  'capsules',
  'insights',
  'sounds',
  'prioritySupport',
] as const;

async function configureStore(page: Page, config: Partial<FakeBillingConfig>) {
  await page.evaluate((values) => yonday.services.billing.config.setState(values), config);
}

export const scenes: Scene[] = [
  {
    name: 'paywall',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'Paywall');
      await capture('paywall');
      await press(page, 'Restore');
      await capture('paywall-nothing-to-restore');
      for (const purchaseResult of ['cancelled', 'failed', 'pending'] as const) {
        await configureStore(page, { purchaseResult });
        await press(page, 'Subscribe');
        await capture(`paywall-${purchaseResult}`);
      }
      await press(page, 'Close');

      await configureStore(page, { isReachable: false });
      await navigate(page, 'Paywall');
      await capture('paywall-unreachable');
      await configureStore(page, { delayMs: 600_000 });
      await press(page, 'Try again');
      await capture('paywall-loading');
      await press(page, 'Close');

      await configureStore(page, { isReachable: true, delayMs: 0 });
      await setSubscription(page, 'active');
      await navigate(page, 'Paywall');
      await capture('paywall-subscribed');
    },
  },
  {
    name: 'paywall-features',
    async run(page, capture) {
      await loadSampleEvents(page);
      for (const feature of FEATURES) {
        await navigate(page, 'Paywall', { feature });
        await capture(`paywall-for-${feature}`);
      }
    },
  },
  {
    name: 'themes',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'Themes');
      await capture('themes');
      await scrollToEnd(page);
      await capture('themes-end');
      await setSubscription(page, 'active');
      await press(page, 'Aurora');
      await capture('themes-preview');
      await press(page, 'Close');

      await page.evaluate(async () => {
        const themeIds = {
          trip: 'magenta',
          birthday: 'quartz',
          sailing: 'ember',
          graduation: 'paper',
        };
        for (const [name, themeId] of Object.entries(themeIds)) {
          const content = { themeId, colors: [], backgroundUrl: null };
          await yonday.stores.records
            .getState()
            .save([{ type: 'event', id: `sample-${name}`, content }]);
        }
      });
      await press(page, 'Back');
      await capture('themes-on-home');
      for (const name of ['trip', 'birthday', 'sailing', 'graduation']) {
        await navigate(page, 'EventDetail', { eventId: `sample-${name}` });
        await capture(`themes-on-detail-${name}`);
      }
    },
  },
  {
    name: 'subscription',
    async run(page, capture) {
      await setSubscription(page, 'active');
      await navigate(page, 'Settings');
      await capture('subscription-active');
      await configureStore(page, { isReachable: false });
      await capture('subscription-cached');
      await configureStore(page, { isReachable: true });
      await setSubscription(page, 'expired');
      await capture('subscription-lapsed');
    },
  },
];
