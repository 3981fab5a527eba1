import { printToFileAsync } from 'expo-print';
import { PDF_MARGIN_POINTS as margin, type PdfPrinter } from '../types';

const A4_POINTS = { width: 595, height: 842 };

export const pdfPrinter: PdfPrinter = {
  async createPdf(html) {
    // `margins` applies on iOS only. Android reads the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android scales the text by the phone's font size setting.
    return (await printToFileAsync({ html, ...A4_POINTS, margins, textZoom: 100 })).uri;
  },
};
