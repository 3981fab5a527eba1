import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import type { IconComponent } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { Text } from '../display/Text';
import { Column } from '../layout/Stack';

const SHORT_WINDOW_HEIGHT = 700;

function ClipboardIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={200} height={176} viewBox="0 0 200 176" aria-hidden>
      <Circle cx={100} cy={82} r={80} fill={colors.primaryContainer} />
      <Rect
        x={58}
        y={28}
        width={84}
        height={106}
        rx={12}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      <Rect x={82} y={20} width={36} height={17} rx={6} fill={colors.primary} />
      <G strokeLinecap="round" fill="none">
        <Path d="M75 62h49M75 80h49M75 98h24" stroke={colors.chartBar} strokeOpacity={0.35} strokeWidth={6} />
        <Path d="M12 150h176" stroke={colors.chartBar} strokeWidth={4} />
        <Path d="M42 163h70M126 163h32" stroke={colors.chartBar} strokeOpacity={0.35} strokeWidth={4} />
      </G>
      <Path
        d="M136 87h28a10 10 0 0 1 10 10v16a10 10 0 0 1-10 10h-16l-11 9v-9h-1a10 10 0 0 1-10-10V97a10 10 0 0 1 10-10Z"
        fill={colors.highlight}
      />
      <Path d="M150 97v16M142 105h16" stroke={colors.header} strokeWidth={3.5} strokeLinecap="round" />
    </Svg>
  );
}

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Without an icon, the clipboard illustration is shown. */
  icon?: IconComponent;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone = 'primary', children }: EmptyStateProps): ReactNode {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  // With large text, the picture would push the message and its action off the screen.
  const isLargeText = useIsLargeText();
  const picture = icon ? <IconBadge icon={icon} tone={tone} size="hero" /> : <ClipboardIllustration />;
  return (
    <Column gap="xl" align="center" style={isShortWindow || isLargeText ? styles.compactContainer : styles.container}>
      {!isLargeText && picture}
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant={isLargeText ? 'titleLarge' : 'headline'} align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textTertiary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

/** For a list that a search or a filter has emptied. */
export function NoMatchesState({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchLine}
      tone="neutral"
      title={t('states.noMatchesTitle')}
      message={t('states.noMatchesMessage')}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 2 * spacing.xxl, paddingHorizontal: spacing.xxl },
  compactContainer: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
});
