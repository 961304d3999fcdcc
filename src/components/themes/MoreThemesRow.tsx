import { useState } from 'react';

import type { EventContent } from '../../domain/records/event';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useLocale } from '../../hooks/useStores';
import { getThemeName } from '../../i18n/themeText';
import { PREMIUM_THEMES } from '../../theme/premiumThemes';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { ThemeGallery } from './ThemeGallery';

interface MoreThemesRowProps {
  previewEvent: EventContent;
  onSelect(themeId: string): void;
}

/** The Editor's row that opens the whole gallery. */
export function MoreThemesRow({ previewEvent, onSelect }: MoreThemesRowProps) {
  const locale = useLocale();
  const requirePremium = usePremiumGate();
  const [isOpen, setIsOpen] = useState(false);
  const selectedThemeId = previewEvent.colors.length > 0 ? null : previewEvent.themeId;
  const premiumTheme = PREMIUM_THEMES.find(({ id }) => id === selectedThemeId);

  return (
    <>
      <Row
        icon="color-palette-outline"
        label={locale.t('themes.more')}
        value={premiumTheme && getThemeName(locale, premiumTheme)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={locale.t('themes.title')} onClose={() => setIsOpen(false)}>
          <ThemeGallery
            previewEvent={previewEvent}
            selectedThemeId={selectedThemeId}
            onSelect={({ id }) => {
              setIsOpen(false);
              onSelect(id);
            }}
            onSelectLocked={({ id }) => {
              setIsOpen(false);
              requirePremium('themes', () => onSelect(id));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
