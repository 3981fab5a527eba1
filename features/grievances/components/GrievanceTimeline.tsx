import type { TFunction } from 'i18next';
import { use, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { IconBadge } from '@/components/display/IconBadge';
import { Timeline, type TimelineEntry } from '@/components/display/Timeline';
import { ScrollToViewContext } from '@/components/layout/ScrollToViewContext';
import { Section } from '@/components/layout/Section';
import { useProfile } from '@/features/auth/useProfile';
import { isActionRequired } from '@/features/outbox/outboxSlice';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import { SyncChip } from '@/features/outbox/SyncChip';
import { useQueuedItems } from '@/features/outbox/useQueuedItems';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { GrievanceEvent } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';
import { commentKind } from '../outboxKinds';

function describeEvent(event: GrievanceEvent, userId: string, t: TFunction): string {
  const isOwn = event.actorId === userId;
  if (event.type === 'comment') return isOwn ? t('common.you') : (event.actorName ?? '');
  if (event.type === 'assign') {
    if (event.assignedTo === null) return t('grievances.assigneeRemoved');
    return event.assignedTo === userId
      ? t('grievances.assignedToYou')
      : t('grievances.assignedTo', { name: event.assignedToName });
  }
  if (event.actorId === null) return t('grievances.closedAutomatically');
  const status = event.toStatus ?? 'Submitted';
  return isOwn ? t(`grievances.ownEvents.${status}`) : t(`grievances.events.${status}`, { name: event.actorName });
}

function EventMarker({ event, isOwn }: { event: GrievanceEvent; isOwn: boolean }): ReactNode {
  if (!event.toStatus) return <Avatar size="small" name={event.actorName ?? ''} tone={isOwn ? 'primary' : 'warning'} />;
  return <IconBadge size="marker" {...STATUS_APPEARANCES[event.type === 'assign' ? 'Assigned' : event.toStatus]} />;
}

interface GrievanceTimelineProps {
  grievanceId: string;
  events?: GrievanceEvent[];
  fetchedAt?: number;
}

/** Returns a ref for the view to scroll to when `count` rises. */
function useScrollOnIncrease(count: number): Ref<View> {
  const view = useRef<View>(null);
  const previousCount = useRef(count);
  const scrollToView = use(ScrollToViewContext);
  useEffect(() => {
    if (view.current && count > previousCount.current) scrollToView?.(view.current);
    previousCount.current = count;
  }, [count, scrollToView]);
  return view;
}

export function GrievanceTimeline({ grievanceId, events, fetchedAt }: GrievanceTimelineProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { formatDateTime } = useDateFormatter();
  const queuedComments = useQueuedItems(commentKind, { data: events, fetchedAt }).filter(
    ({ payload }) => payload.grievanceId === grievanceId,
  );
  // The composer is in the footer, and the comment that leaves it may land below the visible area.
  const section = useScrollOnIncrease(queuedComments.length);
  const blockedComment = queuedComments.find(isActionRequired);

  const entries: TimelineEntry[] = [
    ...queuedComments.map(({ id, status, payload }) => ({
      id,
      marker: <Avatar size="small" name={profile.fullName} />,
      title: t('common.you'),
      accessory: <SyncChip status={status} />,
      text: payload.text,
    })),
    ...(events ?? []).map((event) => ({
      id: event.id,
      marker: <EventMarker event={event} isOwn={event.actorId === profile.id} />,
      title: describeEvent(event, profile.id, t),
      accessory: formatDateTime(event.at),
      text: event.text,
    })),
  ];
  if (entries.length === 0) return null;
  return (
    <Section ref={section} title={t('grievances.timeline')} accessory={t('common.newestFirst')}>
      {blockedComment && <SyncBanner item={blockedComment} />}
      <Timeline entries={entries} />
    </Section>
  );
}
