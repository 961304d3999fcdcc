import { useNavigation } from '@react-navigation/native';

import { APPEARANCES } from '../../domain/settings';
import { useLocale, useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { PickerRow } from '../common/PickerRow';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { LanguageRow } from './LanguageRow';

const APPEARANCE_ICONS = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function GeneralSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const selectedAppearance = useSettings((settings) => settings.appearance);
  const areHapticsOn = useSettings((settings) => settings.hapticsOn);
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.general')}>
      <LanguageRow />
      <PickerRow
        icon={APPEARANCE_ICONS[selectedAppearance]}
        label={t('settings.appearance')}
        values={APPEARANCES}
        selectedValue={selectedAppearance}
        getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
        getIcon={(appearance) => APPEARANCE_ICONS[appearance]}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <Row
        icon="color-palette-outline"
        label={t('themes.title')}
        onPress={() => navigation.navigate('Themes')}
      />
      <SwitchRow
        icon="radio-outline"
        label={t('settings.haptics')}
        isOn={areHapticsOn}
        onChange={(hapticsOn) => updateSettings({ hapticsOn })}
      />
    </Section>
  );
}
