import { MINUTE_MS, SECOND_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import type { OcrEngine, OcrWorker } from './engine.ts';
import type { GrayscaleImage } from './grayscale-image.ts';

const READ_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** Includes the image that is being read. */
const MAX_PENDING_COUNT = 5;

/** Feeds images to one worker in arrival order. The worker starts on demand and is released when idle. */
export class OcrQueue {
  private worker: OcrWorker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private lastRead: Promise<unknown> = Promise.resolve();
  private pendingCount = 0;
  private isClosed = false;

  constructor(private readonly engine: OcrEngine) {}

  /** Throws OCR_BUSY if the queue is full, and OCR_FAILED if the worker fails or exceeds the timeout. */
  async readImage(image: GrayscaleImage): Promise<string[]> {
    if (this.pendingCount >= MAX_PENDING_COUNT) {
      throw new ProblemError('OCR_BUSY', `The OCR queue already holds ${MAX_PENDING_COUNT} photos.`);
    }
    this.pendingCount += 1;
    clearTimeout(this.idleTimer);
    const read = this.lastRead.then(() => this.readWithTimeout(image));
    this.lastRead = Promise.allSettled([read]);
    try {
      return await read;
    } finally {
      this.pendingCount -= 1;
      if (this.pendingCount === 0) this.idleTimer = setTimeout(() => this.releaseWorker(), IDLE_TIMEOUT_MS).unref();
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    this.releaseWorker();
  }

  private async readWithTimeout(image: GrayscaleImage): Promise<string[]> {
    if (this.isClosed) throw new ProblemError('OCR_FAILED', 'The server is stopping.');
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(reject, READ_TIMEOUT_MS, new Error(`Timeout after ${READ_TIMEOUT_MS} ms.`));
    });
    try {
      // The operating system may end an idle worker to free its memory.
      if (!this.worker || this.worker.hasExited()) this.worker = this.engine.startWorker();
      return await Promise.race([this.worker.readImage(image), timeout]);
    } catch (error) {
      // Tesseract cannot cancel a job, so the next image gets a new worker.
      this.releaseWorker();
      throw new ProblemError('OCR_FAILED', `The OCR worker returned no result: ${(error as Error).message}`);
    } finally {
      clearTimeout(timer);
    }
  }

  private releaseWorker(): void {
    this.worker?.terminate();
    this.worker = undefined;
  }
}
