import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { EventCard } from '../components/event/EventCard';
import { EventGate } from '../components/event/EventGate';
import { MilestoneNotificationRow } from '../components/reminders/MilestoneNotificationRow';
import { NotificationBanner } from '../components/reminders/NotificationBanner';
import { ReminderList } from '../components/reminders/ReminderList';
import type { EventRecord } from '../domain/records/recordTypes';
import type { ReminderDraft } from '../domain/records/reminder';
import { useReportError } from '../hooks/useAction';
import { useCounterSchedule, useEventChildren, useEventDisplay } from '../hooks/useRecords';
import { useLocale, useStores } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/routes';

function EventReminders({ event }: { event: EventRecord }) {
  const { t } = useLocale();
  const { events } = useStores();
  const { showSuccess } = useToast();
  const reportError = useReportError();
  const reminders = useEventChildren('reminder', event.id);
  const display = useEventDisplay(event.id);
  const schedule = useCounterSchedule(event);
  const hasNotifications = display.notifiesMilestones || reminders.some(({ enabled }) => enabled);
  const emptySave = { eventId: event.id, content: {}, savedReminders: [], removedReminderIds: [] };

  function saveReminder(reminder: ReminderDraft) {
    return events.saveEvent({ ...emptySave, savedReminders: [reminder] });
  }

  async function removeReminder(reminder: ReminderDraft) {
    await events.saveEvent({ ...emptySave, removedReminderIds: [reminder.id] });
    showSuccess(t('reminders.removed'), {
      label: t('common.undo'),
      onPress: () => saveReminder(reminder).catch(reportError),
    });
  }

  return (
    <Screen title={t('reminders.title')}>
      <EventCard event={event} schedule={schedule} unitChoice={display} />
      {hasNotifications && <NotificationBanner />}
      <ReminderList
        event={event}
        reminders={reminders}
        onSave={saveReminder}
        onRemove={removeReminder}
      />
      <Section>
        <MilestoneNotificationRow
          isOn={display.notifiesMilestones}
          onChange={(notifiesMilestones) =>
            events.updateDisplay(event.id, { notifiesMilestones }).catch(reportError)
          }
        />
      </Section>
    </Screen>
  );
}

export function RemindersScreen({ route }: ScreenProps<'Reminders'>) {
  return (
    <EventGate eventId={route.params.eventId}>
      {(event) => <EventReminders event={event} />}
    </EventGate>
  );
}
