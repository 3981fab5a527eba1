import type { OcrEngine } from '../../src/modules/ocr/engine.ts';

/** An engine that reads `text` from every image. */
export function createFakeOcrEngine(text = ''): OcrEngine {
  return { startWorker: () => ({ readImage: async () => [text], hasExited: () => false, terminate() {} }) };
}
