import { useState } from 'react';
import { showErrorToast } from '@/components/feedback/toast';
import type { ApiError } from '@/services/api/errors';
import type { SharedFile } from '@/services/device/types';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';
import { shareApiFile, shareLocalFile, type FileDownload } from './fileThunks';

/** Neither function rejects. Each reports a failure to the user, and yields whether the share sheet opened. */
export interface FileSharer {
  shareApiFile(download: FileDownload): Promise<boolean>;
  /** Moves the file at `uri` to where sign-out deletes it. */
  shareLocalFile(uri: string, file: SharedFile): Promise<boolean>;
  isSharing: boolean;
}

/** A toast is hidden behind a modal sheet, so a caller inside one passes `onError` and shows the error itself. */
export function useFileSharing(onError: (error: ApiError) => void = showErrorToast): FileSharer {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(thunk: AppThunk<Promise<ApiError | undefined>>): Promise<boolean> {
    setIsSharing(true);
    const error = await dispatch(thunk);
    setIsSharing(false);
    if (error) onError(error);
    return !error;
  }

  return {
    isSharing,
    shareApiFile: (download) => shareFile(shareApiFile(download)),
    shareLocalFile: (uri, file) => shareFile(shareLocalFile(uri, file)),
  };
}
