import { useMemo } from 'react';

import { createCapsuleActions } from '../stores/capsuleActions';
import { useStores } from './useStores';

export function useCapsuleActions() {
  const stores = useStores();
  return useMemo(() => createCapsuleActions(stores), [stores]);
}
