import { useState } from 'react';

import { CapsuleComposer } from '../components/capsule/CapsuleComposer';
import { CapsuleIntro } from '../components/capsule/CapsuleIntro';
import { CapsuleMenu } from '../components/capsule/CapsuleMenu';
import { CapsuleView } from '../components/capsule/CapsuleView';
import { EventGate } from '../components/event/EventGate';
import { sortCapsules } from '../domain/capsules';
import type { EventRecord } from '../domain/records/recordTypes';
import { usePremiumGate } from '../hooks/usePremiumGate';
import { useEventChildren } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/routes';

function EventCapsules({ event }: { event: EventRecord }) {
  const requirePremium = usePremiumGate();
  const capsules = sortCapsules(useEventChildren('capsule', event.id));
  const [isWriting, setIsWriting] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const capsule = capsules.find(({ id }) => id === selectedId) ?? capsules[0];
  // Opening changes the order, and the capsule must stay on screen.
  if (capsule && capsule.id !== selectedId) setSelectedId(capsule.id);

  const startWriting = () => requirePremium('capsules', () => setIsWriting(true));

  function showSealedCapsule(capsuleId: string) {
    setSelectedId(capsuleId);
    setIsWriting(false);
  }

  if (isWriting) return <CapsuleComposer event={event} onSealed={showSealedCapsule} />;
  if (!capsule) return <CapsuleIntro onWrite={startWriting} />;
  return (
    <CapsuleView
      key={capsule.id}
      capsule={capsule}
      eventTitle={event.title}
      headerEnd={
        <CapsuleMenu
          capsules={capsules}
          selectedId={capsule.id}
          onSelect={setSelectedId}
          onWrite={startWriting}
        />
      }
    />
  );
}

export function CapsuleScreen({ route }: ScreenProps<'Capsule'>) {
  return (
    <EventGate eventId={route.params.eventId}>
      {(event) => <EventCapsules event={event} />}
    </EventGate>
  );
}
