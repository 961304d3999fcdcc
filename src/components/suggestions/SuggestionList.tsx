import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Suggestion } from '../../domain/suggestions/suggestions';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useStores';
import { useSuggestions } from '../../hooks/useSuggestions';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/tokens';
import { SectionTitle } from '../common/Section';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { PermissionPrompts } from '../reminders/PermissionPrompts';
import { CalendarState } from './CalendarState';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList() {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { runAction } = useAction();
  const { eventSuggestions, reminderSuggestions, ...store } = useSuggestions();
  // Permissions are asked for once a visit, after the first accepted suggestion.
  const [promptPhase, setPromptPhase] = useState<'waiting' | 'open' | 'done'>('waiting');

  async function acceptSuggestion(suggestion: Suggestion) {
    await store.accept(suggestion);
    const messageKey = suggestion.eventId ? 'suggestions.remindersAdded' : 'suggestions.eventAdded';
    showSuccess(t(messageKey, { title: suggestion.event.title }));
    if (promptPhase === 'waiting') setPromptPhase('open');
  }

  async function dismissSuggestion({ id }: Suggestion) {
    await store.dismiss(id);
    showSuccess(t('suggestions.dismissed'), {
      label: t('common.undo'),
      onPress: () => runAction(() => store.undoDismiss(id)),
    });
  }

  const renderGroup = (title: string, suggestions: Suggestion[]) => (
    <View style={styles.group}>
      <SectionTitle>{title}</SectionTitle>
      {suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          onAccept={() => runAction(() => acceptSuggestion(suggestion))}
          onDismiss={() => runAction(() => dismissSuggestion(suggestion))}
        />
      ))}
    </View>
  );

  return (
    <>
      {promptPhase === 'done' && <NotificationBanner />}
      {eventSuggestions.length > 0 ? (
        renderGroup(t('suggestions.fromCalendar'), eventSuggestions)
      ) : (
        <CalendarState
          status={store.calendarStatus}
          onRequestPermission={store.requestCalendarPermission}
          onRetry={store.loadCalendar}
        />
      )}
      {reminderSuggestions.length > 0 &&
        renderGroup(t('suggestions.withoutReminders'), reminderSuggestions)}
      {promptPhase === 'open' && <PermissionPrompts onDone={() => setPromptPhase('done')} />}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
