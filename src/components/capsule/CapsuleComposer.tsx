import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CAPSULE_MESSAGE_LENGTH } from '../../domain/records/capsule';
import type { EventRecord } from '../../domain/records/recordTypes';
import { getDateAt, getTimeAt, parseDate, toIsoInstant } from '../../domain/time/calendar';
import { useAction } from '../../hooks/useAction';
import { useCapsuleActions } from '../../hooks/useCapsuleActions';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useDevice, useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { DiscardGuard } from '../common/DiscardGuard';
import { FieldError } from '../common/FieldError';
import { Illustration } from '../common/Illustration';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { DateTimeRow } from '../pickers/DateTimeRow';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { PhotoStrip } from './PhotoStrip';
import { useCapsuleForm } from './useCapsuleForm';

interface CapsuleComposerProps {
  event: EventRecord;
  onSealed(capsuleId: string): void;
}

export function CapsuleComposer({ event, onSealed }: CapsuleComposerProps) {
  const { t, formatDate } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const requirePremium = usePremiumGate();
  const { sealCapsule } = useCapsuleActions();
  const { runAction, isRunning } = useAction();
  const form = useCapsuleForm(event);
  const { draft, errors, hasChanges, isAddingPhotos, updateDraft, handleSubmit } = form;
  const [isConfirming, setIsConfirming] = useState(false);
  const date = getDateAt(Date.parse(draft.unlockAt), timeZone);
  const time = getTimeAt(Date.parse(draft.unlockAt), timeZone);

  // The subscription can lapse while the user writes.
  const askToSeal = handleSubmit(() => requirePremium('capsules', () => setIsConfirming(true)));
  const sealDraft = handleSubmit(async (validDraft) =>
    onSealed(await sealCapsule(event.id, validDraft)),
  );

  function confirmSealing() {
    setIsConfirming(false);
    void runAction(() => sealDraft());
  }

  return (
    <Screen
      title={t('capsule.title')}
      footer={
        <Button
          label={t('capsule.seal')}
          icon="lock-closed-outline"
          isLoading={isRunning}
          isDisabled={isAddingPhotos}
          onPress={() => askToSeal()}
        />
      }
    >
      <View style={styles.heading}>
        <Illustration landscapeId="night" icon="mail-outline" size={56} />
        <View style={styles.headingText}>
          <AppText variant="headline">{t('capsule.introTitle')}</AppText>
          <AppText variant="label" tone="textSecondary">
            {event.title}
          </AppText>
        </View>
      </View>
      <TextField
        label={t('capsule.message')}
        placeholder={t('capsule.messagePlaceholder')}
        multiline
        numberOfLines={7}
        maxCharacterCount={MAX_CAPSULE_MESSAGE_LENGTH}
        value={draft.message}
        error={errors.message?.message}
        onChangeText={(message) => updateDraft('message', message)}
      />
      <PhotoStrip
        paths={draft.mediaPaths}
        isAdding={isAddingPhotos}
        onAdd={form.addPhotos}
        onRemove={form.removePhoto}
      />
      <Section>
        <DateTimeRow
          label={t('capsule.opens')}
          date={date}
          time={time}
          onDateChange={(newDate) => updateDraft('unlockAt', toIsoInstant(newDate, time, timeZone))}
          onTimeChange={(newTime) => updateDraft('unlockAt', toIsoInstant(date, newTime, timeZone))}
        />
      </Section>
      <FieldError message={errors.unlockAt?.message} />
      <NotificationBanner />
      <DiscardGuard hasChanges={hasChanges} />
      {isConfirming && (
        <Dialog
          icon="lock-closed-outline"
          title={t('capsule.sealTitle')}
          message={t('capsule.sealMessage', { date: formatDate(parseDate(date), 'long') })}
          actions={[{ label: t('capsule.sealConfirm'), onPress: confirmSealing }]}
          cancelLabel={t('discard.cancel')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headingText: { flex: 1 },
});
