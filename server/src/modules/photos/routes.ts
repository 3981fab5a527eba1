import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { MAX_PHOTO_BYTES } from './images.ts';
import { newPhotoSchema, photoQuerySchema, photoSchema } from './schemas.ts';
import { attachPhoto, getPhotoFile } from './service.ts';

const tag = 'Photos';

export const photoRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: "Attach a photo to one of the caller's records",
    tag,
    method: 'post',
    path: '/uploads',
    access: 'user',
    body: newPhotoSchema,
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: { created: photoSchema },
    handler: (context, { body, file }) => attachPhoto(context, body, file.content),
  }),
  defineRoute({
    operationId: 'getPhoto',
    summary: 'Get a photo of a record that the caller may read',
    tag,
    method: 'get',
    path: '/uploads/{id}',
    access: 'user',
    params: idParamsSchema,
    query: photoQuerySchema,
    response: { contentType: 'image/jpeg' },
    handler: (context, { params, query }) => getPhotoFile(context, params.id, query.size),
  }),
];
