import { useState } from 'react';

import type { EventContent } from '../../domain/records/event';
import type { ReminderDraft } from '../../domain/records/reminder';
import { DAY_MINUTES, listPresetOffsets } from '../../domain/reminders/offsets';
import { useAction } from '../../hooks/useAction';
import { useLocale, useSettings, useStores } from '../../hooks/useStores';
import { formatOffset, formatTimeOfDay } from '../../i18n/reminderText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { ChipGrid } from './ChipGrid';
import { PermissionPrompts } from './PermissionPrompts';
import { ReminderRow } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';

interface ReminderListProps {
  title?: string;
  event: EventContent;
  reminders: readonly ReminderDraft[];
  /** Adds the reminder, or replaces the one with its id. */
  onSave(reminder: ReminderDraft): void | Promise<void>;
  onRemove(reminder: ReminderDraft): void | Promise<void>;
}

/** Offered for a single tap while the event has no reminder. */
const SHORTCUT_OFFSETS = [0, DAY_MINUTES];

export function ReminderList({ title, event, reminders, onSave, onRemove }: ReminderListProps) {
  const locale = useLocale();
  const { t } = locale;
  const { cryptography } = useStores().services;
  const { runAction } = useAction();
  const allDayTime = useSettings((settings) => settings.allDayReminderTime);
  const [edited, setEdited] = useState<{ reminder: ReminderDraft; isNew: boolean } | null>(null);
  const [isPrompting, setIsPrompting] = useState(false);

  const usedOffsets = reminders
    .filter(({ id }) => id !== edited?.reminder.id)
    .map(({ offsetMinutes }) => offsetMinutes);

  function createReminder(offsetMinutes: number): ReminderDraft {
    return { id: cryptography.createId(), offsetMinutes, soundId: null, enabled: true };
  }

  function openNewReminder() {
    const unusedOffset = [DAY_MINUTES, ...listPresetOffsets(event.allDay)].find(
      (offset) => !usedOffsets.includes(offset),
    );
    setEdited({ reminder: createReminder(unusedOffset ?? 2 * DAY_MINUTES), isNew: true });
  }

  function closeOverlays() {
    setEdited(null);
    setIsPrompting(false);
  }

  const saveReminder = (reminder: ReminderDraft) =>
    runAction(async () => {
      await onSave(reminder);
      setIsPrompting(reminder.enabled);
    });

  const removeReminder = (reminder: ReminderDraft) =>
    runAction(async () => {
      await onRemove(reminder);
      closeOverlays();
    });

  const prompts = isPrompting && <PermissionPrompts onDone={closeOverlays} />;
  const allDayNote = t('reminders.allDayNote', { time: formatTimeOfDay(locale, allDayTime) });

  return (
    <>
      <Section title={title} footnote={event.allDay ? allDayNote : undefined}>
        {[...reminders]
          .sort((first, second) => second.offsetMinutes - first.offsetMinutes)
          .map((reminder) => (
            <ReminderRow
              key={reminder.id}
              event={event}
              reminder={reminder}
              onEdit={() => setEdited({ reminder, isNew: false })}
              onEnabledChange={(enabled) => saveReminder({ ...reminder, enabled })}
            />
          ))}
        <Row icon="add" label={t('reminders.add')} trailing={null} onPress={openNewReminder} />
        {reminders.length === 0 && (
          <SectionBlock>
            <ChipGrid>
              {SHORTCUT_OFFSETS.map((offset) => (
                <Chip
                  key={offset}
                  label={formatOffset(locale, offset, event.allDay)}
                  onPress={() => saveReminder(createReminder(offset))}
                />
              ))}
            </ChipGrid>
          </SectionBlock>
        )}
      </Section>
      {edited ? (
        <ReminderSheet
          event={event}
          reminder={edited.reminder}
          usedOffsets={usedOffsets}
          onSave={saveReminder}
          onRemove={edited.isNew ? undefined : () => removeReminder(edited.reminder)}
          onClose={closeOverlays}
        >
          {prompts}
        </ReminderSheet>
      ) : (
        prompts
      )}
    </>
  );
}
