import { useState } from 'react';

import { Screen } from '../components/common/Screen';
import { ThemeGallery } from '../components/themes/ThemeGallery';
import { ThemeSheet } from '../components/themes/ThemeSheet';
import { usePreviewEvent } from '../components/themes/usePreviewEvent';
import { usePremiumGate } from '../hooks/usePremiumGate';
import { useIsPremium, useLocale, useSettings } from '../hooks/useStores';
import { getDisplayedTheme } from '../theme/eventLook';
import type { EventTheme } from '../theme/EventTheme';

export function ThemesScreen() {
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const isPremium = useIsPremium();
  const defaultThemeId = useSettings((settings) => settings.defaultThemeId);
  const preview = usePreviewEvent();
  const [openTheme, setOpenTheme] = useState<EventTheme | null>(null);

  return (
    <Screen title={t('themes.title')}>
      <ThemeGallery
        previewEvent={preview.event}
        selectedThemeId={getDisplayedTheme(defaultThemeId, isPremium).id}
        onSelect={setOpenTheme}
        onSelectLocked={(theme) => requirePremium('themes', () => setOpenTheme(theme))}
      />
      {openTheme && (
        <ThemeSheet theme={openTheme} preview={preview} onClose={() => setOpenTheme(null)} />
      )}
    </Screen>
  );
}
