import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLockScreenSize, type WidgetConfig } from '../../domain/records/widgetConfig';
import { useWidgetConfigs, useWidgetSnapshot } from '../../hooks/useWidgets';
import { spacing } from '../../theme/tokens';
import { HomeWidgetPreview } from './HomeWidgetPreview';
import { LockScreenPreview } from './LockScreenPreview';
import { LockWidgetPreview } from './LockWidgetPreview';
import { WidgetBanners } from './WidgetBanners';

/** The widget as it would be if `draft` were saved. */
export function DraftPreview({ draft }: { draft: WidgetConfig }) {
  const storedConfigs = useWidgetConfigs();
  const configs = useMemo(
    () => [...new Map([...storedConfigs, draft].map((config) => [config.id, config])).values()],
    [storedConfigs, draft],
  );
  const build = useWidgetSnapshot(configs);
  const widget = build.snapshot.widgets.find(({ id }) => id === draft.id);
  if (!widget) return null;

  const { size } = draft;
  const lockWidget = isLockScreenSize(size) && (
    <LockWidgetPreview snapshot={build.snapshot} widget={widget} size={size} />
  );
  return (
    <>
      <View style={styles.stage}>
        {isLockScreenSize(size) ? (
          <LockScreenPreview inlineWidgets={size === 'lockInline' && lockWidget}>
            {size === 'lockRect' && lockWidget}
          </LockScreenPreview>
        ) : (
          <View style={size === 'small' && styles.small}>
            <HomeWidgetPreview build={build} widget={widget} shape={size} />
          </View>
        )}
      </View>
      <WidgetBanners hasLockedWidget={widget.timelineId === null} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', maxWidth: 364, alignSelf: 'center', paddingTop: spacing.xs },
  small: { width: 164, alignSelf: 'center' },
});
