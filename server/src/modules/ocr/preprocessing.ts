import { createPipeline, renderGrayscale, type GrayscaleImage } from './grayscale-image.ts';

const WHITE = 255;
const DENOISE_SIGMA = 0.8;
const BACKGROUND_SCALE = 1 / 8;
const CLOSING_RADIUS = 2;
/** A pixel within this many gray levels of its background is sensor noise, not ink. */
const NOISE_FLOOR = 10;
const INK_THRESHOLD = 215;
const MAX_SKEW_DEGREES = 15;
const SKEW_STEP_DEGREES = 0.25;
const SKEW_SAMPLE_STRIDE = 3;

/** Replaces each pixel by the maximum or minimum of the square around it. */
function filterNeighborhood(image: GrayscaleImage, select: (...values: number[]) => number): GrayscaleImage {
  const { width, height } = image;
  const pixels = image.pixels.map((value, index) => {
    const x = index % width;
    const y = (index - x) / width;
    let result = value;
    for (let row = Math.max(0, y - CLOSING_RADIUS); row <= Math.min(height - 1, y + CLOSING_RADIUS); row += 1) {
      const start = row * width + Math.max(0, x - CLOSING_RADIUS);
      const end = row * width + Math.min(width, x + CLOSING_RADIUS + 1);
      result = select(result, ...image.pixels.subarray(start, end));
    }
    return result;
  });
  return { pixels, width, height };
}

/** Estimates the image without its ink, by a morphological closing at reduced size. */
async function estimateBackground(image: GrayscaleImage): Promise<GrayscaleImage> {
  const reduced = await renderGrayscale(createPipeline(image).resize(Math.ceil(image.width * BACKGROUND_SCALE)));
  const closed = filterNeighborhood(filterNeighborhood(reduced, Math.max), Math.min);
  return renderGrayscale(createPipeline(closed).resize(image.width, image.height, { fit: 'fill' }));
}

/** Divides each pixel by the brightness of the paper around it, which removes shadows and uneven light. */
export async function flattenIllumination(image: GrayscaleImage): Promise<GrayscaleImage> {
  const denoised = await renderGrayscale(createPipeline(image).blur(DENOISE_SIGMA));
  const background = await estimateBackground(image);
  const pixels = denoised.pixels.map((value, index) =>
    Math.min(WHITE, (WHITE * (value + NOISE_FLOOR)) / (background.pixels[index] || 1)),
  );
  return { ...image, pixels };
}

/** Returns the clockwise angle of the text lines: the one at which ink is most concentrated in few rows. */
function estimateSkewDegrees({ pixels, width, height }: GrayscaleImage): number {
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
