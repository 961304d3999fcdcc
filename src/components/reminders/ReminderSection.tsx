import type { EventContent } from '../../domain/records/event';
import type { ReminderDraft } from '../../domain/records/reminder';

export function ReminderSection(_props: {
  event: EventContent;
  reminders: ReminderDraft[];
  onChange(reminders: ReminderDraft[]): void;
}) {
  return null;
}
