import { StyleSheet, View } from 'react-native';

import { LANDSCAPE_THEMES, type LandscapeId } from '../../theme/landscapeThemes';
import { WHITE } from '../../theme/tokens';
import { ThemeArtwork } from '../event/ThemeArtwork';
import { Icon, type IconName } from './Icon';

interface IllustrationProps {
  landscapeId: LandscapeId;
  size: number;
  /** Replaces the sun. */
  icon?: IconName;
}

/** A round landscape, for empty states, explanations and badges. */
export function Illustration({ landscapeId, size, icon }: IllustrationProps) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <ThemeArtwork theme={LANDSCAPE_THEMES[landscapeId]} layout={icon ? 'backdrop' : 'tile'} />
      {icon && (
        <View style={{ marginBottom: size * 0.1 }}>
          <Icon name={icon} size={size * 0.36} color={WHITE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
