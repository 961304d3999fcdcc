import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_CAPSULE_PHOTO_COUNT } from '../../domain/records/capsule';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Section, SectionBlock } from '../common/Section';
import { Touchable } from '../common/Touchable';

interface PhotoStripProps {
  paths: string[];
  isAdding: boolean;
  onAdd(): void;
  onRemove(path: string): void;
}

function Thumbnail({ path, label, onRemove }: { path: string; label: string; onRemove(): void }) {
  const styles = useStyles();
  const uri = usePhotoUri(path);
  return (
    <Touchable label={label} onPress={onRemove} style={styles.tile}>
      {/* A disk cache would store the photo unencrypted. */}
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.removeMark}>
        <Icon name="close" size={14} />
      </View>
    </Touchable>
  );
}

export function PhotoStrip({ paths, isAdding, onAdd, onRemove }: PhotoStripProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();

  return (
    <Section title={t('capsule.photos', { number: paths.length, limit: MAX_CAPSULE_PHOTO_COUNT })}>
      <SectionBlock>
        <View style={styles.tiles}>
          {paths.map((path, index) => (
            <Thumbnail
              key={path}
              path={path}
              label={t('capsule.removePhoto', { number: index + 1 })}
              onRemove={() => onRemove(path)}
            />
          ))}
          {paths.length < MAX_CAPSULE_PHOTO_COUNT && (
            <Touchable label={t('capsule.addPhotos')} onPress={onAdd} style={styles.tile}>
              {isAdding ? (
                <ActivityIndicator color={palette.accent} />
              ) : (
                <Icon name="add" size={28} tone="accent" />
              )}
            </Touchable>
          )}
        </View>
      </SectionBlock>
    </Section>
  );
}

const useStyles = createStylesHook((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: 74,
    height: 74,
    alignItems: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: palette.surfaceMuted,
  },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
}));
