import type { FileSharing, PdfPrinter } from '@/services/device/types';

/** A page cannot write a PDF, so the HTML document stands in for it. */
export const pdfPrinter: PdfPrinter = {
  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

/** Gives that document the extension of its real content. */
export function renamePdfDownloads(files: FileSharing): FileSharing {
  return {
    ...files,
    shareLocalFile: (uri, file) =>
      files.shareLocalFile(uri, { ...file, fileName: file.fileName.replace(/\.pdf$/, '.html') }),
  };
}
