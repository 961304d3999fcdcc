import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { radii, shadows } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';
import { Surface } from '../common/Surface';
import { SAMPLE_EMOJI } from './SampleEventCard';

export function SampleNotification() {
  const { t } = useLocale();
  return (
    <Surface aria-hidden style={styles.notification}>
      <Illustration landscapeId="sage" size={52} icon="notifications" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{`${SAMPLE_EMOJI} ${t('onboarding.sampleTitle')}`}</AppText>
        <AppText variant="label" tone="textSecondary">
          {t('onboarding.sampleReminder')}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 96,
    borderRadius: radii.sheet,
    boxShadow: shadows.card,
  },
  texts: { flex: 1 },
});
