import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Diagnostics } from '../domain/diagnostics';
import { type IssueReport, issueReportSchema } from '../domain/issueReport';
import { createTaskQueue } from '../domain/taskQueue';
import { defineDeviceValue } from './deviceValue';
import type { CoreStores, Stores } from './Stores';

/** How long the user waits for the server. The request itself continues, for up to 70 seconds. */
const RESPONSE_TIMEOUT_MS = 8000;

export type ReportStatus = 'sent' | 'queued';

export const queuedReports = defineDeviceValue('queuedReports', z.array(issueReportSchema), []);

export interface ReportState {
  collectDiagnostics(): Promise<Diagnostics>;
  /** Stores the report, then tries to send it. Rejects if it is invalid or cannot be stored. */
  submit(report: Omit<IssueReport, 'id'>): Promise<ReportStatus>;
  /** Tries to send the queue. Resolves to 'queued' if any report remains. */
  retry(): Promise<ReportStatus>;
  /** Never rejects. A report leaves the queue only when the server has acknowledged it. */
  sendQueued(): Promise<void>;
  start(): () => void;
}

export type ReportStore = StoreApi<ReportState>;

export function createReportStore(stores: CoreStores & Pick<Stores, 'account'>): ReportStore {
  const { services, device, locale, records, account, diagnostics } = stores;
  const enqueue = createTaskQueue();
  const listQueuedReports = () => queuedReports.read(records.getState());

  async function sendReport(report: IssueReport) {
    try {
      await services.backend.call('submitIssueReport', report);
      await queuedReports.update(records, (reports) =>
        reports.filter(({ id }) => id !== report.id),
      );
    } catch (error) {
      diagnostics.getState().logError('reports.send', error);
    }
  }

  const sendQueued = () =>
    enqueue(async () => {
      for (const report of listQueuedReports()) {
        if (device.getState().isOnline) await sendReport(report);
      }
    });

  function sendQueuedWithTimeout(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, RESPONSE_TIMEOUT_MS);
      void sendQueued().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  return createStore<ReportState>(() => ({
    collectDiagnostics: async () => ({
      appVersion: services.appInfo.version,
      operatingSystem: services.appInfo.operatingSystem,
      language: locale.getState().language,
      timeZone: device.getState().timeZone,
      eventCount: records.getState().active.event.size,
      log: await diagnostics.getState().readLog(),
    }),

    async submit(fields) {
      const report = issueReportSchema.parse({ ...fields, id: services.cryptography.createId() });
      await queuedReports.update(records, (reports) => [...reports, report]);
      await sendQueuedWithTimeout();
      return listQueuedReports().some(({ id }) => id === report.id) ? 'queued' : 'sent';
    },

    async retry() {
      await sendQueuedWithTimeout();
      return listQueuedReports().length > 0 ? 'queued' : 'sent';
    },

    sendQueued,

    start() {
      void sendQueued();
      const unsubscribers = [
        device.subscribe((state, previous) => {
          const hasReconnected = state.isOnline && !previous.isOnline;
          const hasResumed = state.isForeground && !previous.isForeground;
          if (hasReconnected || hasResumed) void sendQueued();
        }),
        // The server refuses a deleted account's token, but accepts the report without a token.
        account.subscribe(({ user }, previous) => {
          if (!user && previous.user) void sendQueued();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  }));
}
