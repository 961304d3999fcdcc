import { deepEqual } from 'fast-equals';
import { useMemo, useState } from 'react';
import { type Resolver, useForm, useWatch } from 'react-hook-form';

import {
  createNewEvent,
  type EventForm,
  getChangedFields,
  getEventFormErrors,
  toEventContent,
  toEventForm,
} from '../domain/eventForm';
import type { EventTemplateId } from '../domain/eventTemplates';
import { eventSchema } from '../domain/records/event';
import { findRecord, getEventChildren } from '../domain/records/recordTables';
import type { Stores } from '../stores/Stores';
import { useStores } from './useStores';

interface EditorParams {
  /** Absent for a new event. */
  eventId?: string;
  templateId?: EventTemplateId;
}

export type UpdateEventForm = (changes: Partial<EventForm>) => void;

/** The event as it was when the Editor opened. A new event has its id from the start. */
function createSnapshot(stores: Stores, params: EditorParams) {
  const { templateId, eventId = stores.services.cryptography.createId() } = params;
  const { timeZone } = stores.device.getState();
  const data = stores.records.getState();
  const stored = findRecord(data, { type: 'event', id: eventId });
  const defaults = {
    title: templateId ? stores.locale.getState().t(`templates.${templateId}`) : '',
    themeId: stores.settings.getState().defaultThemeId,
    templateId,
  };
  const original = stored
    ? eventSchema.parse(stored)
    : createNewEvent(defaults, stores.clock.getNowMs(), timeZone);
  const reminders = getEventChildren(data.active, 'reminder', eventId).map(
    ({ id, offsetMinutes, soundId, enabled }) => ({ id, offsetMinutes, soundId, enabled }),
  );
  return {
    eventId,
    isNew: !stored,
    timeZone,
    original,
    originalForm: toEventForm(original, reminders, timeZone),
  };
}

export function useEventEditor(params: EditorParams) {
  const stores = useStores();
  const [{ eventId, isNew, timeZone, original, originalForm }] = useState(() =>
    createSnapshot(stores, params),
  );

  const resolver: Resolver<EventForm> = (values) => {
    const errors = Object.entries(getEventFormErrors(toEventContent(values, original, timeZone)));
    return errors.length === 0
      ? { values, errors: {} }
      : {
          values: {},
          errors: Object.fromEntries(errors.map(([field, type]) => [field, { type }])),
        };
  };
  const form = useForm<EventForm>({ defaultValues: originalForm, resolver });
  const { errors, isSubmitted } = form.formState;
  const values = useWatch({ control: form.control }) as EventForm;
  const content = useMemo(
    () => toEventContent(values, original, timeZone),
    [values, original, timeZone],
  );

  const updateForm: UpdateEventForm = (changes) => {
    for (const [field, value] of Object.entries(changes))
      form.setValue(field as keyof EventForm, value);
    if (isSubmitted) void form.trigger();
  };

  function saveEvent(): Promise<void> {
    const { reminders } = values;
    return stores.events.saveEvent({
      eventId,
      content: isNew ? content : getChangedFields(content, original),
      savedReminders: reminders.filter(
        (reminder) => !originalForm.reminders.some((other) => deepEqual(other, reminder)),
      ),
      removedReminderIds: originalForm.reminders
        .map(({ id }) => id)
        .filter((id) => !reminders.some((reminder) => reminder.id === id)),
    });
  }

  const hasChanges = !deepEqual(values, originalForm);
  return {
    eventId,
    isNew,
    values,
    content,
    errors,
    hasChanges,
    updateForm,
    handleSubmit: form.handleSubmit,
    saveEvent,
  };
}
