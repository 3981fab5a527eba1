import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import EditLine from 'react-native-remix-icon/src/icons/EditLine';
import TimerLine from 'react-native-remix-icon/src/icons/TimerLine';
import { SECOND_MS } from '@domain/time';
import { Bubble } from '@/components/display/Bubble';
import { Icon } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { ErrorBanner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { Button, ButtonRow } from '@/components/forms/Button';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useAppDispatch } from '@/store/hooks';
import { joinDetails } from '@/utils/text';
import { isActionRequired } from './outboxSlice';
import { discardItem } from './outboxThunks';
import { SyncChip } from './SyncChip';
import type { DisplayedItem, OutboxKind } from './types';

interface OutboxCardProps {
  item: DisplayedItem;
  kind: OutboxKind;
  /** Photos that wait for this item. */
  photoCount: number;
}

function RetryNotice({ item }: { item: DisplayedItem }): ReactNode {
  const { t } = useTranslation();
  const secondCount = Math.max(0, Math.ceil((item.nextAttemptAt - useCurrentTime(SECOND_MS)) / SECOND_MS));
  const countdown = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
  const cause = t(item.lastError?.status ? 'outbox.serverBusy' : 'outbox.noReply');
  return (
    <Bubble>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="label">
            {item.status === 'failed' ? t('outbox.waitingForRetry') : t('outbox.nextTry', { countdown })}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {joinDetails(cause, t('outbox.attemptCount', { count: item.attempts }))}
          </Text>
        </Column>
        <Icon icon={TimerLine} size="navigation" color="warning" />
      </Row>
    </Bubble>
  );
}

function ItemActions({ item, kind }: Omit<OutboxCardProps, 'photoCount'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRefused = item.status === 'refused';
  const editPath = isRefused ? kind.getEditPath?.(item.payload, item.lastError) : undefined;
  if (!isRefused && kind.isProtected) return null;
  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          tone="danger"
          icon={DeleteBinLine}
          label={t('outbox.discard')}
          onPress={() => setIsConfirming(true)}
        />
        {editPath && (
          <Button
            variant="outline"
            isCompact
            icon={EditLine}
            label={(item.lastError && kind.getEditLabel?.(item.lastError, t)) ?? t('outbox.edit')}
            onPress={() => router.push({ pathname: editPath, params: { edit: item.id } })}
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          message={t(isRefused ? 'outbox.discardRefusedMessage' : 'outbox.discardUnsentMessage')}
          confirmLabel={t('outbox.discard')}
          tone="danger"
          onConfirm={() => dispatch(discardItem(item.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function OutboxCard({ item, kind, photoCount }: OutboxCardProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { title, summary } = kind.describe(item.payload, { t, dates });
  return (
    <Card>
      <CardSection>
        <Row gap="md" align="flex-start">
          <IconBadge icon={kind.icon} tone={kind.tone} />
          <Column gap="xxs" isFlexible>
            <Row justify="space-between" isWrapping>
              <Text variant="titleSmall">{title}</Text>
              <SyncChip status={item.status} />
            </Row>
            <Text variant="bodySmall" color="textTertiary" selectable>
              {summary}
            </Text>
          </Column>
        </Row>
        {item.status === 'refused' && <ErrorBanner error={item.lastError} />}
        {(item.status === 'retrying' || item.status === 'failed') && <RetryNotice item={item} />}
        <Text variant="bodySmall" color="textTertiary">
          {joinDetails(
            t('outbox.savedAt', { time: dates.formatTimeOrDate(item.createdAt) }),
            photoCount > 0 && t('outbox.photoCount', { count: photoCount }),
          )}
        </Text>
        {kind.Details && <kind.Details item={item} />}
        {isActionRequired(item) && <ItemActions item={item} kind={kind} />}
      </CardSection>
    </Card>
  );
}
