import { useAction } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { Dialog } from '../common/Dialog';

export function RevokeLinkDialog({ slug, onClose }: { slug: string; onClose(): void }) {
  const { shares } = useStores();
  const { t } = useLocale();
  const { runAction } = useAction();

  function revokeLink() {
    void runAction(() => shares.getState().revokeLink(slug));
    onClose();
  }

  return (
    <Dialog
      icon="unlink-outline"
      title={t('sharing.link.revokeTitle')}
      message={t('sharing.link.revokeMessage')}
      actions={[{ label: t('sharing.link.revokeConfirm'), variant: 'danger', onPress: revokeLink }]}
      onCancel={onClose}
    />
  );
}
