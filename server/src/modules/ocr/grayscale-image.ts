import sharp, { type Sharp } from 'sharp';

/** One byte per pixel, row by row. 0 is black. */
export interface GrayscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function renderGrayscale(pipeline: Sharp): Promise<GrayscaleImage> {
  const { data, info } = await pipeline.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function createPipeline({ pixels, width, height }: GrayscaleImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}
