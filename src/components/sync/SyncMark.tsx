import { View } from 'react-native';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useConflicts } from '../../hooks/useSync';
import { Icon } from '../common/Icon';
import { useEventSyncNotice } from './useEventSyncNotice';

interface SyncMarkProps {
  event: EventRecord;
  color: string;
}

/** Decorative. The banners on Home and Detail say the same in words. */
export function SyncMark({ event, color }: SyncMarkProps) {
  const hasConflict = useConflicts(event.id).length > 0;
  const notice = useEventSyncNotice(event);
  if (!hasConflict && !notice) return null;
  return (
    <View testID={hasConflict ? 'conflict-mark' : 'pending-mark'}>
      <Icon name={hasConflict ? 'copy-outline' : 'cloud-upload-outline'} size={17} color={color} />
    </View>
  );
}
