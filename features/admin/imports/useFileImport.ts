import { useRef, useState } from 'react';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, type ImportKind } from '@domain/imports';
import { showErrorToast } from '@/components/feedback/toast';
import type { ApiError } from '@/services/api/errors';
import { addTagTypes, api, type ImportResult } from '@/services/api/generated';
import type { PickedDocument } from '@/services/device/types';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { startMutation } from '@/store/requests';

export interface ImportState {
  document: PickedDocument;
  /** After `failed`, the dry run comes again, because an unanswered import may have been saved. */
  status: 'checking' | 'checked' | 'saving' | 'saved' | 'failed';
  result?: ImportResult;
  error?: ApiError;
}

/** Each action is ignored while another one runs. */
export interface FileImport {
  /** Undefined until a file is chosen. */
  state: ImportState | undefined;
  chooseFile(): void;
  checkFile(): void;
  saveFile(): void;
}

const FILE_TOO_LARGE: ApiError = {
  code: 'DOCUMENT_TOO_LARGE',
  status: 413,
  parameters: { limit: MAX_IMPORT_MEGABYTES },
};

export function useFileImport(kind: ImportKind): FileImport {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [state, setState] = useState<ImportState>();
  const isBusyRef = useRef(false);

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    await action();
    isBusyRef.current = false;
  }

  async function uploadFile(document: PickedDocument, dryRun: boolean): Promise<void> {
    setState(dryRun ? { document, status: 'checking' } : { document, status: 'saving', result: state?.result });
    const body = { file: document.uploadPart };
    const { data: result, error } = await dispatch(startMutation(api.endpoints.importFile, { kind, dryRun, body }));
    // Imported records appear in the lists, counts and lookups of most modules.
    if (!dryRun) dispatch(api.util.invalidateTags([...addTagTypes]));
    setState(
      error ? { document, status: 'failed', error } : { document, status: dryRun ? 'checked' : 'saved', result },
    );
  }

  async function pickAndCheckFile(): Promise<void> {
    const document = await device.pickDocument().catch(() => showErrorToast({ code: 'DOCUMENT_UNREADABLE' }));
    if (!document) return;
    if ((document.byteCount ?? 0) > MAX_IMPORT_BYTES) setState({ document, status: 'failed', error: FILE_TOO_LARGE });
    else await uploadFile(document, true);
  }

  return {
    state,
    chooseFile: () => runExclusively(pickAndCheckFile),
    checkFile: () => state && runExclusively(() => uploadFile(state.document, true)),
    saveFile: () => state && runExclusively(() => uploadFile(state.document, false)),
  };
}

export function countChanges({ createdCount, updatedCount }: ImportResult): number {
  return createdCount + updatedCount;
}
