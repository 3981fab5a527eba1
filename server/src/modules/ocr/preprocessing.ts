import { createPipeline, renderGrayscale, type GrayscaleImage } from './grayscale-image.ts';

const WHITE = 255;
const DENOISE_SIGMA = 0.8;
const BACKGROUND_SCALE = 1 / 8;
const BACKGROUND_MEDIAN_SIZE = 7;
/** A pixel with at least this share of its background's brightness is paper. */
const PAPER_RATIO = 0.93;
const INK_THRESHOLD = 200;
const MAX_SKEW_DEGREES = 15;
const SKEW_STEP_DEGREES = 0.25;
const SKEW_SAMPLE_STRIDE = 3;

/** Divides each pixel by the brightness of the paper around it, which removes shadows and uneven light. */
export async function flattenIllumination(image: GrayscaleImage): Promise<GrayscaleImage> {
  const { width, height } = image;
  const denoised = await renderGrayscale(createPipeline(image).blur(DENOISE_SIGMA));
  const reduced = await renderGrayscale(createPipeline(image).resize(Math.ceil(width * BACKGROUND_SCALE)));
  const filtered = await renderGrayscale(createPipeline(reduced).median(BACKGROUND_MEDIAN_SIZE));
  const background = await renderGrayscale(createPipeline(filtered).resize(width, height, { fit: 'fill' }));
  const pixels = denoised.pixels.map((value, index) =>
    Math.min(WHITE, (WHITE * value) / (PAPER_RATIO * (background.pixels[index] || 1))),
  );
  return { pixels, width, height };
}

/** Returns the clockwise angle of the text lines: the one at which ink is most concentrated in few rows. */
export function estimateSkewDegrees({ pixels, width, height }: GrayscaleImage): number {
  const inkPoints: { x: number; y: number }[] = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += SKEW_SAMPLE_STRIDE) {
      if ((pixels[y * width + x] ?? WHITE) < INK_THRESHOLD) inkPoints.push({ x, y });
    }
  }
  let best = { degrees: 0, score: 0 };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const inkCounts = new Uint32Array(height + 2 * width);
    for (const { x, y } of inkPoints) {
      const rowIndex = Math.round(y - x * slope) + width;
      inkCounts[rowIndex] = (inkCounts[rowIndex] ?? 0) + 1;
    }
    const score = inkCounts.reduce((sum, inkCount) => sum + inkCount ** 2, 0);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

export function deskewImage(image: GrayscaleImage): Promise<GrayscaleImage> {
  return renderGrayscale(createPipeline(image).rotate(-estimateSkewDegrees(image), { background: 'white' }));
}
