import { useNavigation } from '@react-navigation/native';

import type { EventRecord } from '../../domain/records/recordTypes';
import type { LiveActivity } from '../../domain/widgets/liveActivity';
import { useEvent } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { Touchable } from '../common/Touchable';
import { LiveActivityPreview, useLiveActivityContent } from './LiveActivityPreview';

function ActivityButton({ event, startedAt }: { event: EventRecord; startedAt: string }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const content = useLiveActivityContent(event, startedAt);
  return (
    <Touchable
      label={t('common.labelWithValue', { label: t('liveActivities.title'), value: event.title })}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <LiveActivityPreview content={content} />
    </Touchable>
  );
}

/** A deleted event's activity stays stored until the next reconciliation, and is not shown. */
export function RunningActivity({ activity }: { activity: LiveActivity }) {
  const event = useEvent(activity.eventId);
  return event ? <ActivityButton event={event} startedAt={activity.startedAt} /> : null;
}
