import { StyleSheet, View } from 'react-native';

import type { EventContent } from '../../domain/records/event';
import { useAction } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { getThemeName } from '../../i18n/themeText';
import type { EventTheme } from '../../theme/EventTheme';
import { spacing } from '../../theme/tokens';
import { getEventFont } from '../../theme/typography';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { EventCard } from '../event/EventCard';
import type { PreviewEvent } from './usePreviewEvent';

interface ThemeSheetProps {
  theme: EventTheme;
  preview: PreviewEvent;
  onClose(): void;
}

/** The user's event at full size in `theme`, and the two ways to use the theme. */
export function ThemeSheet({ theme, preview: { eventId, event }, onClose }: ThemeSheetProps) {
  const locale = useLocale();
  const { t } = locale;
  const { records, settings } = useStores();
  const { runAction } = useAction();
  const { showSuccess } = useToast();

  async function applyToEvent(id: string) {
    const saveContent = (content: Partial<EventContent>) =>
      records.getState().save([{ type: 'event', id, content }]);
    const { themeId, colors, backgroundUrl } = event;
    // A photo or custom colours would cover the theme. Undo brings them back.
    await saveContent({ themeId: theme.id, colors: [], backgroundUrl: null });
    showSuccess(t('themes.applied'), {
      label: t('common.undo'),
      onPress: () => runAction(() => saveContent({ themeId, colors, backgroundUrl })),
    });
    onClose();
  }

  async function saveAsDefault() {
    await settings.getState().update({ defaultThemeId: theme.id });
    showSuccess(t('themes.inUseForNewEvents'));
    onClose();
  }

  return (
    <Sheet title={getThemeName(locale, theme)} onClose={onClose}>
      <EventCard event={event} look={{ theme, font: getEventFont(event.fontId), photo: null }} />
      <View style={styles.actions}>
        <Button label={t('themes.useForNewEvents')} onPress={() => runAction(saveAsDefault)} />
        {eventId !== null && (
          <Button
            variant="secondary"
            label={t('themes.applyToEvent')}
            onPress={() => runAction(() => applyToEvent(eventId))}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
});
