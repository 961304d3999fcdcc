import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { EventContent } from '../../domain/records/event';
import type { ReminderDraft } from '../../domain/records/reminder';
import { parseOffset } from '../../domain/reminders/offsets';
import { useFireTimeText } from '../../hooks/useNotifications';
import { useLocale } from '../../hooks/useStores';
import { formatOffset } from '../../i18n/reminderText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { createOffsetInput, OffsetFields } from './OffsetFields';
import { ReminderSoundField } from './ReminderSoundField';

interface ReminderSheetProps {
  event: EventContent;
  reminder: ReminderDraft;
  /** The offsets of the event's other reminders. */
  usedOffsets: number[];
  onSave(reminder: ReminderDraft): void;
  /** Absent for a new reminder. */
  onRemove?(): void;
  onClose(): void;
  /** A dialog above the sheet. */
  children: ReactNode;
}

function FireTimeRow({ event, offsetMinutes }: { event: EventContent; offsetMinutes: number }) {
  const locale = useLocale();
  const fireTimeText = useFireTimeText(event, offsetMinutes);
  return (
    <Row
      icon={fireTimeText ? 'notifications-outline' : 'notifications-off-outline'}
      label={fireTimeText ?? locale.t('reminders.status.passed')}
      description={formatOffset(locale, offsetMinutes, event.allDay)}
    />
  );
}

export function ReminderSheet({
  event,
  reminder,
  usedOffsets,
  onSave,
  onRemove,
  onClose,
  children,
}: ReminderSheetProps) {
  const { t } = useLocale();
  const [input, setInput] = useState(createOffsetInput(reminder.offsetMinutes, event.allDay));
  const [soundId, setSoundId] = useState(reminder.soundId);
  const offsetMinutes = parseOffset(input.countText, input.unit);
  const isDuplicate = offsetMinutes !== null && usedOffsets.includes(offsetMinutes);

  function saveIfValid() {
    if (offsetMinutes === null || isDuplicate) return;
    onSave({ id: reminder.id, offsetMinutes, soundId, enabled: true });
  }

  // The sheet would cover the Paywall. It returns, with its input, when the Paywall closes.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={t('reminders.reminder')} onClose={onClose} onDone={saveIfValid}>
      <OffsetFields allDay={event.allDay} input={input} onChange={setInput} />
      <FieldError message={isDuplicate ? t('reminders.errors.duplicate') : undefined} />
      <Section>
        {offsetMinutes !== null && <FireTimeRow event={event} offsetMinutes={offsetMinutes} />}
        <ReminderSoundField soundId={soundId} onChange={setSoundId} />
      </Section>
      {onRemove && <Button label={t('reminders.remove')} variant="dangerText" onPress={onRemove} />}
      {children}
    </Sheet>
  );
}
