import { useEffect, useMemo, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DiscardGuard } from '../components/common/DiscardGuard';
import { HeaderTextButton } from '../components/common/HeaderButtons';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { TextField } from '../components/common/TextField';
import { DetailsSection } from '../components/editor/DetailsSection';
import { LookSection } from '../components/editor/LookSection';
import { TitleField } from '../components/editor/TitleField';
import { WhenSection } from '../components/editor/WhenSection';
import { DeleteEventRow } from '../components/event/DeleteEventRow';
import { EventCard } from '../components/event/EventCard';
import { ReminderSection } from '../components/reminders/ReminderSection';
import type { EventForm, EventFormError, EventFormErrors } from '../domain/eventForm';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../domain/records/event';
import { useAction } from '../hooks/useAction';
import { useEventEditor } from '../hooks/useEventEditor';
import { useHaptics } from '../hooks/useHaptics';
import { useCounterSchedule, useEventDisplay } from '../hooks/useRecords';
import { useLocale } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>) {
  const { t } = useLocale();
  const playHaptic = useHaptics();
  const { runAction } = useAction();
  const editor = useEventEditor(route.params ?? {});
  const { eventId, isNew, values, content, updateForm } = editor;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const titleRef = useRef<TextInput>(null);
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);

  // Leaving follows a render, so that the discard guard is already off.
  useEffect(() => {
    if (outcome === 'deleted') navigation.popToTop();
    else if (outcome === 'saved' && isNew) navigation.replace('EventDetail', { eventId });
    else if (outcome === 'saved') navigation.goBack();
  }, [outcome, navigation, isNew, eventId]);

  const previewEvent = useMemo(
    () => ({ ...content, id: eventId, title: content.title || t('editor.previewTitle') }),
    [content, eventId, t],
  );
  const previewSchedule = useCounterSchedule(previewEvent);
  const display = useEventDisplay(eventId);

  function getErrorMessage(field: keyof EventFormErrors): string | undefined {
    const error = editor.errors[field]?.type as EventFormError | undefined;
    const max = field === 'title' ? MAX_TITLE_LENGTH : MAX_NOTES_LENGTH;
    return error && t(`editor.errors.${error}`, { max });
  }

  function revealErrors(errors: FieldErrors<EventForm>) {
    playHaptic('error');
    if (!errors.title) return scrollRef.current?.scrollToEnd();
    scrollRef.current?.scrollTo({ y: 0 });
    titleRef.current?.focus();
  }

  async function saveAndLeave() {
    Keyboard.dismiss();
    await editor.saveEvent();
    setOutcome('saved');
  }

  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      scrollRef={scrollRef}
      headerStart={
        <HeaderTextButton label={t('common.cancel')} onPress={() => navigation.goBack()} />
      }
      headerEnd={
        <HeaderTextButton
          label={t('common.save')}
          isPrimary
          onPress={() => runAction(editor.handleSubmit(saveAndLeave, revealErrors))}
        />
      }
    >
      <EventCard event={previewEvent} schedule={previewSchedule} unitChoice={display} />
      <TitleField
        ref={titleRef}
        values={values}
        error={getErrorMessage('title')}
        autoFocus={isNew && !route.params?.templateId}
        onChange={updateForm}
      />
      <WhenSection values={values} content={content} onChange={updateForm} />
      <LookSection previewEvent={previewEvent} onChange={updateForm} />
      <ReminderSection
        event={content}
        reminders={values.reminders}
        onChange={(reminders) => updateForm({ reminders })}
      />
      <DetailsSection
        values={values}
        startDateError={getErrorMessage('startDate')}
        onChange={updateForm}
      />
      <TextField
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        multiline
        value={values.notes}
        error={getErrorMessage('notes')}
        maxCharacterCount={MAX_NOTES_LENGTH}
        onChangeText={(notes) => updateForm({ notes })}
      />
      {!isNew && (
        <Section>
          <DeleteEventRow
            eventId={eventId}
            title={previewEvent.title}
            onDeleted={() => setOutcome('deleted')}
          />
        </Section>
      )}
      <DiscardGuard hasChanges={editor.hasChanges && outcome === null} />
    </Screen>
  );
}
