import { useState } from 'react';
import { showErrorToast } from '@/components/feedback/toast';
import { useAppDispatch } from '@/store/hooks';
import { shareApiFile, type FileDownload } from './fileThunks';

export interface FileSharer {
  /** Never rejects: it reports a failure to the user. */
  shareApiFile(download: FileDownload): Promise<void>;
  /** True until the share sheet opens. */
  isSharing: boolean;
}

export function useFileSharing(): FileSharer {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);
  return {
    isSharing,
    async shareApiFile(download) {
      setIsSharing(true);
      const error = await dispatch(shareApiFile(download, () => setIsSharing(false)));
      if (!error) return;
      setIsSharing(false);
      showErrorToast(error);
    },
  };
}
