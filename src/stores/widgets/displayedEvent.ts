import type { EventAppearance } from '../../domain/records/event';
import type { RecordTables } from '../../domain/records/recordTables';
import type { EventRecord } from '../../domain/records/recordTypes';
import type { Locale } from '../../i18n/locale';
import { type EventLook, getEventLook } from '../../theme/eventLook';
import type { Stores } from '../Stores';

/** Everything but the time on which widgets and live activities depend. */
export interface DisplayContext {
  tables: RecordTables;
  locale: Locale;
  deviceTimeZone: string;
  isPremium: boolean;
  hidesTitles: boolean;
}

type DisplayStores = Pick<Stores, 'records' | 'locale' | 'device' | 'entitlement' | 'settings'>;

export function readDisplayContext(stores: DisplayStores): DisplayContext {
  return {
    tables: stores.records.getState().active,
    locale: stores.locale.getState(),
    deviceTimeZone: stores.device.getState().timeZone,
    isPremium: stores.entitlement.getState().isPremium,
    hidesTitles: stores.settings.getState().hideTitlesOnLockScreen,
  };
}

/** The stores that `readDisplayContext` reads. */
export function listDisplaySources(stores: DisplayStores) {
  return [stores.records, stores.locale, stores.device, stores.entitlement, stores.settings];
}

/** The event as it may appear outside the app. A `themeId` replaces the event's background. */
export function getDisplayedEvent(
  { locale, isPremium, hidesTitles }: DisplayContext,
  event: EventRecord,
  themeId: string | null,
): { title: string; emoji: string; url: string; look: EventLook } {
  const appearance: EventAppearance =
    themeId === null ? event : { themeId, fontId: event.fontId, colors: [], backgroundUrl: null };
  const look = getEventLook(appearance, isPremium);
  const url = `yonday://event/${event.id}`;
  return hidesTitles
    ? { title: locale.t('common.hiddenTitle'), emoji: '', url, look: { ...look, photo: null } }
    : { title: event.title, emoji: event.emoji, url, look };
}
