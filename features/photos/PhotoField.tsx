import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import CameraLine from 'react-native-remix-icon/src/icons/CameraLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import ImageLine from 'react-native-remix-icon/src/icons/ImageLine';
import { MAX_PHOTO_COUNT } from '@domain/limits';
import { Icon } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { Spinner } from '@/components/feedback/Spinner';
import { Field } from '@/components/forms/Field';
import { TextButton } from '@/components/forms/TextButton';
import { Touchable } from '@/components/forms/Touchable';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Card } from '@/components/layout/Card';
import type { PhotoSource } from '@/services/device/types';
import { useServices } from '@/services/ServicesContext';
import { borderWidth, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { pickDraftPhotos, recoverDraftPhotos } from './draftPhotos';
import { PhotoStrip } from './PhotoStrip';

const TILE_EDGE = 88;

interface PhotoValues {
  photoIds: string[];
}

interface PhotoFieldProps<Values extends PhotoValues> {
  control: Control<Values>;
  draftKey: string;
}

/** Edits the `photoIds` value of a form. A denied permission or a failed photo never blocks the form. */
export function PhotoField<Values extends PhotoValues>({ control, draftKey }: PhotoFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const { field } = useController({ control: control as unknown as Control<PhotoValues>, name: 'photoIds' });
  const [status, setStatus] = useState<'idle' | 'choosingSource' | 'picking' | 'denied' | 'failed'>('idle');
  const photoIds = field.value;

  function appendPhotos(newIds: string[]): void {
    if (newIds.length > 0) field.onChange([...photoIds, ...newIds].slice(0, MAX_PHOTO_COUNT));
  }

  // The sheet stays open meanwhile, because iOS cannot present the picker from a modal that is closing.
  async function pickPhotos(source: PhotoSource): Promise<void> {
    setStatus('picking');
    const remainingCount = MAX_PHOTO_COUNT - photoIds.length;
    const result = await pickDraftPhotos(device, draftKey, source, remainingCount).catch(() => 'failed' as const);
    if (Array.isArray(result)) appendPhotos(result);
    setStatus(Array.isArray(result) ? 'idle' : result);
  }

  // A form that is submitted while a photo is being compressed would be sent without it.
  function closeSheet(): void {
    if (status !== 'picking') setStatus('idle');
  }

  const handleRecoveredPhotos = useEffectEvent(appendPhotos);
  useEffect(() => {
    recoverDraftPhotos(device, draftKey).then(
      (ids) => handleRecoveredPhotos(ids),
      () => setStatus('failed'),
    );
  }, [device, draftKey]);

  const renderRemoveButton = (index: number): ReactNode => (
    <Touchable
      aria-label={t('photos.remove', { position: index + 1 })}
      onPress={() => field.onChange(photoIds.filter((id) => id !== photoIds[index]))}
      style={styles.removeTarget}
    >
      <View style={styles.removeMarker}>
        <Icon icon={CloseLine} size="inline" color="surface" />
      </View>
    </Touchable>
  );

  return (
    <Field
      label={t('photos.label')}
      note={t('photos.count', { photoCount: photoIds.length, limit: MAX_PHOTO_COUNT })}
      error={status === 'failed' ? t('photos.failed') : undefined}
    >
      <PhotoStrip photos={photoIds.map((photoId) => ({ photoId }))} edge={TILE_EDGE} renderOverlay={renderRemoveButton}>
        {photoIds.length < MAX_PHOTO_COUNT && (
          <Touchable onPress={() => setStatus('choosingSource')} style={styles.addButton}>
            <Icon icon={CameraLine} size="navigation" color="primary" />
            <Text variant="bodySmall" weight="semibold" color="primary" align="center">
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </PhotoStrip>
      {status === 'denied' && (
        <Banner tone="warning" message={t('photos.denied')}>
          <TextButton label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        </Banner>
      )}
      {(status === 'choosingSource' || status === 'picking') && (
        <BottomSheet title={t('photos.add')} onClose={closeSheet}>
          {status === 'picking' ? (
            <Spinner size="large" />
          ) : (
            <Card>
              <ListRow
                title={t('photos.camera')}
                leading={<IconBadge icon={CameraLine} tone="primary" />}
                onPress={() => pickPhotos('camera')}
              />
              <ListRow
                title={t('photos.gallery')}
                leading={<IconBadge icon={ImageLine} tone="accent" />}
                onPress={() => pickPhotos('gallery')}
              />
            </Card>
          )}
        </BottomSheet>
      )}
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  addButton: {
    minWidth: TILE_EDGE,
    minHeight: TILE_EDGE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: borderWidth.default,
    borderStyle: 'dashed',
    borderRadius: radius.thumbnail,
    borderColor: colors.primary,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMarker: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.textPrimary },
}));
