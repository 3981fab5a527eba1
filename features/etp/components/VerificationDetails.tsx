import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { normalizeCode } from '@domain/text';
import { DetailRow } from '@/components/display/DetailRow';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { Card, CardSection } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import type { DisplayedItem } from '@/features/outbox/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Verification } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { REVIEW_APPEARANCE } from '../appearances';
import type { VerificationValues } from '../outboxKinds';
import { formatQuantity, parseQuantity } from '../quantity';
import { PassCard } from './PassCard';
import { VerdictFrame } from './VerdictFrame';
import { VerdictPanel } from './VerdictPanel';

type Observation = Pick<Verification, 'seenVehicleRegNo' | 'observedQuantityTonnes' | 'remark' | 'at'> &
  Partial<Pick<Verification, 'operatorName' | 'receivedAt'>>;

function ObservationSection({ observation }: { observation: Observation }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { seenVehicleRegNo, observedQuantityTonnes: tonnes, remark, at, operatorName, receivedAt } = observation;
  return (
    <Section title={t('etp.detail.observation')}>
      <Card>
        <CardSection>
          <DetailRow label={t('etp.seenVehicle')} value={seenVehicleRegNo} />
          <DetailRow
            label={t('etp.seenQuantity')}
            value={tonnes ? t('etp.quantityTonnes', { quantity: formatQuantity(tonnes) }) : t('etp.notWeighed')}
          />
          {operatorName ? <DetailRow label={t('etp.detail.operator')} value={operatorName} /> : null}
          <DetailRow label={t('etp.detail.checkedAt')} value={formatDateTime(at)} />
          {receivedAt ? <DetailRow label={t('etp.detail.receivedAt')} value={formatDateTime(receivedAt)} /> : null}
        </CardSection>
        {remark ? (
          <CardSection>
            <Text color="textTertiary">{t('etp.remark')}</Text>
            <Text selectable>{remark}</Text>
          </CardSection>
        ) : null}
      </Card>
    </Section>
  );
}

function ReviewBanner({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { verdict, reviewStatus, reviewReasons, reviewedAt, reviewedByName, reviewNote } = verification;
  if (reviewStatus === null) return null;
  const reasons = joinDetails(...reviewReasons.map((reason) => t(`etp.review.reasons.${reason}`)));
  if (!reviewedAt)
    return <Banner tone="warning" icon={REVIEW_APPEARANCE.icon} title={t('etp.review.waiting')} message={reasons} />;
  return (
    <Banner
      icon={CheckboxCircleLine}
      title={t('etp.review.closed')}
      message={joinDetails(reviewedByName, formatDateTime(reviewedAt), verdict === 'Verified' && reasons)}
    >
      <Text selectable>{reviewNote}</Text>
    </Banner>
  );
}

export function VerificationDetails({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <VerdictPanel assessment={verification} />
      <ReviewBanner verification={verification} />
      <ObservationSection observation={verification} />
      {verification.pass && (
        <Section title={t('etp.detail.pass')}>
          <PassCard pass={verification.pass} at={verification.at} />
        </Section>
      )}
    </>
  );
}

export function PendingCheckDetails({ item }: { item: DisplayedItem<VerificationValues> }): ReactNode {
  const { t } = useTranslation();
  const { seenVehicleRegNo, observedQuantityTonnes, remark } = item.payload;
  const observation = {
    seenVehicleRegNo: normalizeCode(seenVehicleRegNo),
    observedQuantityTonnes: parseQuantity(observedQuantityTonnes) ?? null,
    remark,
    at: item.createdAt,
  };
  return (
    <>
      <VerdictFrame verdict="Pending" summary={t('etp.detail.noVerdict')} />
      <SyncBanner item={item} />
      <ObservationSection observation={observation} />
    </>
  );
}
