import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { toCoordinates } from '@domain/geography';
import { Banner, OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { useQueuedRecord } from '@/features/outbox/useQueuedRecord';
import { api, type Breakdown } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { BREAKDOWN_APPEARANCES } from '../appearances';
import { BreakdownMap } from '../components/BreakdownMap';
import { UnsentReportNotice } from '../components/UnsentReport';
import { PrimaryActions, SecondaryActions } from '../detail/BreakdownActions';
import { BreakdownCard, QueuedBreakdownCard } from '../detail/BreakdownCard';
import { HelperCard } from '../detail/HelperCard';
import { MessageComposer, MessageList } from '../detail/Messages';
import { breakdownKind } from '../outboxKinds';
import { usePositionAge } from '../positionAge';

/** Until help is dispatched, the driver sees where the report stands and an official sees where to send it. */
function WaitingNotice({ breakdown, isDriver }: { breakdown: Breakdown; isDriver: boolean }): ReactNode {
  const { t } = useTranslation();
  const getAge = usePositionAge();
  const { status, vehicleRegNo, createdAt } = breakdown;
  const position = toCoordinates(breakdown);
  if (status !== 'Reported' && status !== 'Acknowledged') return null;
  if (isDriver) {
    return (
      <Banner
        icon={BREAKDOWN_APPEARANCES.Acknowledged.icon}
        title={t(`fleet.waiting.${status}.title`)}
        message={t(`fleet.waiting.${status}.message`)}
      />
    );
  }
  return (
    position && (
      <BreakdownMap position={position} regNo={vehicleRegNo} caption={getAge(createdAt).text} office={breakdown} />
    )
  );
}

export function BreakdownDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfile();
  const scrollRef = useRef<ScrollView>(null);
  const { queuedItem, query } = useQueuedRecord(breakdownKind, api.endpoints.getBreakdown, id);
  const breakdown = query.data;
  useMarkRead(breakdown);

  const isDriver = !breakdown || breakdown.driverId === profile.id || !profile.permissions.includes('fleet.manage');
  const subtitle = breakdown
    ? joinDetails(breakdown.vehicleRegNo, breakdown.driverName)
    : queuedItem?.payload.vehicleRegNo;
  const footer = (queuedItem || breakdown?.allowedActions.includes('message')) && (
    <>
      <MessageComposer breakdownId={id} label={t(isDriver ? 'fleet.messages.toOffice' : 'fleet.messages.toDriver')} />
      {breakdown && <PrimaryActions breakdown={breakdown} onChange={query.setData} />}
    </>
  );
  return (
    <Screen header={<Header title={t('fleet.breakdown')} subtitle={subtitle} />} footer={footer}>
      <ScrollBody ref={scrollRef} onRefresh={query.refetch}>
        {queuedItem ? (
          <>
            <UnsentReportNotice item={queuedItem} />
            <QueuedBreakdownCard item={queuedItem} />
          </>
        ) : (
          <QueryView query={query}>
            {(record) => (
              <>
                <OfflineBanner />
                <LastUpdated query={query} isStaleOnly />
                <BreakdownCard breakdown={record} />
                <WaitingNotice breakdown={record} isDriver={isDriver} />
                <HelperCard breakdown={record} />
                <SecondaryActions breakdown={record} onChange={query.setData} />
              </>
            )}
          </QueryView>
        )}
        {(queuedItem || breakdown) && (
          <MessageList
            breakdownId={id}
            messages={breakdown?.messages}
            fetchedAt={query.fetchedAt}
            // The new bubble has no size until the next frame.
            onNewMessage={() => requestAnimationFrame(() => scrollRef.current?.scrollToEnd())}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
