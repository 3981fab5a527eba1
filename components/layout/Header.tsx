import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowLeftLine from 'react-native-remix-icon/src/icons/ArrowLeftLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { barHeight, layout, MAX_HEADER_FONT_SCALE, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Text } from '../display/Text';
import { IconButton } from '../forms/IconButton';
import { Column, Row } from './Stack';

/** A screen that a link opened has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The blue band behind the status bar, around any content. */
export function HeaderFrame({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[useStyles().frame, { paddingTop: top }]}>
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for a form and `none` for a tab. */
  navigation?: 'back' | 'close' | 'none';
  action?: ReactNode;
  /** Shown under the title, such as a search field. */
  children?: ReactNode;
}

export function Header({ title, subtitle, navigation = 'back', action, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTab = navigation === 'none';
  return (
    <HeaderFrame>
      <Row gap="none" style={[styles.bar, isTab && styles.tabBar, !action && styles.barWithoutAction]}>
        {!isTab && (
          <IconButton
            icon={navigation === 'close' ? CloseLine : ArrowLeftLine}
            label={t(`common.${navigation}`)}
            color="onHeader"
            onPress={navigateBack}
          />
        )}
        <Column gap="none" isFlexible>
          <Text
            role="heading"
            aria-level={1}
            variant={isTab ? 'headline' : 'titleLarge'}
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="bodySmall"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children ? <View style={styles.extension}>{children}</View> : null}
    </HeaderFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: { minHeight: barHeight.header, padding: spacing.xs },
  tabBar: { paddingLeft: layout.screenPadding },
  barWithoutAction: { paddingRight: layout.screenPadding },
  extension: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
}));
