import type { Page } from 'playwright-core';

import { createLosingEdit } from '../../dev/sampleConflict';
import type { RecordEdit, RecordKey } from '../../src/domain/records/recordTypes';
import type { SyncStatus } from '../../src/stores/sync/syncStatus';
import { loadSampleEvents, navigate, press } from '../support/actions';
import type { Scene } from '../support/Scene';
import { saveEdits, setOnline, signUp, waitUntilSynced } from '../support/sync';

const TRIP = { type: 'event', id: 'sample-trip' } as const;

const CAPSULE_EDIT: RecordEdit = {
  type: 'capsule',
  id: 'capsule',
  content: {
    eventId: TRIP.id,
    message: 'Remember the view from the castle.',
    mediaPaths: [],
    unlockAt: '2027-07-01T10:00:00.000Z',
    openedAt: null,
  },
};

async function addConflict(page: Page, key: RecordKey, changes: object): Promise<void> {
  const { record, nowMs } = await page.evaluate(
    ({ type, id }) => ({
      record: yonday.stores.records.getState().active[type].get(id),
      nowMs: yonday.stores.clock.getNowMs(),
    }),
    key,
  );
  if (!record) throw new Error(`There is no ${key.type} record ${key.id}`);
  await saveEdits(page, [createLosingEdit(record, changes, nowMs)]);
}

/** Resolves after the Conflict screen has closed. */
async function chooseVersion(page: Page, label: string): Promise<void> {
  const headings = page.getByRole('heading');
  const title = await headings.filter({ visible: true }).first().innerText();
  await press(page, label);
  await headings.filter({ hasText: title }).waitFor({ state: 'detached' });
}

function setStatus(page: Page, status: Partial<SyncStatus>): Promise<void> {
  return page.evaluate((changes) => yonday.stores.sync.setState(changes), status);
}

async function scrollToSyncSection(page: Page): Promise<void> {
  await page
    .getByRole('switch')
    .first()
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  {
    name: 'sync-conflict',
    async run(page, capture) {
      await loadSampleEvents(page);
      await addConflict(page, TRIP, {
        title: 'Lisbon and Porto',
        targetAt: '2027-01-24T08:30:00.000Z',
        themeId: 'ocean',
      });
      await capture('sync-home-conflict');
      await navigate(page, 'Conflict', { eventId: TRIP.id });
      await capture('sync-conflict');
      await saveEdits(page, [{ ...TRIP, content: {}, isDeleted: true }]);
      await capture('sync-conflict-deleted');
      await chooseVersion(page, 'Restore this version');

      await saveEdits(page, [CAPSULE_EDIT]);
      await addConflict(page, CAPSULE_EDIT, { message: 'Remember the trams.' });
      await navigate(page, 'Conflict', { eventId: TRIP.id });
      await capture('sync-conflict-capsule');
      await chooseVersion(page, 'Keep this version');
      await navigate(page, 'Conflict', { eventId: TRIP.id });
      await capture('sync-conflict-empty');
    },
  },
  {
    name: 'sync-status',
    needsEmulators: true,
    async run(page, capture) {
      await loadSampleEvents(page);
      await signUp(page);
      await waitUntilSynced(page);
      await setStatus(page, { progress: { direction: 'restore', fraction: 0.45 } });
      await capture('sync-home-restoring');
      await setStatus(page, { progress: null });
      await setOnline(page, false);
      await saveEdits(page, [{ ...TRIP, content: { title: 'Lisbon and Porto' } }]);
      await capture('sync-home-offline');
      await navigate(page, 'EventDetail', { eventId: TRIP.id });
      await capture('sync-detail-offline');
      await navigate(page, 'Settings');
      await scrollToSyncSection(page);
      await capture('sync-settings-offline');
      await setOnline(page, true);
      await waitUntilSynced(page);
      await capture('sync-settings');
      await saveEdits(page, [CAPSULE_EDIT]);
      await page.waitForFunction(
        () => 'capsule:capsule' in yonday.stores.sync.getState().rejectedEdits,
      );
      await capture('sync-settings-rejected');
    },
  },
];
