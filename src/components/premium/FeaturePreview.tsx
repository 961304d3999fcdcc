import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PremiumFeature } from '../../domain/limits';
import type { EventContent } from '../../domain/records/event';
import { useLocale } from '../../hooks/useStores';
import { withOpacity } from '../../theme/contrast';
import { getDisplayedTheme } from '../../theme/eventLook';
import { radii, shadows, spacing, WHITE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ProgressBar } from '../progress/ProgressBar';
import { ThemeTile } from '../themes/ThemeTile';
import { usePreviewAmount, usePreviewEvent } from '../themes/usePreviewEvent';

const WAVEFORM_HEIGHTS = [8, 18, 30, 14, 24, 34, 20, 10];
const CHART_HEIGHTS = [10, 16, 12, 26, 20, 34, 18, 24];

function TileFan({ event, themeIds }: { event: EventContent; themeIds: string[] }) {
  const amount = usePreviewAmount(event);
  // The tiles tilt outwards, so a mirrored row needs the positions in reverse.
  const positions = useLocale().isRightToLeft ? [...FAN_POSITIONS].reverse() : FAN_POSITIONS;
  return (
    <View style={styles.fan}>
      {themeIds.map((themeId, index) => (
        <View key={themeId} style={[styles.fanTile, positions[index]]}>
          <ThemeTile
            theme={getDisplayedTheme(themeId, true)}
            amount={amount}
            fontId={event.fontId}
          />
        </View>
      ))}
    </View>
  );
}

function Bars({ heights, alignItems }: { heights: number[]; alignItems: 'center' | 'flex-end' }) {
  return (
    <View style={[styles.bars, { alignItems }]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
}

interface PanelProps {
  icon: IconName;
  title: string;
  detail: string;
  children?: ReactNode;
}

function Panel({ icon, title, detail, children }: PanelProps) {
  const textProps = { color: WHITE, numberOfLines: 2, maxFontSizeMultiplier: 1.2 };
  return (
    <View style={styles.panel}>
      <View style={styles.iconTile}>
        <Icon name={icon} color={WHITE} />
      </View>
      <View style={styles.panelTexts}>
        <AppText {...textProps} variant="bodyStrong">
          {title}
        </AppText>
        <AppText {...textProps} variant="caption">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** A picture of the feature that opened the Paywall, drawn with the user's own event. */
export function FeaturePreview({ feature }: { feature: PremiumFeature | undefined }) {
  const { t } = useLocale();
  const { event } = usePreviewEvent();
  const { number, label } = usePreviewAmount(event);
  const texts = { title: event.title, detail: `${number} ${label}` };

  switch (feature) {
    case 'liveActivities':
      return (
        <Panel {...texts} icon="pulse">
          <View style={styles.progress}>
            <ProgressBar percent={72} color={WHITE} trackColor={withOpacity(WHITE, 0.25)} />
          </View>
        </Panel>
      );
    case 'sounds':
      return (
        <Panel {...texts} icon="musical-notes">
          <Bars heights={WAVEFORM_HEIGHTS} alignItems="center" />
        </Panel>
      );
    case 'insights':
      return (
        <Panel {...texts} icon="stats-chart">
          <Bars heights={CHART_HEIGHTS} alignItems="flex-end" />
        </Panel>
      );
    case 'suggestions':
      return (
        <Panel {...texts} icon="calendar">
          <Icon name="checkmark-circle" size={26} color={WHITE} />
        </Panel>
      );
    case 'capsules':
      return (
        <Panel {...texts} icon="mail">
          <Icon name="lock-closed" color={WHITE} />
        </Panel>
      );
    case 'prioritySupport':
      return (
        <Panel
          icon="chatbubbles"
          title={t('premium.features.prioritySupport')}
          detail={t('premium.prioritySupportDetail')}
        />
      );
    case 'widgets':
    case 'watermark':
      return <TileFan event={event} themeIds={['dusk', 'aurora', 'rose']} />;
    default:
      return <TileFan event={event} themeIds={['magenta', 'ember', 'lagoon']} />;
  }
}

const FAN_POSITIONS = [
  { transform: [{ translateY: 7 }, { rotate: '-7deg' }] },
  {},
  { transform: [{ translateY: 7 }, { rotate: '7deg' }] },
];

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  fanTile: { width: 96, maxWidth: '30%', borderRadius: radii.card, boxShadow: shadows.floating },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 330,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: withOpacity(WHITE, 0.2),
    backgroundColor: withOpacity(WHITE, 0.12),
  },
  iconTile: { padding: 9, borderRadius: radii.button, backgroundColor: withOpacity(WHITE, 0.14) },
  panelTexts: { flex: 1 },
  progress: { width: 64 },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { width: 5, borderRadius: 3, backgroundColor: withOpacity(WHITE, 0.85) },
});
