import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Sheet } from '../components/common/Sheet';
import { ActiveLinkRows } from '../components/sharing/ActiveLinkRows';
import { PendingLinksBanner } from '../components/sharing/PendingLinksBanner';
import { RevokeLinkDialog } from '../components/sharing/RevokeLinkDialog';
import type { ShareLink } from '../domain/sharing/shareLink';
import { useShareLinks } from '../hooks/useShareLinks';
import { useDevice, useLocale, useStores } from '../hooks/useStores';
import { usePalette } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/routes';

function LinkSheet({ link, onClose }: { link: ShareLink; onClose(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet title={link.content.title} onClose={onClose}>
      <Section>
        <ActiveLinkRows link={link} onRevoke={() => setIsConfirming(true)} />
      </Section>
      {isConfirming && <RevokeLinkDialog slug={link.slug} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}

/** All the account's links, including those whose event is not on this device. */
export function SharedLinksScreen({ navigation }: ScreenProps<'SharedLinks'>) {
  const { shares } = useStores();
  const { t } = useLocale();
  const palette = usePalette();
  const { links, isSignedIn } = useShareLinks();
  const status = useStore(shares, (state) => state.status);
  const isOnline = useDevice((device) => device.isOnline);
  const [selectedSlug, setSelectedSlug] = useState<string | null>(null);
  const selectedLink = links.find(({ slug, isRevoking }) => slug === selectedSlug && !isRevoking);
  const isStale = isSignedIn && (status === 'failed' || !isOnline);

  function renderLinks() {
    if (links.length === 0 && status === 'loading') {
      return (
        <ActivityIndicator
          aria-label={t('sharing.viewer.loading')}
          color={palette.accent}
          style={styles.fill}
        />
      );
    }
    if (links.length === 0) {
      return (
        <EmptyState
          landscapeId="ocean"
          icon="link-outline"
          title={t('sharing.links.emptyTitle')}
          message={t('sharing.links.emptyMessage')}
        >
          {!isSignedIn && (
            <Button
              label={t('sharing.link.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </EmptyState>
      );
    }
    return (
      <Section footnote={t('sharing.link.privacy')}>
        {links.map(({ slug, content, viewCount, isRevoking }) => (
          <Row
            key={slug}
            icon={isRevoking ? 'time-outline' : 'link-outline'}
            label={content.title}
            value={
              isRevoking
                ? t('sharing.link.revoking')
                : t('sharing.link.views', { count: viewCount })
            }
            onPress={isRevoking ? undefined : () => setSelectedSlug(slug)}
          />
        ))}
      </Section>
    );
  }

  return (
    <Screen title={t('sharing.links.title')}>
      {isStale && (
        <Banner
          icon="cloud-offline-outline"
          message={t('sharing.links.loadFailed')}
          action={
            isOnline
              ? { label: t('common.retry'), onPress: shares.getState().synchronize }
              : undefined
          }
        />
      )}
      <PendingLinksBanner />
      {renderLinks()}
      {selectedLink && <LinkSheet link={selectedLink} onClose={() => setSelectedSlug(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
