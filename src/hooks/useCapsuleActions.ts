import { useMemo } from 'react';

import { useStores } from './useStores';
import { createCapsuleActions } from '../stores/capsuleActions';

export function useCapsuleActions() {
  const stores = useStores();
  return useMemo(() => createCapsuleActions(stores), [stores]);
}
