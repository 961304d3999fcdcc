import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { EventContent } from '../../domain/records/event';
import { useAction } from '../../hooks/useAction';
import type { UpdateEventForm } from '../../hooks/useEventEditor';
import { useLocale, useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { EVENT_FONT_IDS, getEventFont } from '../../theme/typography';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { ThemeSwatches } from '../event/ThemeSwatches';
import { MoreThemesRow } from '../themes/MoreThemesRow';
import { ColorSheet } from './ColorSheet';

interface LookSectionProps {
  previewEvent: EventContent;
  onChange: UpdateEventForm;
}

export function LookSection({ previewEvent, onChange }: LookSectionProps) {
  const { t } = useLocale();
  const palette = usePalette();
  const { services, photos } = useStores();
  const { runAction, isRunning: isAddingPhoto } = useAction('errors.photoFailed');
  const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);
  const { themeId, fontId, colors, backgroundUrl } = previewEvent;
  const hasCustomColor = colors.length > 0 && !backgroundUrl;

  const selectTheme = (id: string) => onChange({ themeId: id, colors: [], backgroundUrl: null });

  async function addPhoto() {
    const [photo] = await services.photoPicker.pickPhotos(1);
    if (!photo) return;
    onChange({
      backgroundUrl: await photos.getState().add(photo.bytes),
      colors: [photo.averageColor],
    });
  }

  return (
    <Section title={t('editor.look')}>
      <SectionBlock>
        <ThemeSwatches
          selectedThemeId={colors.length > 0 ? null : themeId}
          onSelect={selectTheme}
        />
        <ChipGroup radioLabel={t('editor.font')}>
          {EVENT_FONT_IDS.map((id) => (
            <Chip
              key={id}
              role="radio"
              label={t(`fonts.${id}`)}
              fontFamily={getEventFont(id).title}
              isSelected={id === fontId}
              onPress={() => onChange({ fontId: id })}
            />
          ))}
        </ChipGroup>
      </SectionBlock>
      <MoreThemesRow previewEvent={previewEvent} onSelect={selectTheme} />
      <Row
        icon="color-fill-outline"
        label={t('editor.customColor')}
        value={
          hasCustomColor
            ? t(`editor.fills.${colors.length === 1 ? 'solid' : 'gradient'}`)
            : undefined
        }
        onPress={() => setIsColorSheetOpen(true)}
      />
      <Row
        icon="image-outline"
        label={t(backgroundUrl ? 'editor.changePhoto' : 'editor.addPhoto')}
        trailing={
          isAddingPhoto ? <ActivityIndicator aria-hidden color={palette.accent} /> : undefined
        }
        onPress={() => runAction(addPhoto)}
      />
      {backgroundUrl && (
        <Row
          icon="close"
          label={t('editor.removePhoto')}
          trailing={null}
          onPress={() => selectTheme(themeId)}
        />
      )}
      {isColorSheetOpen && (
        <ColorSheet
          previewEvent={previewEvent}
          onSelect={(selectedColors) => onChange({ colors: selectedColors, backgroundUrl: null })}
          onClose={() => setIsColorSheetOpen(false)}
        />
      )}
    </Section>
  );
}
