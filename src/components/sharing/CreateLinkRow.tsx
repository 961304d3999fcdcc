import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { MAX_ACTIVE_LINK_COUNT } from '../../domain/sharing/shareLink';
import { useAction } from '../../hooks/useAction';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { BackendError } from '../../services/backend/Backend';
import { Row } from '../common/Row';

export function CreateLinkRow({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const { shares } = useStores();
  const { t } = useLocale();
  const palette = usePalette();
  const { showError } = useToast();
  const isOnline = useDevice((device) => device.isOnline);
  const { runAction, isRunning } = useAction('sharing.link.createFailed');

  async function createLink() {
    try {
      await shares.getState().createLink(eventId);
    } catch (error) {
      if (!(error instanceof BackendError) || error.code !== 'failed-precondition') throw error;
      showError(t('sharing.link.limitReached', { limit: MAX_ACTIVE_LINK_COUNT }));
      navigation.navigate('SharedLinks');
    }
  }

  return (
    <Row
      icon={isOnline ? 'link-outline' : 'cloud-offline-outline'}
      label={t('sharing.link.create')}
      description={isOnline ? undefined : t('sharing.link.offline')}
      trailing={isRunning ? <ActivityIndicator color={palette.accent} /> : undefined}
      onPress={isOnline ? () => runAction(createLink) : undefined}
    />
  );
}
