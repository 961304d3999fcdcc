import { View } from 'react-native';

import { SOUND_IDS, type SoundId } from '../../domain/reminders/sounds';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import type { LandscapeId } from '../../theme/landscapeThemes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { OptionRow } from '../common/OptionSheet';
import { Section, SectionBlock } from '../common/Section';
import { Touchable } from '../common/Touchable';

interface SoundPickerProps {
  /** Null is the system's sound. */
  selectedSoundId: SoundId | null;
  onSelect(soundId: SoundId | null): void;
}

const SOUND_ILLUSTRATIONS: Record<SoundId, { landscapeId: LandscapeId; icon: IconName }> = {
  chime: { landscapeId: 'night', icon: 'notifications' },
  marimba: { landscapeId: 'dune', icon: 'musical-notes' },
  harp: { landscapeId: 'rose', icon: 'musical-note' },
  droplet: { landscapeId: 'ocean', icon: 'water' },
  sunrise: { landscapeId: 'dusk', icon: 'sunny' },
  birdsong: { landscapeId: 'sage', icon: 'leaf' },
};

export function SoundPicker({ selectedSoundId, onSelect }: SoundPickerProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('sounds.sound')}>
      <Section title={t('sounds.sound')} footnote={t('sounds.soundHint')}>
        <SectionBlock>
          <View style={styles.grid}>
            {SOUND_IDS.map((soundId) => {
              const isSelected = soundId === selectedSoundId;
              const name = t(`sounds.names.${soundId}`);
              return (
                <Touchable
                  key={soundId}
                  role="radio"
                  label={name}
                  aria-checked={isSelected}
                  onPress={() => onSelect(soundId)}
                  style={styles.tile}
                >
                  <View style={[styles.ring, isSelected && styles.selectedRing]}>
                    <Illustration {...SOUND_ILLUSTRATIONS[soundId]} size={68} />
                  </View>
                  <AppText variant={isSelected ? 'labelStrong' : 'label'} isCentered>
                    {name}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </SectionBlock>
        <OptionRow
          icon="phone-portrait-outline"
          label={t('sounds.system')}
          isSelected={selectedSoundId === null}
          onPress={() => onSelect(null)}
        />
      </Section>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: '33%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.round, borderColor: palette.surface },
  selectedRing: { borderColor: palette.accent },
}));
