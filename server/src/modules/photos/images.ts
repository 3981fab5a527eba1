import sharp, { type Sharp } from 'sharp';
import { MAX_PHOTO_EDGE_PIXELS } from '../../domain/limits.ts';
import { ProblemError } from '../../http/problems.ts';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const MAX_PHOTO_PIXELS = 25_000_000;
const THUMBNAIL_EDGE_PIXELS = 320;

// Only these three decoders ever see uploaded bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

/** Passes the upright image to `transform`. Throws PHOTO_UNREADABLE if it cannot be decoded within the limits. */
export async function transformPhoto<Result>(
  content: Buffer,
  transform: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  try {
    return await transform(sharp(content, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true, failOn: 'error' }));
  } catch {
    throw new ProblemError('PHOTO_UNREADABLE', 'file must be a complete JPEG, PNG or WebP of at most 25 megapixels.');
  }
}

/** Re-encoding drops the metadata, including the GPS position. */
export function encodeStoredPhoto(content: Buffer): Promise<Buffer> {
  return transformPhoto(content, (image) =>
    image
      .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
}

export function encodeThumbnail(storedPhoto: Buffer): Promise<Buffer> {
  return sharp(storedPhoto).resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS).jpeg({ quality: 70 }).toBuffer();
}
