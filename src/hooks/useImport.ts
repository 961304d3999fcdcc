import { useState } from 'react';

import { isBackupFileName } from '../domain/backup/backupFormat';
import {
  type DateOrder,
  type ImportDraft,
  ImportError,
  type ImportErrorCode,
  type ImportResult,
} from '../domain/import/importTypes';
import { findAmbiguousRow } from '../domain/import/parseImportFile';
import type { PickedFile } from '../services/filePicker/FilePicker';
import { importDrafts, previewImport } from '../stores/transfer/importActions';
import { useAction } from './useAction';
import { useStores } from './useStores';

export interface ImportPreviewState extends ImportResult {
  step: 'preview';
  file: PickedFile;
  /** A date of the file that has two readings, if there is one. */
  ambiguousDate?: string;
  dateOrder?: DateOrder;
}

type ImportState =
  | { step: 'intro' }
  | { step: 'reading'; fileName: string }
  | { step: 'restore'; file: PickedFile }
  | { step: 'failed'; code: ImportErrorCode | 'unreadable' }
  | { step: 'done'; eventCount: number; hasReminders: boolean }
  | ImportPreviewState;

export function useImport() {
  const stores = useStores();
  const readAction = useAction('import.errors.unreadable');
  const saveAction = useAction();
  const [state, setState] = useState<ImportState>({ step: 'intro' });
  /** The completed fraction of the running task, or null if none is running. */
  const [progress, setProgress] = useState<number | null>(null);

  async function trackProgress<Result>(task: () => Promise<Result>): Promise<Result> {
    setProgress(0);
    try {
      return await task();
    } finally {
      setProgress(null);
    }
  }

  async function readFile(file: PickedFile): Promise<ImportState> {
    try {
      const result = await previewImport(stores, file, undefined, setProgress);
      const ambiguousDate = findAmbiguousRow(result.skippedRows)?.value;
      return { step: 'preview', file, ambiguousDate, ...result };
    } catch (error) {
      if (!(error instanceof ImportError)) {
        stores.diagnostics.getState().logError('import.read', error);
        return { step: 'failed', code: 'unreadable' };
      }
      const { code, skippedRows } = error;
      return skippedRows.length > 0
        ? { step: 'preview', file, drafts: [], skippedRows }
        : { step: 'failed', code };
    }
  }

  return {
    state,
    progress,
    reset: () => setState({ step: 'intro' }),

    chooseFile: () =>
      readAction.runAction(async () => {
        const file = await stores.services.filePicker.pickFile();
        if (!file) return;
        if (isBackupFileName(file.name)) return setState({ step: 'restore', file });
        setState({ step: 'reading', fileName: file.name });
        setState(await trackProgress(() => readFile(file)));
      }),

    chooseDateOrder: (preview: ImportPreviewState, dateOrder: DateOrder) =>
      readAction.runAction(async () => {
        const result = await trackProgress(() =>
          previewImport(stores, preview.file, dateOrder, setProgress),
        );
        setState({ ...preview, ...result, dateOrder });
      }),

    saveDrafts: (drafts: ImportDraft[]) =>
      saveAction.runAction(async () => {
        await trackProgress(() => importDrafts(stores, drafts, setProgress));
        const hasReminders = drafts.some(({ reminderOffsets }) => reminderOffsets.length > 0);
        setState({ step: 'done', eventCount: drafts.length, hasReminders });
      }),
  };
}
