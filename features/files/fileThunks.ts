import { MINUTE_MS } from '@domain/time';
import { toApiError, type ApiError } from '@/services/api/errors';
import type { SharedFile } from '@/services/device/types';
import type { AppThunk } from '@/store/createStore';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// The timeout covers the whole transfer, and the largest export is tens of megabytes.
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
const UNSAFE_FILE_NAME_PATTERN = /[\s"#%*/:<>?[\\\]^`{|}]+/g;
// File systems allow 255 bytes, and a Devanagari character takes three.
const MAX_FILE_NAME_LENGTH = 80;

export interface FileDownload extends SharedFile {
  url: string;
  method?: 'GET' | 'POST';
  params?: object;
  body?: object;
}

/** A file name may hold user text, such as a site name. Truncating the start keeps the extension. */
function toSafeFile({ fileName, mimeType }: SharedFile): SharedFile {
  const characters = [...fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-')];
  return { fileName: characters.slice(-MAX_FILE_NAME_LENGTH).join(''), mimeType };
}

function toSharingError(): ApiError {
  return { code: 'FILE_SHARING_FAILED' };
}

/**
 * Resolves when the share sheet closes. On iOS it may never resolve if the user chooses an app and then cancels there,
 * so a control that stays on screen must end its busy state in `onSheetOpen`.
 */
export function shareApiFile(
  download: FileDownload,
  onSheetOpen?: () => void,
): AppThunk<Promise<ApiError | undefined>> {
  return async (_dispatch, getState, { http, device }) => {
    if (!getState().connection.isOnline) return { code: 'CONNECTION_REQUIRED' };
    const { url, method, params, body: data } = download;
    return http
      .request<ArrayBuffer>({ url, method, params, data, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS })
      .then((content) => {
        onSheetOpen?.();
        return device.files
          .shareBytes(new Uint8Array(content), toSafeFile(download))
          .then(() => undefined, toSharingError);
      }, toApiError);
  };
}

/** Opens the share sheet at once. Like `shareApiFile`, it may never resolve on iOS. */
export function shareLocalFile(uri: string, file: SharedFile): AppThunk<Promise<ApiError | undefined>> {
  return (_dispatch, _getState, { device }) =>
    device.files.shareLocalFile(uri, toSafeFile(file)).then(() => undefined, toSharingError);
}
