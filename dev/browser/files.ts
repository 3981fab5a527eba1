import type { FileSharing } from '@/services/device/types';

function startDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** The browser's download stands in for the share sheet. */
export const fileSharing: FileSharing = {
  shareBytes: async (bytes, { fileName, mimeType }) =>
    startDownload(URL.createObjectURL(new Blob([bytes], { type: mimeType })), fileName),
  shareLocalFile: async (uri, { fileName }) => startDownload(uri, fileName),
};
