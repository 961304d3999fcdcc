import { type ReactNode, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Capsule } from '../../domain/capsules';
import { useAction } from '../../hooks/useAction';
import { useCapsuleActions } from '../../hooks/useCapsuleActions';
import { useHaptics } from '../../hooks/useHaptics';
import { Celebration } from '../common/Celebration';
import { OPENING_DURATION_MS } from './Envelope';
import { OpenedCapsule } from './OpenedCapsule';
import { SealedCapsule } from './SealedCapsule';

interface CapsuleViewProps {
  capsule: Capsule;
  eventTitle: string;
  headerEnd: ReactNode;
}

/** One capsule, from sealed to opened. */
export function CapsuleView(props: CapsuleViewProps) {
  const { capsule } = props;
  const { openCapsule } = useCapsuleActions();
  const { runAction } = useAction();
  const playHaptic = useHaptics();
  const durationMs = useReducedMotion() ? 0 : OPENING_DURATION_MS;
  const [wasOpenAtMount] = useState(capsule.openedAt !== null);
  const [isRevealed, setIsRevealed] = useState(wasOpenAtMount);
  const isOpening = capsule.openedAt !== null && !isRevealed;

  useEffect(() => {
    if (!isOpening) return;
    const timer = setTimeout(() => {
      playHaptic('success');
      setIsRevealed(true);
    }, durationMs);
    return () => clearTimeout(timer);
  }, [isOpening, durationMs, playHaptic]);

  if (!isRevealed) {
    return (
      <SealedCapsule
        {...props}
        isOpening={isOpening}
        onOpen={() => runAction(() => openCapsule(capsule.id))}
      />
    );
  }
  return (
    <>
      <OpenedCapsule {...props} />
      {!wasOpenAtMount && <Celebration />}
    </>
  );
}
