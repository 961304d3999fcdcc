import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {
  type Capsule,
  getRemainingAmounts,
  getRemainingMinutes,
  getWaitPercent,
} from '../../domain/capsules';
import { toLocalMs } from '../../domain/time/localTime';
import { useHaptics } from '../../hooks/useHaptics';
import { useDevice, useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import { formatAmounts } from '../../i18n/counterText';
import type { Locale } from '../../i18n/locale';
import { WHITE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ArtworkButton } from '../event/ArtworkButton';
import { CapsuleHero, CapsuleScene } from './CapsuleScene';
import { Envelope } from './Envelope';
import { TimeRemaining } from './TimeRemaining';

interface SealedCapsuleProps {
  capsule: Capsule;
  eventTitle: string;
  headerEnd: ReactNode;
  isOpening: boolean;
  /** Called only from the unlock time on. */
  onOpen(): void;
}

function describeContents({ t }: Locale, { message, mediaPaths }: Capsule): string {
  if (mediaPaths.length === 0) return t('capsule.contents.message');
  return t(message === '' ? 'capsule.contents.photos' : 'capsule.contents.both', {
    count: mediaPaths.length,
  });
}

/** A capsule that has not been opened. It renders none of the capsule's content. */
export function SealedCapsule({
  capsule,
  eventTitle,
  headerEnd,
  isOpening,
  onOpen,
}: SealedCapsuleProps) {
  const locale = useLocale();
  const { t } = locale;
  const playHaptic = useHaptics();
  const timeZone = useDevice((device) => device.timeZone);
  const remainingMinutes = useTick((nowMs) => getRemainingMinutes(capsule, nowMs));
  const percent = useTick((nowMs) => getWaitPercent(capsule, nowMs));
  const [wasRefused, setWasRefused] = useState(false);
  const rotation = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  const isLocked = remainingMinutes > 0;
  const amounts = getRemainingAmounts(capsule, remainingMinutes, timeZone);
  const nonZeroAmounts = amounts.filter(({ count }) => count > 0).slice(0, 2);
  const lockedText = isLocked
    ? t('capsule.stillLocked', { duration: formatAmounts(locale, nonZeroAmounts) })
    : '';
  const date = locale.formatDate(toLocalMs(Date.parse(capsule.unlockAt), timeZone), 'long');

  function refuseOpening() {
    const turn = (degrees: number) => withTiming(degrees, { duration: 70 });
    rotation.set(withSequence(withRepeat(withSequence(turn(-6), turn(6)), 3), turn(0)));
    playHaptic('error');
    setWasRefused(true);
    AccessibilityInfo.announceForAccessibility(lockedText);
  }

  return (
    <CapsuleScene
      headerEnd={headerEnd}
      footer={
        <>
          {isLocked && wasRefused && (
            <AppText variant="label" color={WHITE} isCentered>
              {lockedText}
            </AppText>
          )}
          <ArtworkButton
            label={t('capsule.open')}
            icon={isLocked ? 'lock-closed-outline' : 'mail-open-outline'}
            color={WHITE}
            isTranslucent={isLocked}
            onPress={isLocked ? refuseOpening : onOpen}
          />
        </>
      }
    >
      <CapsuleHero
        percent={percent}
        envelope={
          <Animated.View style={shakeStyle}>
            <Envelope sealIcon={isLocked ? 'lock-closed' : 'lock-open'} isOpening={isOpening} />
          </Animated.View>
        }
        title={isLocked ? t('capsule.sealedUntil', { date }) : t('capsule.ready')}
        message={t('capsule.summary', {
          title: eventTitle,
          contents: describeContents(locale, capsule),
        })}
      >
        {isLocked && <TimeRemaining amounts={amounts} label={lockedText} />}
      </CapsuleHero>
    </CapsuleScene>
  );
}
