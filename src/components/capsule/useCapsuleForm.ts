import { useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import { type CapsuleDraft, findDraftErrors, getDefaultUnlockMs } from '../../domain/capsules';
import { MAX_CAPSULE_MESSAGE_LENGTH, MAX_CAPSULE_PHOTO_COUNT } from '../../domain/records/capsule';
import type { EventSchedule } from '../../domain/records/event';
import { useAction } from '../../hooks/useAction';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';

export function useCapsuleForm(event: EventSchedule) {
  const { services, clock, photos } = useStores();
  const photoAction = useAction('errors.photoFailed');
  const { t } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const [defaultValues] = useState<CapsuleDraft>(() => ({
    message: '',
    mediaPaths: [],
    unlockAt: new Date(getDefaultUnlockMs(event, clock.getNowMs(), timeZone)).toISOString(),
  }));

  function validateDraft(draft: CapsuleDraft) {
    const codes = findDraftErrors(draft, event, clock.getNowMs(), timeZone);
    if (!codes) return { values: draft, errors: {} };

    const errors: FieldErrors<CapsuleDraft> = {};
    for (const name of ['message', 'unlockAt'] as const) {
      const type = codes[name];
      if (type === 'tooLong') {
        errors[name] = {
          type,
          message: t('editor.errors.tooLong', { max: MAX_CAPSULE_MESSAGE_LENGTH }),
        };
      } else if (type) {
        errors[name] = { type, message: t(`capsule.errors.${type}`) };
      }
    }
    return { values: {}, errors };
  }

  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm<CapsuleDraft>({
    defaultValues,
    resolver: validateDraft,
  });

  function updateDraft<Name extends keyof CapsuleDraft>(name: Name, value: CapsuleDraft[Name]) {
    setValue<keyof CapsuleDraft>(name, value, {
      shouldDirty: true,
      shouldValidate: name === 'unlockAt',
    });
    // A photo also corrects the error of an empty message.
    if (formState.isSubmitted) void trigger();
  }

  async function addPhotos() {
    const maxCount = MAX_CAPSULE_PHOTO_COUNT - getValues('mediaPaths').length;
    const picked = await services.photoPicker.pickPhotos(maxCount);
    const newPaths = await Promise.all(picked.map(({ bytes }) => photos.getState().add(bytes)));
    // Read again, because the user can remove a photo while the new ones are processed.
    updateDraft('mediaPaths', [...getValues('mediaPaths'), ...newPaths]);
  }

  function removePhoto(path: string) {
    const remainingPaths = getValues('mediaPaths').filter((other) => other !== path);
    updateDraft('mediaPaths', remainingPaths);
  }

  return {
    draft: { ...defaultValues, ...useWatch({ control }) },
    errors: formState.errors,
    hasChanges: formState.isDirty,
    isAddingPhotos: photoAction.isRunning,
    addPhotos: () => photoAction.runAction(addPhotos),
    removePhoto,
    updateDraft,
    handleSubmit,
  };
}
