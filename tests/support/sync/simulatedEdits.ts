import { findRecord } from '../../../src/domain/records/recordTables';
import { listConflicts, planKeepCurrent, planRestore } from '../../../src/domain/sync/conflicts';
import { buildEvent } from '../testStores';

/** Every edit of an event or a reminder writes a unique label, by which it is traced. */
export function getLabel({ title, soundId }) {
  return title ?? soundId;
}

/** Each planner returns one user action as record edits, or none if it does not apply. */
const EDIT_PLANNERS = {
  createEvent: ({ id, label }) => [{ type: 'event', id, content: buildEvent({ title: label }) }],
  renameEvent: ({ event, label }) =>
    event && [{ type: 'event', id: event.id, content: { title: label } }],
  deleteEvent: ({ event }) =>
    event && [{ type: 'event', id: event.id, content: {}, isDeleted: true }],
  undoDelete({ data, random, label }) {
    const event = random.pick([...data.deleted.event.values()]);
    return event && [{ type: 'event', id: event.id, content: { title: label } }];
  },
  saveReminder({ data, random, event, id, label }) {
    if (!event) return [];
    const reminders = [...data.active.reminder.values()];
    const reminder = random.pick(reminders.filter(({ eventId }) => eventId === event.id));
    const content = { eventId: event.id, offsetMinutes: 60, soundId: label, enabled: true };
    return [{ type: 'reminder', id: reminder?.id ?? id, content }];
  },
  moveEvent: ({ event, random }) =>
    event && [
      {
        type: 'eventOrder',
        id: event.id,
        content: { eventId: event.id, sortIndex: random.getInteger(100) },
      },
    ],
  reviewConflict({ data, random, nowMs }) {
    const conflict = random.pick(listConflicts(data, nowMs));
    return conflict && random.pick([planRestore, planKeepCurrent])(conflict);
  },
};

const EDIT_WEIGHTS = {
  createEvent: 3,
  renameEvent: 10,
  deleteEvent: 3,
  undoDelete: 1,
  saveReminder: 4,
  moveEvent: 1,
  reviewConflict: 1,
};

function describeVersion(record) {
  return record && { label: getLabel(record), isDeletion: record.deletedAt !== null };
}

/** Makes one random edit on `phone`, and resolves to its entries for the edit log. */
export async function makeRandomEdit(phone, random) {
  const data = phone.stores.records.getState();
  const id = phone.createId();
  const planEdits = EDIT_PLANNERS[random.pickWeighted(EDIT_WEIGHTS)];
  const event = random.pick([...data.active.event.values()]);
  const edits = planEdits({ data, random, event, id, label: id, nowMs: phone.device.getNowMs() });
  await data.save(edits ?? []);

  return (edits ?? [])
    .filter(({ type }) => type === 'event' || type === 'reminder')
    .map((edit) => {
      const record = findRecord(phone.stores.records.getState(), edit);
      return {
        ...describeVersion(record),
        type: edit.type,
        eventId: record.eventId ?? record.id,
        replacedVersion: describeVersion(findRecord(data, edit)),
      };
    });
}
