import type { Appearance } from '@/components/display/StatusChip';
import type { Notification } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { AppModule, Destination, HomeContext, HomeTile, TextContext } from '../modules/types';
import { HISTORY_APPEARANCE, MODULE_APPEARANCE, REVIEW_APPEARANCE, VERDICT_APPEARANCES } from './appearances';
import { verificationKind } from './outboxKinds';

const NOTIFICATION_APPEARANCES = {
  verificationFlagged: VERDICT_APPEARANCES.Flagged,
  verificationReviewed: MODULE_APPEARANCE,
  pendingCheckFlagged: VERDICT_APPEARANCES.Flagged,
  pendingCheckNotFound: VERDICT_APPEARANCES.NotFound,
} satisfies Record<string, Appearance>;

function describeNotification({ type, recordId, parameters }: Notification, { t }: TextContext): Destination {
  const etpType = type as keyof typeof NOTIFICATION_APPEARANCES;
  const { passNo, checkpostName, actorName, text } = parameters;
  return {
    ...NOTIFICATION_APPEARANCES[etpType],
    title: t(`etp.notifications.${etpType}`, { replace: parameters }),
    subtitle: joinDetails(`${passNo}`, text ? `${actorName}: “${text}”` : `${checkpostName}`),
    href: `/verifications/${recordId}`,
  };
}

function getHomeTiles({ t, profile, summary }: HomeContext): HomeTile[] {
  const checkCount = summary?.etp?.checkpostCountToday;
  const reviewCount = summary?.etp?.openReviewCount;
  const operatorTiles: HomeTile[] = [
    { ...MODULE_APPEARANCE, title: t('etp.title'), subtitle: profile.checkpostName ?? t('etp.tileHint'), href: '/etp' },
    {
      ...HISTORY_APPEARANCE,
      title: t('etp.history.title'),
      subtitle: checkCount ? t('etp.history.countToday', { count: checkCount }) : t('etp.history.tileHint'),
      href: '/verifications?view=checkpost',
      notificationModule: profile.permissions.includes('etp.review') ? undefined : 'etp',
    },
  ];
  const reviewHint = t(reviewCount === 0 ? 'etp.review.emptyTitles.Open' : 'etp.review.tileHint');
  const reviewTile: HomeTile = {
    ...REVIEW_APPEARANCE,
    title: t('etp.review.title'),
    subtitle: reviewCount ? t('etp.review.openCount', { count: reviewCount }) : reviewHint,
    href: '/verifications/review',
    notificationModule: 'etp',
  };
  return [...(profile.permissions.includes('etp.verify') ? operatorTiles : []), reviewTile];
}

function getAttentionItems({ t, summary }: HomeContext): Destination[] {
  const count = summary?.etp?.openReviewCount;
  if (!count) return [];
  return [
    {
      ...VERDICT_APPEARANCES.Flagged,
      title: t('etp.review.attention', { count }),
      subtitle: t('etp.review.attentionHint'),
      href: '/verifications/review',
    },
  ];
}

export const etpModule: AppModule = {
  routePermissions: {
    etp: ['etp.verify'],
    verifications: ['etp.verify', 'etp.review'],
    'verifications/review': ['etp.review'],
  },
  getHomeTiles,
  getAttentionItems,
  notifications: {
    verificationFlagged: describeNotification,
    verificationReviewed: describeNotification,
    pendingCheckFlagged: describeNotification,
    pendingCheckNotFound: describeNotification,
  },
  outboxKinds: [verificationKind],
  liveEventTags: { 'verification.updated': ['Verifications'] },
};
