import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { CAPSULE_COLORS } from '../../theme/capsuleColors';
import { withOpacity } from '../../theme/contrast';
import { LANDSCAPE_THEMES } from '../../theme/landscapeThemes';
import { spacing, WHITE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ArtworkScreen } from '../event/ArtworkScreen';
import { ProgressRing } from '../progress/ProgressRing';

interface CapsuleSceneProps {
  headerEnd?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The night sky behind every state of a capsule. */
export function CapsuleScene(props: CapsuleSceneProps) {
  const { t } = useLocale();
  return (
    <ArtworkScreen
      {...props}
      theme={LANDSCAPE_THEMES.night}
      layout="backdrop"
      bottomInset={spacing.section}
      title={t('capsule.title')}
    />
  );
}

/** Below this window height the ring shrinks, so that the time remaining stays in view. */
const COMPACT_HEIGHT = 700;

interface CapsuleHeroProps {
  /** How much of the wait has passed. */
  percent: number;
  envelope: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function CapsuleHero({ percent, envelope, title, message, children }: CapsuleHeroProps) {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <ProgressRing
        percent={percent}
        size={isCompact ? 168 : 208}
        strokeWidth={5}
        color={CAPSULE_COLORS.envelope}
        trackColor={withOpacity(WHITE, 0.16)}
      >
        {envelope}
      </ProgressRing>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="display"
          color={WHITE}
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="label" color={WHITE} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xxl, paddingBottom: spacing.section },
  compactHero: { gap: spacing.md, paddingBottom: 0 },
  texts: { gap: spacing.sm, maxWidth: '100%' },
  title: { fontSize: 27, lineHeight: 35 },
});
