import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { OcrQueue } from '../../src/modules/ocr/queue.ts';

const IMAGE = { pixels: new Uint8Array(1), width: 1, height: 1 };

/** Creates a queue whose workers need `durationsMs[n]` for the nth image, and no time for later ones. */
function createQueue(...durationsMs: number[]) {
  const worker = {
    readImage: vi.fn(() => new Promise<string[]>((resolve) => setTimeout(resolve, durationsMs.shift() ?? 0, ['text']))),
    hasExited: vi.fn(() => false),
    terminate: vi.fn(),
  };
  const startWorker = vi.fn(() => worker);
  const queue = new OcrQueue({ startWorker });
  async function readImages(imageCount: number, elapsedMs: number) {
    const reads = Array.from({ length: imageCount }, () => queue.readImage(IMAGE).then(String, (error) => error.code));
    await vi.advanceTimersByTimeAsync(elapsedMs);
    return Promise.all(reads);
  }
  return { queue, worker, startWorker, readImages };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('starts no worker before the first image', () => {
  expect(createQueue().startWorker).not.toHaveBeenCalled();
});

it('gives each image its own 10 s on one worker', async () => {
  const { readImages, startWorker } = createQueue(9_999, 9_999);

  expect(await readImages(2, 20_000)).toEqual(['text', 'text']);
  expect(startWorker).toHaveBeenCalledTimes(1);
});

it('replaces the worker after 10 s and reads the next image', async () => {
  const { readImages, worker, startWorker } = createQueue(50_000);

  expect(await readImages(2, 10_010)).toEqual(['OCR_FAILED', 'text']);
  expect(worker.terminate).toHaveBeenCalledTimes(1);
  expect(startWorker).toHaveBeenCalledTimes(2);
});

it('replaces a worker that fails', async () => {
  const { readImages, worker, startWorker } = createQueue();
  worker.readImage.mockRejectedValueOnce(new Error('Out of memory'));

  expect(await readImages(2, 10)).toEqual(['OCR_FAILED', 'text']);
  expect(startWorker).toHaveBeenCalledTimes(2);
});

it('replaces a worker that exited while idle before it reads', async () => {
  const { readImages, worker, startWorker } = createQueue();
  await readImages(1, 10);
  worker.hasExited.mockReturnValueOnce(true);

  await readImages(1, 10);

  expect(startWorker).toHaveBeenCalledTimes(2);
});

it('refuses a sixth image until the queue drains', async () => {
  const { readImages } = createQueue();

  expect(await readImages(6, 10)).toEqual(['text', 'text', 'text', 'text', 'text', 'OCR_BUSY']);
  expect(await readImages(1, 10)).toEqual(['text']);
});

it('releases the worker 5 minutes after the last image', async () => {
  const { readImages, worker } = createQueue();
  await readImages(1, 299_000);
  await readImages(1, 299_000);
  expect(worker.terminate).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1_010);

  expect(worker.terminate).toHaveBeenCalledTimes(1);
});

it('terminates the worker on close and starts no other', async () => {
  const { queue, readImages, worker, startWorker } = createQueue();
  await readImages(1, 10);

  queue.close();

  expect(await readImages(1, 10)).toEqual(['OCR_FAILED']);
  expect(worker.terminate).toHaveBeenCalledTimes(1);
  expect(startWorker).toHaveBeenCalledTimes(1);
});
