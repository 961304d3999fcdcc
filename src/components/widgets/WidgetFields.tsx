import { useState } from 'react';

import type { EventRecord } from '../../domain/records/recordTypes';
import {
  isLockScreenSize,
  WIDGET_SIZES,
  type WidgetConfig,
} from '../../domain/records/widgetConfig';
import { useLocale, useSettings } from '../../hooks/useStores';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { ThemeSwatches } from '../event/ThemeSwatches';
import { MoreThemesRow } from '../themes/MoreThemesRow';
import { EventPickerSheet } from './EventPickerSheet';

interface WidgetFieldsProps {
  draft: WidgetConfig;
  event: EventRecord;
  onChange(changes: Partial<WidgetConfig>): void;
}

function ThemeSection({ draft: { themeId }, event, onChange }: WidgetFieldsProps) {
  const { t } = useLocale();
  const defaultThemeId = useSettings((settings) => settings.defaultThemeId);
  const selectTheme = (selectedId: string) => onChange({ themeId: selectedId });
  return (
    <Section title={t('editor.theme')}>
      <SwitchRow
        icon="color-palette-outline"
        label={t('widgets.editor.matchEvent')}
        isOn={themeId === null}
        onChange={(isOn) => onChange({ themeId: isOn ? null : defaultThemeId })}
      />
      <SectionBlock>
        <ThemeSwatches selectedThemeId={themeId} onSelect={selectTheme} />
      </SectionBlock>
      <MoreThemesRow
        previewEvent={themeId ? { ...event, themeId, colors: [], backgroundUrl: null } : event}
        onSelect={selectTheme}
      />
    </Section>
  );
}

export function WidgetFields({ draft, event, onChange }: WidgetFieldsProps) {
  const { t } = useLocale();
  const [isPickingEvent, setIsPickingEvent] = useState(false);
  return (
    <>
      <ChipGroup radioLabel={t('widgets.editor.size')} isCentered>
        {WIDGET_SIZES.map((size) => (
          <Chip
            key={size}
            role="radio"
            label={t(`widgets.sizes.${size}`)}
            isSelected={size === draft.size}
            onPress={() => onChange({ size })}
          />
        ))}
      </ChipGroup>
      <Section footnote={t(`widgets.editor.${event.allDay ? 'secondsAllDay' : 'secondsAlways'}`)}>
        <Row
          icon="hourglass-outline"
          label={t('systemWidgets.event')}
          value={event.title}
          onPress={() => setIsPickingEvent(true)}
        />
        {draft.size === 'large' && (
          <SwitchRow
            icon="list-outline"
            label={t('widgets.editor.listOthers')}
            description={t('widgets.editor.listOthersDescription')}
            isOn={draft.listsOtherEvents}
            onChange={(listsOtherEvents) => onChange({ listsOtherEvents })}
          />
        )}
        {draft.size !== 'lockInline' && (
          <SwitchRow
            icon="stopwatch-outline"
            label={t('widgets.editor.showSeconds')}
            isOn={draft.showSeconds && !event.allDay}
            isDisabled={event.allDay}
            onChange={(showSeconds) => onChange({ showSeconds })}
          />
        )}
      </Section>
      {!isLockScreenSize(draft.size) && (
        <ThemeSection draft={draft} event={event} onChange={onChange} />
      )}
      {isPickingEvent && (
        <EventPickerSheet
          selectedEventId={draft.eventId}
          onSelect={(eventId) => onChange({ eventId })}
          onClose={() => setIsPickingEvent(false)}
        />
      )}
    </>
  );
}
