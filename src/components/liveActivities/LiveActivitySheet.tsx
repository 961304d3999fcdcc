import { Linking, Platform } from 'react-native';

import type { EventRecord } from '../../domain/records/recordTypes';
import { toLocalMs } from '../../domain/time/localTime';
import type { LiveActivity } from '../../domain/widgets/liveActivity';
import { useDevice, useIsPremium, useLocale } from '../../hooks/useStores';
import type { StartResult } from '../../stores/liveActivityStore';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { LockScreenPreview } from '../widgets/LockScreenPreview';
import { LiveActivityPreview, useLiveActivityContent } from './LiveActivityPreview';

interface LiveActivitySheetProps {
  event: EventRecord;
  activity: LiveActivity | undefined;
  /** The result of the latest attempt to start. */
  startResult: StartResult | null;
  isBusy: boolean;
  onToggle(): void;
  onClose(): void;
}

export function LiveActivitySheet({
  event,
  activity,
  startResult,
  isBusy,
  onToggle,
  onClose,
}: LiveActivitySheetProps) {
  const { t, formatTime } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const isPremium = useIsPremium();
  const content = useLiveActivityContent(event, activity?.startedAt);
  const { frame, nextFrame, nextFrameMs, endsMs } = content;
  const reachesZero = nextFrame.isFinished && nextFrameMs <= endsMs;

  return (
    <Sheet title={t('liveActivities.title')} onClose={onClose}>
      <LockScreenPreview>
        <LiveActivityPreview content={content} />
      </LockScreenPreview>
      <AppText isCentered>
        {activity
          ? t('liveActivities.runningUntil', { time: formatTime(toLocalMs(endsMs, timeZone)) })
          : t('liveActivities.duration')}
      </AppText>
      {startResult === null && frame.countsDown && !reachesZero && (
        <Banner icon="time-outline" message={t('liveActivities.endsEarly')} />
      )}
      {startResult === 'denied' && (
        <Banner
          icon="notifications-off-outline"
          isWarning
          message={t(`liveActivities.denied.${Platform.OS === 'android' ? 'android' : 'ios'}`)}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {startResult === 'limitReached' && (
        <Banner icon="layers-outline" isWarning message={t('liveActivities.limitReached')} />
      )}
      <Button
        label={t(activity ? 'liveActivities.stop' : 'liveActivities.start')}
        variant={activity ? 'secondary' : 'primary'}
        isLoading={isBusy}
        onPress={onToggle}
      />
      {!isPremium && (
        <AppText variant="caption" tone="textSecondary" isCentered>
          {t('liveActivities.freeNote')}
        </AppText>
      )}
    </Sheet>
  );
}
