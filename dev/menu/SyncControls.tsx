import { Row } from '../../src/components/common/Row';
import { Section } from '../../src/components/common/Section';
import { useAction } from '../../src/hooks/useAction';
import { useStores } from '../../src/hooks/useStores';
import { useDevServices } from '../DevServices';
import { loadSampleConflict } from '../sampleConflict';

export function SyncControls() {
  const stores = useStores();
  const { push } = useDevServices();
  const { runAction } = useAction();
  return (
    <Section title="Sync">
      <Row
        icon="paper-plane-outline"
        label="Emit a push message"
        trailing={null}
        onPress={push.emitMessage}
      />
      <Row
        icon="copy-outline"
        label="Add a conflict to the first event"
        trailing={null}
        onPress={() => runAction(() => loadSampleConflict(stores))}
      />
    </Section>
  );
}
