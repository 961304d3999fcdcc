import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SharedEventView } from '../components/sharing/SharedEventView';
import { useSharedView } from '../hooks/useSharedView';
import { useLocale } from '../hooks/useStores';
import { usePalette } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/routes';

const NOTICE_ICONS = {
  revoked: 'unlink-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
} as const;

function SharedEventLoader({ route, navigation }: ScreenProps<'SharedEvent'>) {
  const { slug } = route.params;
  const { t } = useLocale();
  const palette = usePalette();
  const result = useSharedView(slug);

  if (result.status === 'loaded') {
    return (
      <SharedEventView
        slug={slug}
        view={result.view}
        onOpenEvent={(eventId) => navigation.replace('EventDetail', { eventId })}
      />
    );
  }
  return (
    <Screen title={t('sharing.viewer.title')}>
      {result.status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('sharing.viewer.loading')}
          size="large"
          color={palette.accent}
          style={styles.fill}
        />
      ) : (
        <EmptyState
          landscapeId="night"
          icon={NOTICE_ICONS[result.status]}
          title={t(`sharing.viewer.${result.status}Title`)}
          message={t(`sharing.viewer.${result.status}Message`)}
        >
          {result.status === 'failed' && (
            <Button label={t('common.retry')} onPress={result.retry} />
          )}
          <Button label={t('common.close')} variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function SharedEventScreen(props: ScreenProps<'SharedEvent'>) {
  // A second link reuses this screen, and must not show the first link's event while it loads.
  return <SharedEventLoader key={props.route.params.slug} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
