import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { Button } from '../components/common/Button';
import { BackButton } from '../components/common/HeaderButtons';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { SwitchRow } from '../components/common/SwitchRow';
import { EventGate } from '../components/event/EventGate';
import { CARD_FORMATS, type CardFormat } from '../components/sharing/cardLayout';
import { CardPreview } from '../components/sharing/CardPreview';
import { LinkSection } from '../components/sharing/LinkSection';
import { getLimits } from '../domain/limits';
import type { EventRecord } from '../domain/records/recordTypes';
import { useAction } from '../hooks/useAction';
import { useUnitSegment } from '../hooks/useCounter';
import { usePremiumGate } from '../hooks/usePremiumGate';
import { useCounterSchedule, useEventDisplay } from '../hooks/useRecords';
import { useIsPremium, useLocale, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

function ShareSheet({ event }: { event: EventRecord }) {
  const { shares } = useStores();
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const { runAction, isRunning } = useAction('sharing.shareFailed');
  const segment = useUnitSegment(useCounterSchedule(event), useEventDisplay(event.id));
  const cardRef = useRef<View>(null);
  const [format, setFormat] = useState<CardFormat>('square');
  const [isWatermarkOn, setIsWatermarkOn] = useState(false);
  const { canRemoveWatermark } = getLimits(useIsPremium());
  const hasWatermark = isWatermarkOn || !canRemoveWatermark;

  async function shareImage() {
    if (cardRef.current) await shares.getState().shareImage(cardRef.current);
  }

  return (
    <Screen
      title={t('sharing.title')}
      headerStart={<BackButton isClose />}
      footer={
        <Button
          label={t('sharing.shareImage')}
          icon="share-outline"
          isLoading={isRunning}
          onPress={() => runAction(shareImage)}
        />
      }
    >
      <CardPreview
        captureRef={cardRef}
        event={event}
        segment={segment}
        format={format}
        hasWatermark={hasWatermark}
      />
      <SegmentedControl
        label={t('sharing.format')}
        values={CARD_FORMATS}
        selectedValue={format}
        getLabel={(value) => t(`sharing.formats.${value}`)}
        onChange={setFormat}
      />
      <Section>
        <SwitchRow
          icon={canRemoveWatermark ? 'pricetag-outline' : 'lock-closed-outline'}
          label={t('sharing.watermark')}
          value={canRemoveWatermark ? undefined : t('common.premium')}
          isOn={hasWatermark}
          onChange={(isOn) => requirePremium('watermark', () => setIsWatermarkOn(isOn))}
        />
      </Section>
      <LinkSection eventId={event.id} />
    </Screen>
  );
}

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  return (
    <EventGate eventId={route.params.eventId}>{(event) => <ShareSheet event={event} />}</EventGate>
  );
}
