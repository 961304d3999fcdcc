import { useStore } from 'zustand';

import { useNotificationPermission } from '../../hooks/useNotifications';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useLocale, useSettings, useStores } from '../../hooks/useStores';
import { Banner } from '../common/Banner';

/** Explains why widgets may not show what the user expects. */
export function WidgetBanners({ hasLockedWidget }: { hasLockedWidget: boolean }) {
  const { widgets } = useStores();
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const { hasExactAlarms, allowExactAlarms } = useNotificationPermission();
  const hasFailed = useStore(widgets, (state) => state.hasFailed);
  const hidesTitles = useSettings((settings) => settings.hideTitlesOnLockScreen);
  return (
    <>
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          isWarning
          message={t('widgets.refreshFailed')}
          action={{ label: t('common.retry'), onPress: widgets.getState().refresh }}
        />
      )}
      {hasLockedWidget && (
        <Banner
          icon="lock-closed-outline"
          message={t('widgets.lapsed')}
          action={{ label: t('widgets.upgrade'), onPress: () => requirePremium('widgets') }}
        />
      )}
      {!hasExactAlarms && (
        <Banner
          icon="alarm-outline"
          message={t('widgets.exactAlarms')}
          action={{ label: t('common.openSettings'), onPress: allowExactAlarms }}
        />
      )}
      {hidesTitles && <Banner icon="eye-off-outline" message={t('widgets.titlesHidden')} />}
    </>
  );
}
