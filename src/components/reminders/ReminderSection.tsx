import type { EventContent } from '../../domain/records/event';
import type { ReminderDraft } from '../../domain/records/reminder';
import { useLocale } from '../../hooks/useStores';
import { NotificationBanner } from './NotificationBanner';
import { ReminderList } from './ReminderList';

interface ReminderSectionProps {
  event: EventContent;
  reminders: ReminderDraft[];
  onChange(reminders: ReminderDraft[]): void;
}

/** The Editor's reminders, which are stored only when the event is saved. */
export function ReminderSection({ event, reminders, onChange }: ReminderSectionProps) {
  const { t } = useLocale();

  function saveReminder(saved: ReminderDraft) {
    const isNew = reminders.every(({ id }) => id !== saved.id);
    if (isNew) onChange([...reminders, saved]);
    else onChange(reminders.map((reminder) => (reminder.id === saved.id ? saved : reminder)));
  }

  return (
    <>
      {reminders.some((reminder) => reminder.enabled) && <NotificationBanner />}
      <ReminderList
        title={t('reminders.title')}
        event={event}
        reminders={reminders}
        onSave={saveReminder}
        onRemove={(removed) => onChange(reminders.filter(({ id }) => id !== removed.id))}
      />
    </>
  );
}
