import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useStores';
import { Banner } from '../common/Banner';

interface ConflictBannerProps {
  eventId: string;
  message: string;
}

export function ConflictBanner({ eventId, message }: ConflictBannerProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const onPress = () => navigation.navigate('Conflict', { eventId });
  return (
    <Banner
      icon="copy-outline"
      message={message}
      action={{ label: t('conflict.review'), onPress }}
    />
  );
}
