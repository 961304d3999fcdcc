import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useBaseStores, useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import type { CalendarStatus } from '../../stores/suggestionStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface CalendarStateProps {
  status: CalendarStatus;
  onRequestPermission(): Promise<void>;
  onRetry(): Promise<void>;
}

/** Replaces the calendar's suggestions while there are none to show. */
export function CalendarState({ status, onRequestPermission, onRetry }: CalendarStateProps) {
  const { t } = useLocale();
  const palette = usePalette();
  const { calendar } = useBaseStores().services;
  const { runAction, isRunning } = useAction('reminders.permissionFailed');

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('suggestions.loading')}
        color={palette.accent}
        style={styles.spinner}
      />
    );
  }

  const { landscapeId, icon, action } = (
    {
      undetermined: {
        landscapeId: 'dusk',
        icon: 'calendar-outline',
        action: { label: t('common.continue'), run: onRequestPermission },
      },
      denied: {
        landscapeId: 'night',
        icon: 'calendar-clear-outline',
        action: { label: t('common.openSettings'), run: calendar.openSettings },
      },
      failed: {
        landscapeId: 'dune',
        icon: 'alert-circle-outline',
        action: { label: t('common.retry'), run: onRetry },
      },
      ready: { landscapeId: 'sage', icon: 'checkmark-done', action: null },
    } as const
  )[status];

  return (
    <EmptyState
      landscapeId={landscapeId}
      icon={icon}
      title={t(`suggestions.calendar.${status}.title`)}
      message={t(`suggestions.calendar.${status}.message`)}
    >
      {action && (
        <Button label={action.label} isLoading={isRunning} onPress={() => runAction(action.run)} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.section },
});
