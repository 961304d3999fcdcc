import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecordData } from '../stores/recordStore';
import { listOwnLinks, type StoredLink } from '../stores/sharing/storedLinks';
import { useRecords } from './useRecords';
import { useStores } from './useStores';

/** The signed-in account's links. They are read again on mount, for their view counts. */
export function useShareLinks(): { links: StoredLink[]; isSignedIn: boolean } {
  const { account, shares } = useStores();
  const userId = useStore(account, ({ user }) => user?.uid);
  const links = useRecords(useShallow((data: RecordData) => listOwnLinks(data, userId)));

  useEffect(() => {
    void shares.getState().synchronize();
  }, [shares]);

  return { links, isSignedIn: userId !== undefined };
}
