import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { toCoordinates } from '@domain/geography';
import { RecordView } from '@/components/feedback/RecordView';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { useQueuedRecord } from '@/features/outbox/useQueuedRecord';
import { api, type Breakdown } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { BreakdownMap } from '../components/BreakdownMap';
import { UnsentReportNotice } from '../components/UnsentReport';
import { PrimaryActions, SecondaryActions } from '../detail/BreakdownActions';
import { BreakdownCard, QueuedBreakdownCard } from '../detail/BreakdownCard';
import { DriverNotice } from '../detail/DriverNotice';
import { HelperCard } from '../detail/HelperCard';
import { MessageComposer, MessageList } from '../detail/Messages';
import { breakdownKind } from '../outboxKinds';
import { usePositionAge } from '../positionAge';

/** Shows an official where to send help, until it is dispatched. */
function DispatchMap({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const getAge = usePositionAge();
  const { allowedActions, vehicleRegNo, createdAt } = breakdown;
  const position = toCoordinates(breakdown);
  if (!position || !allowedActions.includes('dispatch')) return null;
  return <BreakdownMap position={position} regNo={vehicleRegNo} caption={getAge(createdAt).text} office={breakdown} />;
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
          <RecordView query={query}>
            {(record) => (
              <>
                {isDriver && <DriverNotice breakdown={record} />}
                <BreakdownCard breakdown={record} />
                {!isDriver && <DispatchMap breakdown={record} />}
                <HelperCard breakdown={record} />
                <SecondaryActions breakdown={record} onChange={query.setData} />
              </>
            )}
          </RecordView>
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
