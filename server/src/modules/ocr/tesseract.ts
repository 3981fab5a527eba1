import { createRequire } from 'node:module';
import path from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

const LANGUAGE_PATH = createRequire(import.meta.url).resolve(
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
);

export async function startTesseract(): Promise<Worker> {
  // A local langPath without a cache keeps tesseract.js off the network and out of the working directory.
  const options = { langPath: path.dirname(LANGUAGE_PATH), cacheMethod: 'none' };
  const tesseract = await createWorker('eng', OEM.LSTM_ONLY, options);
  // debug_file is a path in Tesseract's virtual file system. It keeps diagnostics out of the server's log.
  await tesseract.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });
  return tesseract;
}
