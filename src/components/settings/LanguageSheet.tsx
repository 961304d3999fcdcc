import { useDevice, useLocale, useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import {
  detectLanguage,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
  matchLanguage,
} from '../../i18n/languages';
import { OptionSheet } from '../common/OptionSheet';

const OPTIONS: ('system' | Language)[] = [
  'system',
  ...[...LANGUAGES].sort((first, second) =>
    LANGUAGE_NAMES[first].localeCompare(LANGUAGE_NAMES[second], 'en'),
  ),
];

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const selectedLanguage = useSettings(({ language }) => matchLanguage(language) ?? 'system');
  const deviceLanguage = useDevice(({ languageTags }) => detectLanguage(languageTags));
  const updateSettings = useUpdateSettings();
  return (
    <OptionSheet
      title={t('language.title')}
      values={OPTIONS}
      selectedValue={selectedLanguage}
      getOption={(value) =>
        value === 'system'
          ? { label: t('language.system'), description: LANGUAGE_NAMES[deviceLanguage] }
          : { label: LANGUAGE_NAMES[value] }
      }
      onSelect={(language) => updateSettings({ language })}
      onClose={onClose}
    />
  );
}
