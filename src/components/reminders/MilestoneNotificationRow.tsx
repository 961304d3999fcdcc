import { useState } from 'react';

import { useNotificationPermission } from '../../hooks/useNotifications';
import { useLocale } from '../../hooks/useStores';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionPrompts } from './PermissionPrompts';

interface MilestoneNotificationRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function MilestoneNotificationRow({ isOn, onChange }: MilestoneNotificationRowProps) {
  const { t } = useLocale();
  const { permission } = useNotificationPermission();
  const [isPrompting, setIsPrompting] = useState(false);
  const isBlocked = isOn && permission !== 'granted';

  return (
    <>
      <SwitchRow
        icon="flag-outline"
        label={t('reminders.milestones')}
        description={t(isBlocked ? 'reminders.status.blocked' : 'reminders.milestonesHint')}
        isOn={isOn}
        onChange={(isNowOn) => {
          onChange(isNowOn);
          setIsPrompting(isNowOn);
        }}
      />
      {isPrompting && <PermissionPrompts onDone={() => setIsPrompting(false)} />}
    </>
  );
}
