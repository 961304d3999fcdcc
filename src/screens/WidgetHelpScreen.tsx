import { Platform } from 'react-native';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { DraftPreview } from '../components/widgets/DraftPreview';
import { StepList } from '../components/widgets/StepList';
import { useLocale } from '../hooks/useStores';
import { useAddWidget, useWidgetConfigs } from '../hooks/useWidgets';
import type { ScreenProps } from '../navigation/routes';

const STEP_KEYS = {
  ios: {
    home: ['widgets.help.holdHome', 'widgets.help.ios.findHome', 'widgets.help.ios.chooseHome'],
    lock: ['widgets.help.ios.holdLock', 'widgets.help.ios.findLock', 'widgets.help.ios.chooseLock'],
  },
  android: {
    home: [
      'widgets.help.holdHome',
      'widgets.help.android.findHome',
      'widgets.help.android.chooseHome',
    ],
    lock: ['widgets.help.android.enableLock', 'widgets.help.android.findLock'],
  },
} as const;

export function WidgetHelpScreen({ route: { params } }: ScreenProps<'WidgetHelp'>) {
  const { t } = useLocale();
  const eventId = params?.eventId;
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const { hasEvents, addWidget } = useAddWidget(eventId);
  const newestConfig = useWidgetConfigs()
    .filter((config) => eventId === undefined || config.eventId === eventId)
    .at(-1);

  return (
    <Screen
      title={t('widgets.help.title')}
      footer={
        !newestConfig && (
          <Button
            label={t(hasEvents ? 'systemWidgets.newWidget' : 'home.create')}
            onPress={addWidget}
          />
        )
      }
    >
      {newestConfig ? (
        <DraftPreview draft={newestConfig} />
      ) : (
        <Banner icon="grid-outline" message={t('widgets.help.create')} />
      )}
      <StepList title={t('widgets.homeScreen')} stepKeys={STEP_KEYS[platform].home} />
      <StepList
        title={t('widgets.lockScreen')}
        stepKeys={STEP_KEYS[platform].lock}
        footnote={t(`widgets.help.${platform}.note`)}
      />
    </Screen>
  );
}
