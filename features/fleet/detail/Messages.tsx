import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '@/components/display/Bubble';
import { Text } from '@/components/display/Text';
import { ErrorBanner } from '@/components/feedback/Banner';
import { MessageField } from '@/components/forms/MessageField';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { SyncChip } from '@/features/outbox/SyncChip';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { useQueuedItems } from '@/features/outbox/useQueuedItems';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { BreakdownMessage } from '@/services/api/generated';
import { getFirstName, joinDetails } from '@/utils/text';
import { messageKind, type MessageValues } from '../outboxKinds';

interface MessageBubbleProps {
  heading: string;
  text: string;
  isOwn: boolean;
  chip?: ReactNode;
}

function MessageBubble({ heading, text, isOwn, chip }: MessageBubbleProps): ReactNode {
  return (
    <View style={isOwn ? styles.own : styles.other}>
      <Bubble color={isOwn ? 'primaryContainer' : 'surfaceMuted'}>
        <Row justify="space-between">
          <Text variant="caption" weight="medium" color="textTertiary">
            {heading}
          </Text>
          {chip}
        </Row>
        <Text selectable>{text}</Text>
      </Bubble>
    </View>
  );
}

interface MessageListProps {
  breakdownId: string;
  messages: BreakdownMessage[] | undefined;
  fetchedAt: number | undefined;
  /** Called when a message is added after the list has mounted. */
  onNewMessage(): void;
}

export function MessageList({ breakdownId, messages, fetchedAt, onNewMessage }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const { formatTimeOrDate } = useDateFormatter();
  const queuedMessages = useQueuedItems(messageKind, { data: messages, fetchedAt })
    .filter(({ payload }) => payload.breakdownId === breakdownId)
    .reverse();
  const messageCount = (messages?.length ?? 0) + queuedMessages.length;
  const initialCount = useRef(messageCount);
  const handleNewMessage = useEffectEvent(onNewMessage);
  useEffect(() => {
    if (messageCount > initialCount.current) handleNewMessage();
  }, [messageCount]);

  if (messageCount === 0) return null;
  return (
    <Section title={t('fleet.messages.title')}>
      {messages?.map(({ id, authorId, authorName, text, at }) => (
        <MessageBubble
          key={id}
          heading={joinDetails(authorId === userId ? t('common.you') : getFirstName(authorName), formatTimeOrDate(at))}
          text={text}
          isOwn={authorId === userId}
        />
      ))}
      {queuedMessages.map(({ id, status, payload }) => (
        <MessageBubble
          key={id}
          isOwn
          heading={t('common.you')}
          text={payload.text}
          chip={<SyncChip status={status} />}
        />
      ))}
    </Section>
  );
}

interface MessageComposerProps {
  breakdownId: string;
  label: string;
}

export function MessageComposer({ breakdownId, label }: MessageComposerProps): ReactNode {
  // The list shows the queued message and its outcome, so the field is free for the next one at once.
  const { form, submitForm, submitError } = useQueuedForm<MessageValues, BreakdownMessage>({
    kind: messageKind,
    draftScope: breakdownId,
    defaultValues: { breakdownId, text: '' },
    outcomeTimeoutMs: 0,
  });
  return (
    <>
      <ErrorBanner error={submitError} />
      <MessageField control={form.control} label={label} onSend={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  own: { maxWidth: '85%', alignSelf: 'flex-end' },
  other: { maxWidth: '85%', alignSelf: 'flex-start' },
});
