import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Locale } from '../i18n/locale';
import type { DeviceState } from '../stores/deviceStore';
import type { SettingsState } from '../stores/settingsStore';
import type { BaseStores, Stores } from '../stores/Stores';

export const BaseStoresContext = createContext<BaseStores | null>(null);
export const StoresContext = createContext<Stores | null>(null);

export function useBaseStores(): BaseStores {
  const stores = useContext(BaseStoresContext);
  if (!stores) throw new Error('useBaseStores requires BaseStoresContext');
  return stores;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires StoresContext, which needs an open database');
  return stores;
}

export function useSettings<Value>(select: (settings: SettingsState) => Value): Value {
  return useStore(useBaseStores().settings, select);
}

export function useDevice<Value>(select: (device: DeviceState) => Value): Value {
  return useStore(useBaseStores().device, select);
}

export function useLocale(): Locale {
  return useStore(useBaseStores().locale);
}

export function useIsPremium(): boolean {
  return useStore(useStores().entitlement, (entitlement) => entitlement.isPremium);
}
