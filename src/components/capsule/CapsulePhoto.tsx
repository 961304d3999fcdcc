import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useLocale } from '../../hooks/useStores';
import { CAPSULE_COLORS } from '../../theme/capsuleColors';
import { durations, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A print of one photo of an opened capsule, in the photo's own proportions. */
export function CapsulePhoto({ path, index }: { path: string; index: number }) {
  const { t } = useLocale();
  const uri = usePhotoUri(path);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const rotate = index % 2 === 0 ? '-1.2deg' : '1.2deg';

  return (
    <View style={[styles.print, { transform: [{ rotate }] }]}>
      {uri ? (
        // A disk cache would store the photo unencrypted.
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t('capsule.photoLabel', { number: index + 1 })}
          cachePolicy="none"
          transition={durations.normal}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ aspectRatio }}
        />
      ) : (
        <View style={[styles.missing, { aspectRatio }]}>
          <Icon name="image-outline" size={32} color={CAPSULE_COLORS.fadedInk} />
          <AppText variant="label" color={CAPSULE_COLORS.fadedInk} isCentered>
            {t('capsule.photoMissing')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  print: {
    marginHorizontal: spacing.xs,
    padding: 10,
    paddingBottom: spacing.xxl,
    borderRadius: spacing.xs,
    backgroundColor: CAPSULE_COLORS.paper,
    boxShadow: shadows.floating,
  },
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: CAPSULE_COLORS.envelope,
  },
});
