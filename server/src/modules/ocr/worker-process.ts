import { createRequire } from 'node:module';
import path from 'node:path';
import { createWorker, OEM } from 'tesseract.js';
import type { GrayscaleImage } from './grayscale-image.ts';
import { readPassImage } from './recognition.ts';

// A local langPath without a cache keeps tesseract.js off the network and out of the working directory.
const languageDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
);
const tesseractStarted = createWorker('eng', OEM.LSTM_ONLY, { langPath: languageDirectory, cacheMethod: 'none' });

// A rejection ends this process, which the server reports as OCR_FAILED.
process.on('message', async (image: GrayscaleImage) => {
  process.send?.(await readPassImage(await tesseractStarted, image));
});
process.on('disconnect', () => process.exit());
