import { useState } from 'react';

import { countCharacters } from '../../domain/records/fields';
import type { EventRecord } from '../../domain/records/recordTypes';
import { MAX_RESET_NOTE_LENGTH } from '../../domain/records/reset';
import { planReset, type ResetError } from '../../domain/resets';
import { getDateAt, getTimeAt } from '../../domain/time/calendar';
import { useAction, useReportError } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useCounterSchedule } from '../../hooks/useRecords';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { DateTimeRow } from '../pickers/DateTimeRow';

const TIMINGS = ['now', 'earlier'] as const;

interface ResetSheetProps {
  event: EventRecord;
  note: string;
  onNoteChange(note: string): void;
  onClose(): void;
}

export function ResetSheet({ event, note, onNoteChange, onClose }: ResetSheetProps) {
  const { t } = useLocale();
  const { events, clock } = useStores();
  const timeZone = useDevice((device) => device.timeZone);
  const schedule = useCounterSchedule(event);
  const playHaptic = useHaptics();
  const { showSuccess } = useToast();
  const reportError = useReportError();
  const { runAction, isRunning } = useAction();
  const [timing, setTiming] = useState<(typeof TIMINGS)[number]>('now');
  const [earlier, setEarlier] = useState(() => ({
    date: getDateAt(clock.getNowMs(), timeZone),
    time: getTimeAt(clock.getNowMs(), timeZone),
  }));
  const [error, setError] = useState<ResetError | null>(null);
  const isNoteTooLong = countCharacters(note) > MAX_RESET_NOTE_LENGTH;

  function changeTiming(value: typeof timing) {
    setTiming(value);
    setError(null);
  }

  function changeEarlier(changes: Partial<typeof earlier>) {
    setEarlier({ ...earlier, ...changes });
    setError(null);
  }

  async function saveReset() {
    const plan = planReset(schedule, timing === 'now' ? null : earlier, clock.getNowMs(), timeZone);
    setError(plan.error);
    if (plan.error || isNoteTooLong) return playHaptic('error');

    const resetId = await events.addReset({
      eventId: event.id,
      resetAt: plan.resetAt,
      note: note.trim(),
    });
    onNoteChange('');
    onClose();
    showSuccess(t('resets.done'), {
      label: t('common.undo'),
      onPress: () => events.removeReset(resetId).catch(reportError),
    });
  }

  return (
    <Sheet title={t('resets.restart')} onClose={onClose}>
      <AppText tone="textSecondary" isCentered>
        {t('resets.explanation')}
      </AppText>
      <SegmentedControl
        label={t('editor.when')}
        values={TIMINGS}
        selectedValue={timing}
        getLabel={(value) => t(`resets.timings.${value}`)}
        onChange={changeTiming}
      />
      {timing === 'earlier' && (
        <Section>
          <DateTimeRow
            label={t('editor.date')}
            date={earlier.date}
            time={event.allDay ? null : earlier.time}
            onDateChange={(date) => changeEarlier({ date })}
            onTimeChange={(time) => changeEarlier({ time })}
          />
        </Section>
      )}
      <FieldError message={error ? t(`resets.errors.${error}`) : undefined} />
      <TextField
        label={t('resets.note')}
        placeholder={t('resets.notePlaceholder')}
        value={note}
        error={
          isNoteTooLong ? t('editor.errors.tooLong', { max: MAX_RESET_NOTE_LENGTH }) : undefined
        }
        maxCharacterCount={MAX_RESET_NOTE_LENGTH}
        onChangeText={onNoteChange}
      />
      <Button
        label={t('resets.confirm')}
        isLoading={isRunning}
        onPress={() => runAction(saveReset)}
      />
    </Sheet>
  );
}
