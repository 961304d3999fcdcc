import { useNavigation } from '@react-navigation/native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { WidgetBanners } from '../components/widgets/WidgetBanners';
import { WidgetGallery } from '../components/widgets/WidgetGallery';
import { getLimits } from '../domain/limits';
import { useRecords } from '../hooks/useRecords';
import { useIsPremium, useLocale } from '../hooks/useStores';
import { useAddWidget, useWidgetConfigs } from '../hooks/useWidgets';
import { liveActivitiesValue } from '../stores/liveActivityStore';

export function WidgetsScreen() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const configs = useWidgetConfigs();
  const activities = useRecords(liveActivitiesValue.read);
  const { hasEvents, addWidget } = useAddWidget();
  const isPremium = useIsPremium();
  const limit = getLimits(isPremium).widgetCount;
  const openHelp = () => navigation.navigate('WidgetHelp');

  return (
    <Screen
      title={t('tabs.Widgets')}
      headerStart={
        <IconButton icon="help-circle-outline" label={t('widgets.help.title')} onPress={openHelp} />
      }
      headerEnd={
        hasEvents && (
          <IconButton icon="add" label={t('systemWidgets.newWidget')} onPress={addWidget} />
        )
      }
    >
      {configs.length + activities.length === 0 ? (
        <EmptyState
          landscapeId="dusk"
          icon="grid-outline"
          title={t('widgets.emptyTitle')}
          message={t('widgets.emptyMessage')}
        >
          <Button
            label={t(hasEvents ? 'systemWidgets.newWidget' : 'home.create')}
            onPress={addWidget}
          />
          <Button label={t('widgets.help.title')} variant="text" onPress={openHelp} />
        </EmptyState>
      ) : (
        <>
          <WidgetBanners hasLockedWidget={configs.length > limit} />
          <WidgetGallery configs={configs} />
          {!isPremium && configs.length <= limit && (
            <AppText variant="caption" tone="textSecondary" isCentered>
              {t('widgets.freeUsage', { used: configs.length, limit })}
            </AppText>
          )}
          <Button label={t('widgets.help.title')} variant="text" onPress={openHelp} />
        </>
      )}
    </Screen>
  );
}
