import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Map2Line from 'react-native-remix-icon/src/icons/Map2Line';
import type { Coordinates } from '@domain/geography';
import { TextButton } from '@/components/forms/TextButton';
import { createMapsUrl, openExternalApp } from './links';

/** `label` names the pin in the phone's maps app. */
export function OpenInMapsButton({ position, label }: { position: Coordinates; label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextButton
      icon={Map2Line}
      label={t('location.openInMaps')}
      onPress={() => openExternalApp(createMapsUrl(position, label))}
    />
  );
}
