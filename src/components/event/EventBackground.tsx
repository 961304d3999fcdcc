import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { EventLook } from '../../theme/eventLook';
import { durations } from '../../theme/tokens';
import { ThemeArtwork, type ThemeArtworkProps } from './ThemeArtwork';

interface EventBackgroundProps extends Omit<ThemeArtworkProps, 'theme'> {
  look: EventLook;
}

function PhotoLayer({ path, scrimColor }: NonNullable<EventLook['photo']>) {
  const uri = usePhotoUri(path);
  if (!uri) return null;
  return (
    <View aria-hidden testID="background-photo" style={StyleSheet.absoluteFill}>
      {/* A disk cache would store the photo unencrypted. */}
      <Image
        source={{ uri }}
        alt=""
        cachePolicy="none"
        transition={durations.fast}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }]} />
    </View>
  );
}

/** Fills its parent. While a photo is loading or missing, its average colour shows. */
export function EventBackground({ look, ...frame }: EventBackgroundProps) {
  return (
    <>
      <ThemeArtwork theme={look.theme} {...frame} />
      {look.photo && <PhotoLayer {...look.photo} />}
    </>
  );
}
