import { MINUTE_MS } from '@domain/time';
import { shareLocalFile } from '@/features/files/fileThunks';
import { toApiError, type ApiError } from '@/services/api/errors';
import { api, type Inspection } from '@/services/api/generated';
import type { HttpClient } from '@/services/api/httpClient';
import type { AppThunk } from '@/store/createStore';
import { startQuery } from '@/store/requests';
import { buildReportHtml, type ReportContext } from './reportHtml';

const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

async function fetchPhotoDataUrl(http: HttpClient, url: string): Promise<string> {
  const content = await http.request<ArrayBuffer>({ url, responseType: 'arraybuffer', timeout: PHOTO_TIMEOUT_MS });
  const binaryText = Array.from(new Uint8Array(content), (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/**
 * Opens the share sheet with the PDF. If a photo cannot be fetched it fails, because the report would be incomplete.
 * Like `shareLocalFile`, it may never resolve on iOS after `onSheetOpen`.
 */
export function shareReport(
  cachedInspection: Inspection,
  context: ReportContext,
  onSheetOpen?: () => void,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, { http, device }) => {
    // Photos attach after completion, so the cached record may lack some.
    const { data: inspection = cachedInspection } = await dispatch(
      startQuery(api.endpoints.getInspection, { id: cachedInspection.id }),
    );
    const { siteName, photoUrls, completedAt, scheduledDate } = inspection;
    if (photoUrls.length > 0 && !getState().connection.isOnline) return { code: 'CONNECTION_REQUIRED' };

    let photoDataUrls: string[];
    try {
      photoDataUrls = await Promise.all(photoUrls.map((url) => fetchPhotoDataUrl(http, url)));
    } catch (error) {
      return toApiError(error);
    }
    const date = completedAt ? context.dates.toDate(completedAt) : scheduledDate;
    return device.pdf.createPdf(buildReportHtml(inspection, photoDataUrls, context)).then(
      (uri) => {
        onSheetOpen?.();
        return dispatch(shareLocalFile(uri, { fileName: `${siteName} ${date}.pdf`, mimeType: 'application/pdf' }));
      },
      (): ApiError => ({ code: 'FILE_SHARING_FAILED' }),
    );
  };
}
