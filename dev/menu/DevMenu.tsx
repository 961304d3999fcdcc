import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { generateEvents } from '../../bench/generateEvents';
import { Icon } from '../../src/components/common/Icon';
import { Row } from '../../src/components/common/Row';
import { Section } from '../../src/components/common/Section';
import { Sheet } from '../../src/components/common/Sheet';
import { Touchable } from '../../src/components/common/Touchable';
import { useAction } from '../../src/hooks/useAction';
import { useStores } from '../../src/hooks/useStores';
import { PALETTES, WHITE } from '../../src/theme/tokens';
import { loadSampleEvents } from '../sampleEvents';
import { AccountControls } from './AccountControls';
import { BillingControls } from './BillingControls';
import { DeviceControls } from './DeviceControls';
import { PrivacyControls } from './PrivacyControls';
import { RemindersControls } from './RemindersControls';
import { SyncControls } from './SyncControls';

export function DevMenu() {
  const stores = useStores();
  const { runAction } = useAction();
  const [isOpen, setIsOpen] = useState(false);

  const loadAndClose = (loadEvents: () => Promise<void>) =>
    runAction(() => loadEvents().then(() => setIsOpen(false)));

  const loadGeneratedEvents = () =>
    stores.records.getState().save(
      generateEvents(1000, stores.clock.getNowMs()).map(({ id, ...content }) => ({
        type: 'event',
        id,
        content,
      })),
    );

  return (
    <>
      <Touchable label="Dev menu" onPress={() => setIsOpen(true)} style={styles.button}>
        <View style={styles.tab}>
          <Icon name="construct" size={12} color={WHITE} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
          <Section title="Events">
            <Row
              icon="albums-outline"
              label="Load sample events"
              onPress={() => loadAndClose(() => loadSampleEvents(stores))}
            />
            <Row
              icon="layers-outline"
              label="Load 1,000 events"
              onPress={() => loadAndClose(loadGeneratedEvents)}
            />
          </Section>
          <DeviceControls />
          <AccountControls />
          <SyncControls />
          <BillingControls />
          <RemindersControls />
          <PrivacyControls />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '58%', start: 0, minWidth: 20 },
  tab: {
    width: 18,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopEndRadius: 9,
    borderBottomEndRadius: 9,
    backgroundColor: PALETTES.light.backdrop,
  },
});
