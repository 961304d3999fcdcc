import { useState } from 'react';

import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { HapticPatternPicker } from '../components/reminders/HapticPatternPicker';
import { SoundPicker } from '../components/reminders/SoundPicker';
import { getLimits } from '../domain/limits';
import { toKnownSound } from '../domain/reminders/sounds';
import type { Settings } from '../domain/settings';
import { usePremiumGate } from '../hooks/usePremiumGate';
import { useSoundPreview } from '../hooks/useSoundPreview';
import { useIsPremium, useLocale, useSettings } from '../hooks/useStores';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

type Choices = Pick<Settings, 'reminderSoundId' | 'hapticPattern'>;

const FREE_CHOICES: Choices = { reminderSoundId: null, hapticPattern: 'standard' };

/** A free user can try everything. What they tried is stored if they then subscribe. */
export function SoundsScreen() {
  const { t } = useLocale();
  const { hasCustomSounds } = getLimits(useIsPremium());
  const requirePremium = usePremiumGate();
  const updateSettings = useUpdateSettings();
  const previewSound = useSoundPreview();
  const storedChoices: Choices = useSettings((settings) => settings);
  const [trialChoices, setTrialChoices] = useState<Partial<Choices>>({});
  const choices = hasCustomSounds ? storedChoices : { ...FREE_CHOICES, ...trialChoices };

  function updateChoices(changes: Partial<Choices>) {
    if (hasCustomSounds) void updateSettings(changes);
    else setTrialChoices({ ...trialChoices, ...changes });
  }

  return (
    <Screen
      title={t('sounds.title')}
      footer={
        !hasCustomSounds && (
          <Button
            icon="lock-closed-outline"
            label={t('sounds.unlock')}
            onPress={() => requirePremium('sounds', () => updateSettings(trialChoices))}
          />
        )
      }
    >
      <SoundPicker
        selectedSoundId={toKnownSound(choices.reminderSoundId)}
        onSelect={(reminderSoundId) => {
          updateChoices({ reminderSoundId });
          previewSound(reminderSoundId);
        }}
      />
      <HapticPatternPicker
        selectedPattern={choices.hapticPattern}
        onSelect={(hapticPattern) => updateChoices({ hapticPattern })}
      />
    </Screen>
  );
}
