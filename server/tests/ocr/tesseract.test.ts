import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { rankPassNumbers } from '../../src/modules/ocr/candidates.ts';
import { tesseractEngine, type OcrWorker } from '../../src/modules/ocr/engine.ts';
import { renderGrayscale } from '../../src/modules/ocr/grayscale-image.ts';
import { readPassImage } from '../../src/modules/ocr/recognition.ts';
import { startTesseract } from '../../src/modules/ocr/tesseract.ts';
import { createImage } from '../support/photos.ts';

// Photo 0 of `npm run benchmark:ocr -- --seed tuning`, reduced to 1,200 pixels.
const PASS_PHOTO = readFileSync(new URL('pass-photo.jpg', import.meta.url));

let worker: OcrWorker;

beforeAll(() => {
  // The child process runs the TypeScript source.
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
  worker = tesseractEngine.startWorker();
});

afterAll(() => {
  worker.terminate();
  vi.unstubAllEnvs();
});

it('reads a skewed, blurred and shadowed pass', async () => {
  const image = await renderGrayscale(sharp(PASS_PHOTO));

  expect(rankPassNumbers(await worker.readImage(image))[0]).toBe('ETP-2027-849553');
});

it('reads a sideways pass', async () => {
  const image = await renderGrayscale(sharp(PASS_PHOTO).rotate(270));
  const tesseract = await startTesseract();
  // A stopped clock keeps the rotation deadline from passing on a slow machine.
  const clockSpy = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(async () => {
    clockSpy.mockRestore();
    await tesseract.terminate();
  });

  expect(rankPassNumbers(await readPassImage(tesseract, image))[0]).toBe('ETP-2027-849553');
});

it.each([
  [400, 300],
  [1600, 1],
  [1, 1600],
])('finds no number in a blank image of %i by %i pixels', async (width, height) => {
  const image = await renderGrayscale(createImage(width, height));

  expect(rankPassNumbers(await worker.readImage(image))).toEqual([]);
});

it('rejects a pending read when the worker is terminated', async () => {
  const otherWorker = tesseractEngine.startWorker();
  const read = otherWorker.readImage(await renderGrayscale(createImage()));

  otherWorker.terminate();

  await expect(read).rejects.toThrow();
});
