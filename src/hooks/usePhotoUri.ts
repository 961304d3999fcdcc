import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

/** A data URI, so that the decrypted photo exists only in memory. Null while it is unavailable. */
export function usePhotoUri(path: string): string | null {
  const { photos } = useStores();
  const writeCount = useStore(photos, (state) => state.writeCounts[path]);
  const [loaded, setLoaded] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void photos
      .getState()
      .read(path)
      .then((bytes) => {
        if (!isCurrent || !bytes) return;
        setLoaded({ path, uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` });
      });
    return () => {
      isCurrent = false;
    };
  }, [photos, path, writeCount]);

  return loaded?.path === path ? loaded.uri : null;
}
