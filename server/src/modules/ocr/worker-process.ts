import type { GrayscaleImage } from './grayscale-image.ts';
import { readPassImage } from './recognition.ts';
import { startTesseract } from './tesseract.ts';

// The server may have died while this process loaded its modules.
if (!process.connected) process.exit();

const tesseractStarted = startTesseract();

// A rejection ends this process, which the server reports as OCR_FAILED.
process.on('message', async (image: GrayscaleImage) => {
  process.send?.(await readPassImage(await tesseractStarted, image));
});
process.on('disconnect', () => process.exit());
