import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/feedback/Banner';
import { MessageField } from '@/components/forms/MessageField';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { commentKind } from '../outboxKinds';

export function CommentComposer({ grievanceId }: { grievanceId: string }): ReactNode {
  const { t } = useTranslation();
  // The timeline shows the queued comment and its outcome, so the field is free for the next one at once.
  const { form, submitForm, submitError } = useQueuedForm({
    kind: commentKind,
    draftScope: grievanceId,
    defaultValues: { grievanceId, text: '' },
    outcomeTimeoutMs: 0,
  });
  return (
    <>
      <ErrorBanner error={submitError} />
      <MessageField control={form.control} label={t('grievances.addComment')} onSend={submitForm} />
    </>
  );
}
