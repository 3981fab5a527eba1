import { defineRoute, type Route } from '../../http/route.ts';
import { MAX_PHOTO_BYTES } from '../photos/images.ts';
import { passReadingSchema } from './schemas.ts';
import { readPassPhoto } from './service.ts';

export const ocrRoutes: Route[] = [
  defineRoute({
    operationId: 'readPassPhoto',
    summary: 'Read the pass number from a photo of a pass',
    tag: 'Ocr',
    method: 'post',
    path: '/etp/ocr',
    access: ['etp.verify'],
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: passReadingSchema,
    handler: (context, { file }) => readPassPhoto(context.ocrQueue, file.content),
  }),
];
