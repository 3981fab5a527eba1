import { printToFileAsync } from 'expo-print';
import { pdfPrinter } from './pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));

it('prints on A4 and returns the URI of the file', async () => {
  const uri = await pdfPrinter.createPdf('<p>Report</p>');

  expect(uri).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});
