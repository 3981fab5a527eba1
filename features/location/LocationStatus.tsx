import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Focus3Line from 'react-native-remix-icon/src/icons/Focus3Line';
import MapPin2Line from 'react-native-remix-icon/src/icons/MapPin2Line';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Banner, BannerActions } from '@/components/feedback/Banner';
import { Spinner } from '@/components/feedback/Spinner';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { TextButton } from '@/components/forms/TextButton';
import { Card } from '@/components/layout/Card';
import { formatCoordinates } from './links';
import type { LocationRequest } from './useLocationFix';

/** Shows each state of `useLocationFix` in a form, with the action that it allows. */
export function LocationStatus({ request: { status, fix, requestFix } }: { request: LocationRequest }): ReactNode {
  const { t } = useTranslation();

  if (status === 'idle') {
    return (
      <Button variant="outline" isCompact icon={Focus3Line} label={t('location.useCurrent')} onPress={requestFix} />
    );
  }
  if (status !== 'found' && status !== 'locating') {
    return (
      <Banner tone="warning" icon={MapPin2Line} message={t(`location.failures.${status}`)}>
        <BannerActions>
          {status === 'denied' && (
            <TextButton label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
          )}
          <TextButton label={t('common.retry')} onPress={requestFix} />
        </BannerActions>
      </Banner>
    );
  }
  return (
    <Card>
      {fix ? (
        <ListRow
          leading={<IconBadge icon={MapPin2Line} tone="success" />}
          title={formatCoordinates(fix)}
          subtitle={
            fix.accuracyMetres === null
              ? t('location.found')
              : t('location.accuracy', { metres: Math.ceil(fix.accuracyMetres) })
          }
          trailing={<IconButton icon={Focus3Line} color="primary" label={t('location.refresh')} onPress={requestFix} />}
        />
      ) : (
        <ListRow
          leading={<IconBadge icon={MapPin2Line} tone="primary" />}
          title={t('location.locating')}
          subtitle={t('location.locatingHint')}
          trailing={<Spinner />}
        />
      )}
    </Card>
  );
}
