import { useState } from 'react';

import type { Capsule } from '../../domain/capsules';
import { toLocalMs } from '../../domain/time/localTime';
import { useAction } from '../../hooks/useAction';
import { useCapsuleActions } from '../../hooks/useCapsuleActions';
import { useDevice, useLocale } from '../../hooks/useStores';
import { WHITE } from '../../theme/tokens';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { OptionRow } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';

interface CapsuleMenuProps {
  capsules: Capsule[];
  selectedId: string;
  onSelect(capsuleId: string): void;
  onWrite(): void;
}

/** The header button that switches between an event's capsules, adds one or deletes one. */
export function CapsuleMenu({ capsules, selectedId, onSelect, onWrite }: CapsuleMenuProps) {
  const { t, formatDate } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const { deleteCapsule } = useCapsuleActions();
  const { runAction } = useAction();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);

  const closeAndRun = (action: () => void) => () => {
    setOverlay(null);
    action();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('capsule.menu')}
        color={WHITE}
        onPress={() => setOverlay('menu')}
      />
      {overlay && (
        <Sheet title={t('capsule.title')} onClose={() => setOverlay(null)}>
          {capsules.length > 1 && (
            <Section>
              {capsules.map(({ id, unlockAt, openedAt }) => (
                <OptionRow
                  key={id}
                  icon={openedAt ? 'mail-open-outline' : 'mail-outline'}
                  label={formatDate(toLocalMs(Date.parse(unlockAt), timeZone), 'long')}
                  isSelected={id === selectedId}
                  onPress={closeAndRun(() => onSelect(id))}
                />
              ))}
            </Section>
          )}
          <Section>
            <Row
              icon="create-outline"
              label={t('capsule.writeAnother')}
              onPress={closeAndRun(onWrite)}
            />
            <Row
              icon="trash-outline"
              label={t('capsule.delete')}
              isDestructive
              trailing={null}
              onPress={() => setOverlay('delete')}
            />
          </Section>
          {overlay === 'delete' && (
            <Dialog
              icon="trash-outline"
              title={t('capsule.deleteTitle')}
              message={t('capsule.deleteMessage')}
              actions={[
                {
                  label: t('common.delete'),
                  variant: 'danger',
                  onPress: closeAndRun(() => runAction(() => deleteCapsule(selectedId))),
                },
              ]}
              onCancel={() => setOverlay('menu')}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
