import { useState } from 'react';

import { useLocale } from '../../hooks/useStores';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { Row } from '../common/Row';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow() {
  const { t, language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
