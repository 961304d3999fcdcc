import { createDuplicateFilter, getDuplicateKey } from '../../domain/import/duplicates';
import type { DateOrder, ImportDraft, ImportResult } from '../../domain/import/importTypes';
import { assertImportSize, createParseTask } from '../../domain/import/parseImportFile';
import { planImport } from '../../domain/import/planImport';
import { applyEdit } from '../../domain/records/applyEdit';
import {
  mapInSlices,
  type ProgressListener,
  runInSlices,
  scaleProgress,
} from '../../domain/timeSlicing';
import type { PickedFile } from '../../services/filePicker/FilePicker';
import type { CoreStores } from '../Stores';
import { commitBatch } from './commitBatch';

/** `parseImportFile` in slices, with duplicates moved to `skippedRows`. Rejects as it throws. */
export async function previewImport(
  { records, device, clock }: CoreStores,
  file: PickedFile,
  dateOrder?: DateOrder,
  onProgress: ProgressListener = () => undefined,
): Promise<ImportResult> {
  assertImportSize(file.byteCount);
  const parseTask = createParseTask(await file.readText(), {
    deviceTimeZone: device.getState().timeZone,
    nowMs: clock.getNowMs(),
    dateOrder,
  });
  const { drafts, skippedRows } = await runInSlices(parseTask, scaleProgress(onProgress, 0, 0.8));

  const collection = records.getState();
  const storedKeys = await mapInSlices([...collection.active.event.values()], getDuplicateKey);
  const filterDuplicate = createDuplicateFilter(collection, storedKeys);
  const rows = await mapInSlices(drafts, filterDuplicate, scaleProgress(onProgress, 0.8, 1));
  return {
    drafts: rows.filter((row): row is ImportDraft => !('reason' in row)),
    skippedRows: [...skippedRows, ...rows.filter((row) => 'reason' in row)].sort(
      (first, second) => first.lineNumber - second.lineNumber,
    ),
  };
}

/** Saves all of `drafts` with their reminders, or none. */
export function importDrafts(
  stores: CoreStores,
  drafts: ImportDraft[],
  onProgress?: ProgressListener,
): Promise<void> {
  const { defaultThemeId } = stores.settings.getState();
  const createId = () => stores.services.cryptography.createId();
  return commitBatch(
    stores,
    drafts,
    (draft, collection, context) =>
      planImport(draft, { collection, defaultThemeId, createId })
        .filter(({ type, id }) => !collection.active[type].has(id))
        .map((edit) => applyEdit(collection, edit, context)),
    onProgress,
  );
}
