import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { ShareLink } from '../../domain/sharing/shareLink';
import { useAction } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

interface ActiveLinkRowsProps {
  link: ShareLink;
  onRevoke(): void;
}

/** Keeps the leading ellipsis at the URL's start in a right-to-left language. */
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Rows for a `Section`: copy, send and revoke. */
export function ActiveLinkRows({ link, onRevoke }: ActiveLinkRowsProps) {
  const { achievements } = useStores();
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { runAction } = useAction('sharing.shareFailed');

  async function copyLink() {
    await setStringAsync(link.url);
    showSuccess(t('sharing.link.copied'));
    await achievements.getState().recordShare();
  }

  async function sendLink() {
    const result = await Share.share({ message: link.url });
    if (result?.action !== Share.dismissedAction) await achievements.getState().recordShare();
  }

  return (
    <>
      <Row
        icon="link-outline"
        label={t('sharing.link.copy')}
        description={`${LEFT_TO_RIGHT_MARK}…/s/${link.slug}`}
        value={t('sharing.link.views', { count: link.viewCount })}
        trailing={<Icon name="copy-outline" size={20} />}
        onPress={() => runAction(copyLink)}
      />
      <Row
        icon="paper-plane-outline"
        label={t('sharing.link.send')}
        onPress={() => runAction(sendLink)}
      />
      <Row
        icon="unlink-outline"
        label={t('sharing.link.revoke')}
        isDestructive
        trailing={null}
        onPress={onRevoke}
      />
    </>
  );
}
