import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import { IconBadge } from '@/components/display/IconBadge';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { TitleRow } from '@/components/layout/TitleRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type Notification } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startMutation } from '@/store/requests';
import { radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { useModules } from '../modules/ModulesContext';
import type { Destination } from '../modules/types';

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDateFormatter();
  const dispatch = useAppDispatch();
  const describeNotification = useModules()
    .map((module) => module.notifications?.[notification.type])
    .find(Boolean);
  // A newer server may send a type that this release does not know.
  const unknownType: Destination = {
    icon: Notification3Line,
    tone: 'neutral',
    title: t('notifications.unknownTitle'),
    subtitle: t('notifications.unknownMessage'),
    href: '/',
  };
  const { icon, tone, title, subtitle, href } = describeNotification?.(notification, { t, dates }) ?? unknownType;
  const isUnread = notification.readAt === null;

  function openRecord(): void {
    if (isUnread)
      void dispatch(startMutation(api.endpoints.markNotificationsRead, { body: { recordId: notification.recordId } }));
    router.push(href);
  }

  const weight = isUnread ? 'semibold' : 'regular';
  const time = (
    <Row gap="xs">
      <Text variant="caption" weight={weight} color={isUnread ? 'primary' : 'textTertiary'}>
        {dates.formatTimeOrDate(notification.createdAt)}
      </Text>
      {isUnread && <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />}
    </Row>
  );
  return (
    <RowFrame onPress={openRecord}>
      <Row gap="md" align="flex-start">
        <IconBadge icon={icon} tone={tone} isSolid={isUnread} />
        <Column gap="none" isFlexible>
          <TitleRow accessory={time}>
            <Text variant="titleSmall" weight={weight}>
              {title}
            </Text>
          </TitleRow>
          <Text variant="bodySmall" color="textTertiary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
      </Row>
    </RowFrame>
  );
});

const useStyles = createStyleHook((colors) => ({
  unreadDot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.primary },
}));
