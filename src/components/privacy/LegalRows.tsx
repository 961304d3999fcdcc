import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useStores';
import { LEGAL_DOCUMENTS } from '../../i18n/legalText';
import { Row } from '../common/Row';

const ICONS = { privacyPolicy: 'document-lock-outline', terms: 'document-text-outline' } as const;

export function LegalRows() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return LEGAL_DOCUMENTS.map((document) => (
    <Row
      key={document}
      icon={ICONS[document]}
      label={t(`legal.${document}.title`)}
      onPress={() => navigation.navigate('Legal', { document })}
    />
  ));
}
