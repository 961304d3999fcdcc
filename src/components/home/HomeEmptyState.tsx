import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import type { EventFilter } from '../../domain/eventList';
import { EVENT_TEMPLATE_IDS, EVENT_TEMPLATES } from '../../domain/eventTemplates';
import { useLocale } from '../../hooks/useStores';
import type { LandscapeId } from '../../theme/landscapeThemes';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { columnStyles } from '../common/Screen';

type EmptyReason = EventFilter | 'search' | 'noEvents';

const ILLUSTRATIONS: Record<EmptyReason, { landscapeId: LandscapeId; icon?: IconName }> = {
  noEvents: { landscapeId: 'sage' },
  all: { landscapeId: 'sage', icon: 'archive-outline' },
  upcoming: { landscapeId: 'dusk', icon: 'hourglass-outline' },
  past: { landscapeId: 'dune', icon: 'footsteps-outline' },
  archived: { landscapeId: 'night', icon: 'archive-outline' },
  search: { landscapeId: 'ocean', icon: 'search-outline' },
};

function FirstEventActions() {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <>
      <Button
        label={t('home.create')}
        icon="add"
        onPress={() => navigation.navigate('EventEditor')}
      />
      <ChipGroup isCentered>
        {EVENT_TEMPLATE_IDS.map((templateId) => (
          <Chip
            key={templateId}
            label={t(`templates.${templateId}`)}
            emoji={EVENT_TEMPLATES[templateId].content.emoji}
            onPress={() => navigation.navigate('EventEditor', { templateId })}
          />
        ))}
      </ChipGroup>
      <ChipGroup isCentered>
        <Button
          label={t('home.import')}
          variant="text"
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          label={t('home.restore')}
          variant="text"
          onPress={() => navigation.navigate('Backup')}
        />
      </ChipGroup>
    </>
  );
}

export function HomeEmptyState({ reason }: { reason: EmptyReason }) {
  const { t } = useLocale();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyles.column, styles.content]}
    >
      <EmptyState
        {...ILLUSTRATIONS[reason]}
        title={t(`home.empty.${reason}.title`)}
        message={t(`home.empty.${reason}.message`)}
      >
        {reason === 'noEvents' && <FirstEventActions />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
