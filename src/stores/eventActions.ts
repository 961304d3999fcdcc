import { type EventMove, planMove } from '../domain/manualOrder';
import { completeEventDraft, type EventContent, eventSchema } from '../domain/records/event';
import { DEFAULT_EVENT_DISPLAY, type EventDisplay } from '../domain/records/eventDisplay';
import { getEventChildren } from '../domain/records/recordTables';
import type { RecordEdit } from '../domain/records/recordTypes';
import type { ReminderDraft } from '../domain/records/reminder';
import type { ResetContent } from '../domain/records/reset';
import type { RecordData, RecordStore } from './recordStore';
import type { BaseStores } from './Stores';

export interface EventSave {
  eventId: string;
  /** All fields for a new event; the changed fields for a stored one. */
  content: Partial<EventContent>;
  savedReminders: ReminderDraft[];
  removedReminderIds: string[];
}

export interface EventActions {
  saveEvent(save: EventSave): Promise<void>;
  /** Copies the event with its reminders and display choices, and resolves to the copy's id. */
  duplicateEvent(eventId: string): Promise<string>;
  setArchived(eventId: string, archived: boolean): Promise<void>;
  /** The event's other records stay, inactive, and are purged with it. */
  setDeleted(eventId: string, isDeleted: boolean): Promise<void>;
  moveEvent(move: EventMove): Promise<void>;
  updateDisplay(eventId: string, changes: Partial<EventDisplay>): Promise<void>;
  /** Resolves to the reset's id. */
  addReset(reset: ResetContent): Promise<string>;
  removeReset(resetId: string): Promise<void>;
}

function createDisplayEdit(eventId: string, display: EventDisplay): RecordEdit {
  return { type: 'eventDisplay', id: eventId, content: { ...display, eventId } };
}

function createReminderEdit(eventId: string, { id, ...content }: ReminderDraft): RecordEdit {
  return { type: 'reminder', id, content: { ...content, eventId } };
}

export function createEventActions(
  { services, clock }: BaseStores,
  records: RecordStore,
): EventActions {
  const { save } = records.getState();
  const createId = () => services.cryptography.createId();

  function planDuplicate({ active }: RecordData, eventId: string, copyId: string): RecordEdit[] {
    const { sortIndex: _sortIndex, ...draft } = eventSchema.parse(active.event.get(eventId));
    const content = completeEventDraft({ ...draft, archived: false }, clock.getNowMs());
    const display = active.eventDisplay.get(eventId);
    return [
      { type: 'event', id: copyId, content },
      ...(display ? [createDisplayEdit(copyId, display)] : []),
      ...getEventChildren(active, 'reminder', eventId).map((reminder) =>
        createReminderEdit(copyId, { ...reminder, id: createId() }),
      ),
    ];
  }

  return {
    saveEvent: ({ eventId, content, savedReminders, removedReminderIds }) =>
      save([
        ...(Object.keys(content).length > 0
          ? [{ type: 'event', id: eventId, content } as const]
          : []),
        ...savedReminders.map((reminder) => createReminderEdit(eventId, reminder)),
        ...removedReminderIds.map((id): RecordEdit => ({
          type: 'reminder',
          id,
          content: {},
          isDeleted: true,
        })),
      ]),

    async duplicateEvent(eventId) {
      const copyId = createId();
      await save((data) => planDuplicate(data, eventId, copyId));
      return copyId;
    },

    setArchived: (id, archived) => save([{ type: 'event', id, content: { archived } }]),

    setDeleted: (id, isDeleted) => save([{ type: 'event', id, content: {}, isDeleted }]),

    moveEvent: (move) => save(({ active }) => planMove(active, move)),

    updateDisplay: (eventId, changes) =>
      save(({ active }) => [
        createDisplayEdit(eventId, {
          ...(active.eventDisplay.get(eventId) ?? DEFAULT_EVENT_DISPLAY),
          ...changes,
        }),
      ]),

    async addReset(content) {
      const id = createId();
      await save([{ type: 'reset', id, content }]);
      return id;
    },

    removeReset: (id) => save([{ type: 'reset', id, content: {}, isDeleted: true }]),
  };
}
