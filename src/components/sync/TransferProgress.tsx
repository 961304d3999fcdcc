import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import type { SyncProgress } from '../../stores/sync/syncStatus';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../progress/ProgressBar';
import { SpokenProgress } from '../progress/SpokenProgress';

export function TransferProgress({ direction, fraction }: SyncProgress) {
  const palette = usePalette();
  const { t, formatPercent } = useLocale();
  const percent = Math.floor(fraction * 100);
  const label = t(`sync.progress.${direction}`);
  return (
    <SpokenProgress label={label} percent={percent} style={styles.container}>
      <View style={styles.line}>
        <Icon
          name={direction === 'backup' ? 'cloud-upload-outline' : 'cloud-download-outline'}
          size={20}
          tone="accent"
        />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="labelStrong" tone="accent">
          {formatPercent(percent)}
        </AppText>
      </View>
      <ProgressBar percent={percent} color={palette.accent} trackColor={palette.border} />
    </SpokenProgress>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
