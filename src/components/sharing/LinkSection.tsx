import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { findPendingVersion } from '../../domain/sharing/linkChanges';
import { useRecords } from '../../hooks/useRecords';
import { useShareLinks } from '../../hooks/useShareLinks';
import { useLocale } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { ActiveLinkRows } from './ActiveLinkRows';
import { CreateLinkRow } from './CreateLinkRow';
import { RevokeLinkDialog } from './RevokeLinkDialog';

/** An event's link in each of its states. */
export function LinkSection({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { links, isSignedIn } = useShareLinks();
  const link = links.find((candidate) => candidate.eventId === eventId);
  const hasPendingUpdate = useRecords((data) => !!link && findPendingVersion(data, link) !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isSignedIn) {
    return (
      <Section footnote={t('sharing.link.accountReason')}>
        <Row
          icon="link-outline"
          label={t('sharing.link.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Section>
    );
  }
  if (link?.isRevoking) {
    return <Banner icon="time-outline" message={t('sharing.links.pending', { count: 1 })} />;
  }
  return (
    <>
      {hasPendingUpdate && <Banner icon="time-outline" message={t('sharing.link.updatePending')} />}
      <Section footnote={t('sharing.link.privacy')}>
        {link ? (
          <ActiveLinkRows link={link} onRevoke={() => setIsConfirming(true)} />
        ) : (
          <CreateLinkRow eventId={eventId} />
        )}
      </Section>
      {link && isConfirming && (
        <RevokeLinkDialog slug={link.slug} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
