import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { useConflicts, useSync, useSyncObstacle } from '../../hooks/useSync';
import { spacing } from '../../theme/tokens';
import { columnStyles } from '../common/Screen';
import { Surface } from '../common/Surface';
import { ConflictBanner } from './ConflictBanner';
import { SyncNoticeBanner } from './SyncNoticeBanner';
import { TransferProgress } from './TransferProgress';

/** Shows at most one of these on Home: a long transfer, a conflict, edits that cannot be sent. */
export function SyncBanner() {
  const { t } = useLocale();
  const progress = useSync((sync) => sync.progress);
  const hasPendingEdits = useSync((sync) => sync.pendingCount > 0);
  const obstacle = useSyncObstacle();
  const [conflict] = useConflicts();

  function renderContent() {
    if (progress) {
      return (
        <Surface>
          <TransferProgress {...progress} />
        </Surface>
      );
    }
    if (conflict) {
      const { id, title } = conflict.event;
      return <ConflictBanner eventId={id} message={t('conflict.banner', { title })} />;
    }
    return hasPendingEdits && obstacle ? <SyncNoticeBanner notice={obstacle} /> : null;
  }

  const content = renderContent();
  return content && <View style={[columnStyles.column, styles.container]}>{content}</View>;
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
