import { StackActions, useNavigation } from '@react-navigation/native';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useAction } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { DeleteEventRow } from '../event/DeleteEventRow';

export function ManageSection({ event }: { event: EventRecord }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { events } = useStores();
  const { showSuccess } = useToast();
  const { runAction } = useAction();

  async function duplicateEvent() {
    const eventId = await events.duplicateEvent(event.id);
    navigation.dispatch(StackActions.replace('EventDetail', { eventId }));
    showSuccess(t('detail.duplicated'));
  }

  async function toggleArchived() {
    await events.setArchived(event.id, !event.archived);
    showSuccess(t(event.archived ? 'detail.unarchived' : 'detail.archived'));
  }

  return (
    <Section>
      <Row
        icon="copy-outline"
        label={t('detail.duplicate')}
        trailing={null}
        onPress={() => runAction(duplicateEvent)}
      />
      <Row
        icon="archive-outline"
        label={t(event.archived ? 'detail.unarchive' : 'detail.archive')}
        trailing={null}
        onPress={() => runAction(toggleArchived)}
      />
      <DeleteEventRow
        eventId={event.id}
        title={event.title}
        onDeleted={() => navigation.goBack()}
      />
    </Section>
  );
}
