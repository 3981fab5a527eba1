import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import UploadCloud2Line from 'react-native-remix-icon/src/icons/UploadCloud2Line';
import { IconText } from '@/components/display/IconText';
import { useAppSelector } from '@/store/hooks';
import { selectOwnItems } from '../outbox/outboxSlice';
import { photoKind, type PhotoPayload } from '../outbox/photoKind';
import { PhotoStrip } from './PhotoStrip';

/** Shows a record's uploaded photos, followed by those that are still in the outbox. */
export function RecordPhotos({ recordId, photoUrls = [] }: { recordId: string; photoUrls?: string[] }): ReactNode {
  const { t } = useTranslation();
  const queuedPhotos = useAppSelector(selectOwnItems)
    .filter(({ kind, payload }) => kind === photoKind.name && (payload as PhotoPayload).recordId === recordId)
    .filter(({ id }) => !photoUrls.some((url) => url.endsWith(id)))
    .map(({ id }) => ({ photoId: id }));
  return (
    <>
      <PhotoStrip photos={[...photoUrls.map((url) => ({ url })), ...queuedPhotos]} />
      {queuedPhotos.length > 0 && (
        <IconText icon={UploadCloud2Line} color="warning">
          {t('photos.waitingCount', { count: queuedPhotos.length })}
        </IconText>
      )}
    </>
  );
}
