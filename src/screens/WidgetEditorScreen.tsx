import { useState } from 'react';

import { WidgetForm } from '../components/widgets/WidgetForm';
import { listEvents } from '../domain/eventList';
import type { WidgetConfig } from '../domain/records/widgetConfig';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import type { Stores } from '../stores/Stores';

/** The first event by date, or an archived one if there is no other. */
function findDefaultEventId({ records, clock, device }: Stores): string | undefined {
  const { active } = records.getState();
  const query = { filter: 'all', searchText: '', sortOrder: 'date' } as const;
  const { eventIds } = listEvents(active, query, clock.getNowMs(), device.getState().timeZone);
  return eventIds[0] ?? active.event.keys().next().value;
}

function createConfig(stores: Stores, eventId = findDefaultEventId(stores) ?? ''): WidgetConfig {
  return {
    id: stores.services.cryptography.createId(),
    eventId,
    size: 'medium',
    themeId: null,
    showSeconds: false,
    listsOtherEvents: true,
  };
}

export function WidgetEditorScreen({ route: { params } }: ScreenProps<'WidgetEditor'>) {
  const stores = useStores();
  const [formProps] = useState(() => {
    const stored = stores.records.getState().active.widgetConfig.get(params?.configId ?? '');
    return { initialConfig: stored ?? createConfig(stores, params?.eventId), isNew: !stored };
  });
  return <WidgetForm {...formProps} />;
}
