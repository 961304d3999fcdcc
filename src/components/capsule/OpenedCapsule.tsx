import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Capsule } from '../../domain/capsules';
import { toLocalMs } from '../../domain/time/localTime';
import { useDevice, useLocale } from '../../hooks/useStores';
import { CAPSULE_COLORS } from '../../theme/capsuleColors';
import { durations, radii, shadows, spacing } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { CapsulePhoto } from './CapsulePhoto';
import { CapsuleScene } from './CapsuleScene';

interface OpenedCapsuleProps {
  capsule: Capsule;
  eventTitle: string;
  headerEnd: ReactNode;
}

export function OpenedCapsule({ capsule, eventTitle, headerEnd }: OpenedCapsuleProps) {
  const { t, formatDate } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const date = formatDate(toLocalMs(Date.parse(capsule.createdAt), timeZone), 'long');

  return (
    <CapsuleScene headerEnd={headerEnd}>
      <Animated.View entering={FadeInDown.duration(durations.fill)} style={styles.letter}>
        <AppText variant="caption" color={CAPSULE_COLORS.fadedInk}>
          {t('capsule.written', { date })}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.5}
          color={CAPSULE_COLORS.ink}
          style={styles.title}
        >
          {eventTitle}
        </AppText>
        {capsule.message !== '' && (
          <AppText selectable color={CAPSULE_COLORS.ink} style={styles.message}>
            {capsule.message}
          </AppText>
        )}
      </Animated.View>
      {capsule.mediaPaths.map((path, index) => (
        <Animated.View
          key={path}
          entering={FadeInDown.duration(durations.fill).delay((index + 1) * durations.normal)}
        >
          <CapsulePhoto path={path} index={index} />
        </Animated.View>
      ))}
    </CapsuleScene>
  );
}

const styles = StyleSheet.create({
  letter: {
    gap: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radii.tile,
    backgroundColor: CAPSULE_COLORS.paper,
    boxShadow: shadows.floating,
  },
  title: { fontFamily: FONT_FAMILIES.serif },
  message: { marginTop: spacing.md, fontFamily: FONT_FAMILIES.serif, fontSize: 17, lineHeight: 28 },
});
