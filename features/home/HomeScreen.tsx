import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppsLine from 'react-native-remix-icon/src/icons/AppsLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { Banner, OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Button } from '@/components/forms/Button';
import { Card } from '@/components/layout/Card';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { api } from '@/services/api/generated';
import { useProfile } from '../auth/useProfile';
import { DriverHome } from '../fleet/driver/DriverHome';
import { DestinationRow } from '../modules/DestinationRow';
import { useModules } from '../modules/ModulesContext';
import { useHomeContext, useHomeShortcuts, useHomeTiles } from '../modules/useHomeTiles';
import { useSyncSummary } from '../outbox/useSyncSummary';
import { AttentionSection } from './AttentionSection';
import { HomeHeader } from './HomeHeader';
import { ModuleTile } from './ModuleTile';

/** Without the summary, Home would look as if nothing needed attention. */
function SummaryFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" icon={ErrorWarningLine} message={t('home.summaryFailed')}>
      <Button variant="outline" isCompact label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}

function ModulesHome(): ReactNode {
  const { t } = useTranslation();
  const summary = useCachedQuery(api.endpoints.getHomeSummary, undefined);
  const unreadCounts = useCachedQuery(api.endpoints.getUnreadCounts, undefined);
  const tiles = useHomeTiles(summary.data);
  const context = useHomeContext(summary.data);
  const syncSummary = useSyncSummary();
  const moduleItems = useModules().flatMap((module) => module.getAttentionItems?.(context) ?? []);
  const attentionItems = [...(syncSummary.itemCount > 0 ? [syncSummary] : []), ...moduleItems];
  const shortcuts = useHomeShortcuts();
  const isLargeText = useIsLargeText();
  const refreshHome = (): Promise<unknown> => Promise.all([summary.refetch(), unreadCounts.refetch()]);

  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody onRefresh={refreshHome}>
        <OfflineBanner />
        <LastUpdated query={summary} isStaleOnly />
        {summary.error && !summary.data && <SummaryFailure onRetry={refreshHome} />}
        <AttentionSection items={attentionItems} />
        {tiles.length > 0 ? (
          <Section title={t('home.modules')}>
            <Row align="stretch" isWrapping>
              {tiles.map((tile, index) => (
                <ModuleTile
                  key={tile.title}
                  tile={tile}
                  isWide={isLargeText || (index === tiles.length - 1 && index % 2 === 0)}
                  unreadCount={tile.notificationModule && unreadCounts.data?.byModule[tile.notificationModule]}
                />
              ))}
            </Row>
          </Section>
        ) : (
          <EmptyState icon={AppsLine} title={t('home.noModulesTitle')} message={t('states.noAccessMessage')} />
        )}
        {shortcuts.length > 0 && (
          <Section title={t('home.shortcuts')}>
            <Card>
              {shortcuts.map((shortcut) => (
                <DestinationRow key={shortcut.title} destination={shortcut} />
              ))}
            </Card>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const { permissions } = useProfile();
  const isDriverOnly = permissions.length === 1 && permissions[0] === 'vehicle.drive';
  return isDriverOnly ? <DriverHome header={<HomeHeader />} /> : <ModulesHome />;
}
