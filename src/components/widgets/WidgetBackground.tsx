import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WidgetImage } from '../../domain/widgets/snapshot';
import { usePhotoUri } from '../../hooks/usePhotoUri';

function WidgetPhoto({ path, scrimColor }: NonNullable<WidgetImage['photo']>) {
  const uri = usePhotoUri(path);
  return (
    uri && (
      <>
        <Image source={{ uri }} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }]} />
      </>
    )
  );
}

/** Draws the same layers as `renderWidgetImage`. */
export function WidgetBackground({ image }: { image: WidgetImage }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgXml xml={image.svg} width="100%" height="100%" />
      {image.photo && <WidgetPhoto {...image.photo} />}
    </View>
  );
}
