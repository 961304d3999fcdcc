import { useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import { type CapsuleDraft, findDraftErrors, getDefaultUnlockMs } from '../../domain/capsules';
import { MAX_CAPSULE_MESSAGE_LENGTH } from '../../domain/records/capsule';
import type { EventSchedule } from '../../domain/records/event';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';

export function useCapsuleForm(event: EventSchedule) {
  const { clock } = useStores();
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

  const { control, formState, handleSubmit, setValue, trigger } = useForm<CapsuleDraft>({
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

  return {
    draft: { ...defaultValues, ...useWatch({ control }) },
    errors: formState.errors,
    hasChanges: formState.isDirty,
    updateDraft,
    handleSubmit,
  };
}
