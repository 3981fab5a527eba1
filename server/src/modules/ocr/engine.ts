import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { GrayscaleImage } from './grayscale-image.ts';

export interface OcrWorker {
  /** Returns one text for each attempt at reading `image`. The first covers the whole image. One call at a time. */
  readImage(image: GrayscaleImage): Promise<string[]>;
  hasExited(): boolean;
  /** Stops the worker at once, even during `readImage`. */
  terminate(): void;
}

export interface OcrEngine {
  startWorker(): OcrWorker;
}

// The extension is .js in the compiled build and .ts under tsx.
const WORKER_URL = new URL(`worker-process${path.extname(import.meta.url)}`, import.meta.url);

/**
 * Runs Tesseract in a child process: its pixel loops cannot block the event loop, a crash cannot end the server, and
 * termination returns all of its memory.
 */
export const tesseractEngine: OcrEngine = {
  startWorker() {
    const child = fork(WORKER_URL, { serialization: 'advanced', stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
    const controller = new AbortController();
    child.on('error', (error) => controller.abort(error));
    child.on('exit', (code, signal) => controller.abort(new Error(`The OCR process exited with ${signal ?? code}.`)));
    return {
      async readImage(image) {
        child.send(image);
        const [readings] = await once(child, 'message', { signal: controller.signal });
        return readings as string[];
      },
      hasExited: () => controller.signal.aborted,
      terminate: () => void child.kill('SIGKILL'),
    };
  },
};
