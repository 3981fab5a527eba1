import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import UserSharedLine from 'react-native-remix-icon/src/icons/UserSharedLine';
import { IconBadge } from '@/components/display/IconBadge';
import type { Appearance } from '@/components/display/StatusChip';
import { Timeline } from '@/components/display/Timeline';
import { Section } from '@/components/layout/Section';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { LeaveEvent, LeaveEventType } from '@/services/api/generated';
import { HOLIDAY_APPEARANCE, STATUS_APPEARANCES } from '../appearances';
import { describeDays } from '../descriptions';

const EVENT_APPEARANCES: Record<LeaveEventType, Appearance> = {
  applied: { icon: SendPlaneLine, tone: 'neutral' },
  approved: STATUS_APPEARANCES.Approved,
  rejected: STATUS_APPEARANCES.Rejected,
  cancelled: STATUS_APPEARANCES.Cancelled,
  revoked: { icon: ArrowGoBackLine, tone: 'danger' },
  recounted: HOLIDAY_APPEARANCE,
  moved: { icon: UserSharedLine, tone: 'primary' },
};

export function LeaveHistory({ events }: { events: LeaveEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const entries = events.map(({ type, actorName, text, days, at }, index) => ({
    id: String(events.length - index),
    marker: <IconBadge {...EVENT_APPEARANCES[type]} size="marker" />,
    title: t(`leave.events.${days === 0 ? 'notNeeded' : type}`, {
      replace: { name: actorName, text, days: describeDays(t, days) },
    }),
    accessory: formatDateTime(at),
    text: type === 'rejected' || type === 'revoked' ? text : undefined,
  }));
  return (
    <Section title={t('leave.history')} accessory={t('common.newestFirst')}>
      <Timeline entries={entries} />
    </Section>
  );
}
