import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface ReportState {
  start(): () => void;
}

export type ReportStore = StoreApi<ReportState>;

export function createReportStore(_stores: CoreStores & Pick<Stores, 'account'>): ReportStore {
  return createStore<ReportState>(() => ({ start: () => () => undefined }));
}
