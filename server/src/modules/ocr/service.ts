import { MAX_PHOTO_EDGE_PIXELS } from '../../domain/limits.ts';
import { transformPhoto } from '../photos/images.ts';
import { rankPassNumbers } from './candidates.ts';
import { renderGrayscale } from './grayscale-image.ts';
import type { OcrQueue } from './queue.ts';
import type { PassReading } from './schemas.ts';

/** Neither the photo nor its text is stored. */
export async function readPassPhoto(ocrQueue: OcrQueue, content: Buffer): Promise<PassReading> {
  const image = await transformPhoto(content, (photo) =>
    renderGrayscale(
      photo.resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, { fit: 'inside' }).flatten({ background: 'white' }),
    ),
  );
  const readings = await ocrQueue.readImage(image);
  return { text: readings[0]?.trim() ?? '', passNoCandidates: rankPassNumbers(readings) };
}
