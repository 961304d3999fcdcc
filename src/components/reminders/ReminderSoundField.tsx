import { getLimits } from '../../domain/limits';
import { SOUND_IDS, type SoundId, toKnownSound } from '../../domain/reminders/sounds';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useSoundPreview } from '../../hooks/useSoundPreview';
import { useIsPremium, useLocale } from '../../hooks/useStores';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { SectionBlock } from '../common/Section';

interface ReminderSoundFieldProps {
  soundId: string | null;
  onChange(soundId: SoundId | null): void;
}

/** Rows for a `Section`. */
export function ReminderSoundField({ soundId, onChange }: ReminderSoundFieldProps) {
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const previewSound = useSoundPreview();

  if (!getLimits(useIsPremium()).hasCustomSounds) {
    return (
      <Row
        icon="musical-notes-outline"
        label={t('sounds.sound')}
        value={t('common.premium')}
        trailing={<Icon name="lock-closed-outline" size={17} tone="textSecondary" />}
        onPress={() => requirePremium('sounds')}
      />
    );
  }
  return (
    <SectionBlock>
      <ChipGroup radioLabel={t('sounds.sound')}>
        {[null, ...SOUND_IDS].map((option) => (
          <Chip
            key={option ?? 'default'}
            role="radio"
            label={t(option ? `sounds.names.${option}` : 'sounds.default')}
            isSelected={option === toKnownSound(soundId)}
            onPress={() => {
              onChange(option);
              previewSound(option);
            }}
          />
        ))}
      </ChipGroup>
    </SectionBlock>
  );
}
