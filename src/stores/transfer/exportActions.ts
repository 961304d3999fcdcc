import { BACKUP_EXTENSION, type BackupPhoto } from '../../domain/backup/backupFormat';
import {
  isSealedCapsule,
  listBackupRecords,
  toBackupRecord,
  writeBackup,
} from '../../domain/backup/writeBackup';
import { writeCsv } from '../../domain/export/writeCsv';
import { createIcsTask } from '../../domain/export/writeIcs';
import { getEventChildren } from '../../domain/records/recordTables';
import { getPhotoPaths } from '../../domain/records/recordTypes';
import { getDateAt, getMinuteOfDay } from '../../domain/time/calendar';
import {
  mapInSlices,
  type ProgressListener,
  runInSlices,
  scaleProgress,
} from '../../domain/timeSlicing';
import type { SharedFile } from '../../services/fileSharing/FileSharing';
import type { CoreStores } from '../Stores';

function getFileName({ clock, device }: CoreStores, extension: string): string {
  return `yonday-${getDateAt(clock.getNowMs(), device.getState().timeZone)}${extension}`;
}

/** `missingPhotoCount` counts the photos that are not on this device, such as pending downloads. */
export async function createBackupFile(
  stores: CoreStores,
  { includesSealedCapsules }: { includesSealedCapsules: boolean },
  onProgress: ProgressListener = () => undefined,
): Promise<{ file: SharedFile; missingPhotoCount: number }> {
  const storedRecords = listBackupRecords(stores.records.getState().active).filter(
    (record) => includesSealedCapsules || !isSealedCapsule(record),
  );
  const records = await mapInSlices(
    storedRecords,
    toBackupRecord,
    scaleProgress(onProgress, 0, 0.2),
  );

  const paths = [...new Set(storedRecords.flatMap(getPhotoPaths))];
  const photos: BackupPhoto[] = [];
  for (const [index, path] of paths.entries()) {
    const bytes = await stores.photos.getState().read(path);
    if (bytes) photos.push({ type: 'photo', path, bytes });
    scaleProgress(onProgress, 0.2, 0.6)(index / paths.length);
  }

  const createdAt = new Date(stores.clock.getNowMs()).toISOString();
  const file = {
    name: getFileName(stores, BACKUP_EXTENSION),
    mimeType: 'application/octet-stream',
    typeIdentifier: 'public.data',
    content: await writeBackup({ createdAt, records, photos }, scaleProgress(onProgress, 0.6, 1)),
  };
  return { file, missingPhotoCount: paths.length - photos.length };
}

export async function createIcsFile(stores: CoreStores): Promise<SharedFile> {
  const { active } = stores.records.getState();
  const allDayMinute = getMinuteOfDay(stores.settings.getState().allDayReminderTime);
  const events = await mapInSlices([...active.event.values()], (event) => ({
    ...event,
    alarmOffsets: getEventChildren(active, 'reminder', event.id)
      .filter(({ enabled }) => enabled)
      .map(({ offsetMinutes }) => offsetMinutes - (event.allDay ? allDayMinute : 0)),
  }));
  return {
    name: getFileName(stores, '.ics'),
    mimeType: 'text/calendar',
    typeIdentifier: 'com.apple.ical.ics',
    content: await runInSlices(createIcsTask(events, stores.clock.getNowMs())),
  };
}

export async function createCsvFile(stores: CoreStores): Promise<SharedFile> {
  return {
    name: getFileName(stores, '.csv'),
    mimeType: 'text/csv',
    typeIdentifier: 'public.comma-separated-values-text',
    content: await writeCsv([...stores.records.getState().active.event.values()]),
  };
}
