import { useState } from 'react';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useAction } from '../../hooks/useAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useRecords } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { liveActivitiesValue, type StartResult } from '../../stores/liveActivityStore';
import { ActionTile } from '../common/ActionTile';
import { LiveActivitySheet } from './LiveActivitySheet';

export function LiveActivityTile({ event }: { event: EventRecord }) {
  const { liveActivities, entitlement } = useStores();
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const { showSuccess } = useToast();
  const { runAction, isRunning } = useAction('liveActivities.failed');
  // Null while the sheet is closed.
  const [sheet, setSheet] = useState<{ startResult: StartResult | null } | null>(null);
  const activity = useRecords(liveActivitiesValue.read).find(({ eventId }) => eventId === event.id);

  function startActivity(): Promise<void> {
    return runAction(async () => {
      const startResult = await liveActivities.getState().startActivity(event.id);
      if (startResult === 'started') {
        setSheet(null);
        showSuccess(t('liveActivities.started'));
      } else if (startResult === 'limitReached' && !entitlement.getState().isPremium) {
        setSheet(null);
        requirePremium('liveActivities', startActivity);
      } else {
        setSheet({ startResult });
      }
    });
  }

  function stopActivity(): Promise<void> {
    return runAction(async () => {
      await liveActivities.getState().stopActivity(event.id);
      setSheet(null);
    });
  }

  return (
    <>
      <ActionTile
        icon="pulse"
        label={t(activity ? 'liveActivities.live' : 'liveActivities.goLive')}
        isActive={activity !== undefined}
        onPress={() => setSheet({ startResult: null })}
      />
      {sheet && (
        <LiveActivitySheet
          event={event}
          activity={activity}
          startResult={sheet.startResult}
          isBusy={isRunning}
          onToggle={activity ? stopActivity : startActivity}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
