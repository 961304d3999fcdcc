import { View } from 'react-native';

import { HAPTIC_PATTERNS, type HapticPattern } from '../../domain/settings';
import { useReportError } from '../../hooks/useAction';
import { useBaseStores, useLocale, useSettings } from '../../hooks/useStores';
import type { IconName } from '../common/Icon';
import { OptionRow } from '../common/OptionSheet';
import { Section } from '../common/Section';

interface HapticPatternPickerProps {
  selectedPattern: HapticPattern;
  onSelect(pattern: HapticPattern): void;
}

const PATTERN_ICONS: Record<HapticPattern, IconName> = {
  standard: 'pulse-outline',
  soft: 'cloud-outline',
  crisp: 'flash-outline',
  heartbeat: 'heart-outline',
};

export function HapticPatternPicker({ selectedPattern, onSelect }: HapticPatternPickerProps) {
  const { t } = useLocale();
  const { haptics } = useBaseStores().services;
  const reportError = useReportError();
  const hapticsOn = useSettings((settings) => settings.hapticsOn);

  function selectPattern(pattern: HapticPattern) {
    onSelect(pattern);
    // `useHaptics` plays the stored pattern, and a preview needs the tapped one.
    if (!hapticsOn) return;
    haptics.play('success', pattern).catch((error) => reportError(error, 'sounds.previewFailed'));
  }

  return (
    <View role="radiogroup" aria-label={t('sounds.haptics')}>
      <Section
        title={t('sounds.haptics')}
        footnote={t(hapticsOn ? 'sounds.hapticsHint' : 'sounds.hapticsOff')}
      >
        {HAPTIC_PATTERNS.map((pattern) => (
          <OptionRow
            key={pattern}
            icon={PATTERN_ICONS[pattern]}
            label={t(`sounds.patterns.${pattern}`)}
            isSelected={pattern === selectedPattern}
            onPress={() => selectPattern(pattern)}
          />
        ))}
      </Section>
    </View>
  );
}
