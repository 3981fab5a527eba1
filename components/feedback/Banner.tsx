import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { translateError } from '@/i18n/errorMessages';
import type { ApiError } from '@/services/api/errors';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { getContainerColor, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { Icon, type IconComponent } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stack';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'primary', icon = InformationLine, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[getContainerColor(tone)] }]}
    >
      <Row gap={title ? 'md' : 'sm'} align={title && !isLargeText ? 'center' : 'flex-start'}>
        {title ? <IconBadge icon={icon} tone={tone} size="tile" isSolid /> : <Icon icon={icon} color={tone} isInline />}
        <Column gap="none" isFlexible>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** A row of text buttons under the message of a `Banner`. */
export function BannerActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row justify="flex-end" gap="none" isWrapping style={styles.actions}>
      {children}
    </Row>
  );
}

export function ErrorBanner({ error }: { error: ApiError | undefined }): ReactNode {
  const { t } = useTranslation();
  const message = error && translateError(t, error);
  useAnnouncement(message);
  return message ? <Banner tone="danger" icon={ErrorWarningLine} message={message} /> : null;
}

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useAppSelector(selectIsOnline)) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOffLine}
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.control },
  // The buttons' touch targets already supply the padding.
  actions: { margin: -spacing.sm },
});
