import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { normalizeCode } from '@domain/text';
import { RecordView } from '@/components/feedback/RecordView';
import { Button } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { NoteSheet } from '@/features/drafts/NoteSheet';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { useQueuedRecord } from '@/features/outbox/useQueuedRecord';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api } from '@/services/api/generated';
import { PendingCheckDetails, VerificationDetails } from '../components/VerificationDetails';
import { verificationKind } from '../outboxKinds';

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queuedItem, query } = useQueuedRecord(verificationKind, api.endpoints.getVerification, id);
  const { sendAction } = useRecordAction(query.setData);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const verification = query.data;
  useMarkRead(verification);

  const title = verification?.passNo ?? (queuedItem ? normalizeCode(queuedItem.payload.passNo) : t('etp.check'));
  const footer = verification?.allowedActions.includes('review') && (
    <Button icon={CheckboxCircleLine} label={t('etp.review.close')} onPress={() => setIsReviewOpen(true)} />
  );
  return (
    <Screen header={<Header title={title} subtitle={verification?.checkpostName} />} footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        {queuedItem ? (
          <PendingCheckDetails item={queuedItem} />
        ) : (
          <RecordView query={query}>{(record) => <VerificationDetails verification={record} />}</RecordView>
        )}
      </ScrollBody>
      {isReviewOpen && (
        <NoteSheet
          formKey={`verificationReview:${id}`}
          title={t('etp.review.close')}
          message={t('etp.review.closeMessage')}
          label={t('etp.review.note')}
          placeholder={t('etp.review.notePlaceholder')}
          requiredMessage={t('etp.review.noteRequired')}
          confirmLabel={t('etp.review.confirm')}
          onSubmit={(note) => sendAction(api.endpoints.reviewVerification, { id, body: { note } })}
          onClose={() => setIsReviewOpen(false)}
        />
      )}
    </Screen>
  );
}
