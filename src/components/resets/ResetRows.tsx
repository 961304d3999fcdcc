import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useLocale } from '../../hooks/useStores';
import { useStreakSummary } from '../../hooks/useStreakSummary';
import { Row } from '../common/Row';
import { ResetSheet } from './ResetSheet';

export function ResetRows({ event }: { event: EventRecord }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isCountingUp, completed, bestDays, averageDays } = useStreakSummary(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Outlives the sheet, which a tap beside the keyboard can close.
  const [note, setNote] = useState('');
  if (!isCountingUp) return null;

  return (
    <>
      <Row
        icon="refresh-outline"
        label={t('resets.restart')}
        onPress={() => setIsSheetOpen(true)}
      />
      {completed.length > 0 && (
        <Row
          icon="trophy-outline"
          label={t('resets.history')}
          description={t('resets.summary', {
            best: t('duration.days', { count: bestDays }),
            average: t('duration.days', { count: averageDays }),
          })}
          onPress={() => navigation.navigate('ResetHistory', { eventId: event.id })}
        />
      )}
      {isSheetOpen && (
        <ResetSheet
          event={event}
          note={note}
          onNoteChange={setNote}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
