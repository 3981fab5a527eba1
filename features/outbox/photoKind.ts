import ImageLine from 'react-native-remix-icon/src/icons/ImageLine';
import { api, type Photo } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import type { OutboxKind, PhotoAttachment } from './types';

export type PhotoPayload = Omit<PhotoAttachment, 'photoIds'>;

/** Each photo is an item of its own, with the photo's id, and waits for the record that it belongs to. */
export const photoKind: OutboxKind<PhotoPayload, Photo> = {
  name: 'photo',
  icon: ImageLine,
  tone: 'neutral',
  describe: ({ recordType }, { t }) => ({ title: t('outbox.photo'), summary: t(`outbox.photoOf.${recordType}`) }),
  send:
    ({ id, payload }) =>
    async (dispatch, _getState, { device }) => {
      const file = device.photos.getUploadPart(id);
      if (!file) return { error: { code: 'PHOTO_MISSING' } };
      return dispatch(startMutation(api.endpoints.uploadPhoto, { body: { ...payload, clientId: id, file } }));
    },
};
