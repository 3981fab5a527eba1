import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import { useAppSelector } from '@/store/hooks';
import { MODULE_APPEARANCE } from '../appearances';
import { CancelAction } from '../components/CancelAction';
import { EarlierScores } from '../components/EarlierScores';
import { InspectionCard } from '../components/InspectionCard';
import { RecordedFindings } from '../components/RecordedFindings';
import { findingsKind } from '../outboxKinds';
import { ShareReportButton } from '../report/ShareReportButton';
import { useInspection } from '../useInspection';

export function InspectionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useProfile().id;
  const { query, queuedItem } = useInspection(id);
  const inspection = query.data;
  const hasDraft = useAppSelector((state) => `${userId}:${findingsKind.name}:${id}` in state.drafts.entries);
  useMarkRead(queuedItem ? undefined : inspection);

  function renderFooter(): ReactNode {
    if (!inspection) return null;
    if (inspection.status === 'Completed') return !queuedItem && <ShareReportButton inspection={inspection} />;
    // Findings that were begun before a cancellation can still be finished.
    const canContinue = hasDraft && inspection.inspectorId === userId;
    if (!canContinue && !inspection.allowedActions.includes('recordFindings')) return null;
    return (
      <Button
        icon={MODULE_APPEARANCE.icon}
        label={t(canContinue ? 'inspections.continueFindings' : 'inspections.recordFindings')}
        onPress={() => router.push(`/inspections/${id}/findings`)}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('inspections.inspection')} subtitle={inspection?.siteName} />}
      footer={renderFooter()}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(record) => (
            <>
              {queuedItem ? <SyncBanner item={queuedItem} /> : <OfflineBanner />}
              <LastUpdated query={query} isStaleOnly />
              <InspectionCard inspection={record} queuedItem={queuedItem} />
              {record.status === 'Completed' && <RecordedFindings inspection={record} />}
              <EarlierScores scores={record.earlierScores} />
              {record.allowedActions.includes('cancel') && (
                <CancelAction inspection={record} onChange={query.setData} />
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
