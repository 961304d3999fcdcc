import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  isLockScreenSize,
  type WidgetConfig,
  type WidgetSize,
} from '../../domain/records/widgetConfig';
import { getReadingText } from '../../domain/widgets/readCounter';
import type { SnapshotWidget } from '../../domain/widgets/snapshot';
import { useRecords } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { useCounterReading, useWidgetSnapshot } from '../../hooks/useWidgets';
import { liveActivitiesValue } from '../../stores/liveActivityStore';
import type { SnapshotBuild } from '../../stores/widgets/buildSnapshot';
import { spacing } from '../../theme/tokens';
import { SectionTitle } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { RunningActivity } from '../liveActivities/RunningActivity';
import { HomeWidgetPreview } from './HomeWidgetPreview';
import { LockScreenPreview } from './LockScreenPreview';
import { LockWidgetPreview } from './LockWidgetPreview';

interface WidgetButtonProps {
  build: SnapshotBuild;
  widget: SnapshotWidget;
  size: WidgetSize;
}

function WidgetButton({ build, widget, size }: WidgetButtonProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const reading = useCounterReading(build.snapshot, widget);
  const status = reading?.amounts.length ? getReadingText(reading) : reading?.dateText;
  const value = t('common.list', {
    first: widget.sizeName,
    second: status ?? t('widgets.upgrade'),
  });
  return (
    <Touchable
      label={t('common.labelWithValue', { label: widget.title, value })}
      accessibilityHint={t('widgets.editor.title')}
      onPress={() => navigation.navigate('WidgetEditor', { configId: widget.id })}
      style={size !== 'lockRect' && (size === 'small' ? styles.half : styles.full)}
    >
      {isLockScreenSize(size) ? (
        <LockWidgetPreview snapshot={build.snapshot} widget={widget} size={size} />
      ) : (
        <HomeWidgetPreview build={build} widget={widget} shape={size} />
      )}
    </Touchable>
  );
}

export function WidgetGallery({ configs }: { configs: WidgetConfig[] }) {
  const { t } = useLocale();
  const build = useWidgetSnapshot(configs);
  const activities = useRecords(liveActivitiesValue.read);

  const renderButtons = (size: WidgetSize) =>
    build.snapshot.widgets
      .filter(({ id }) => configs.some((config) => config.id === id && config.size === size))
      .map((widget) => <WidgetButton key={widget.id} build={build} widget={widget} size={size} />);
  const smallButtons = renderButtons('small');
  const wideButtons = [...renderButtons('medium'), ...renderButtons('large')];
  const inlineButtons = renderButtons('lockInline');
  const rectangleButtons = renderButtons('lockRect');

  return (
    <>
      {smallButtons.length + wideButtons.length > 0 && (
        <View style={styles.section}>
          <SectionTitle>{t('widgets.homeScreen')}</SectionTitle>
          <View style={styles.grid}>
            {smallButtons}
            {wideButtons}
          </View>
        </View>
      )}
      {inlineButtons.length + rectangleButtons.length + activities.length > 0 && (
        <View style={styles.section}>
          <SectionTitle>{t('widgets.lockScreen')}</SectionTitle>
          <LockScreenPreview inlineWidgets={inlineButtons.length > 0 && inlineButtons}>
            <View style={styles.rectangles}>{rectangleButtons}</View>
            {activities.map((activity) => (
              <RunningActivity key={activity.id} activity={activity} />
            ))}
          </LockScreenPreview>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 14 },
  half: { width: '48%' },
  full: { width: '100%' },
  rectangles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
