import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Logo } from '@/components/display/Logo';
import { Text } from '@/components/display/Text';
import { HeaderFrame } from '@/components/layout/Header';
import { Column, Row } from '@/components/layout/Stack';
import { useKeyboardTop } from '@/hooks/useKeyboardTop';
import type { Language } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { layout, MAX_HEADER_FONT_SCALE, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { joinDetails } from '@/utils/text';
import { LanguageControl } from './LanguageControl';

// Below this height, in units of the user's text size, the artwork would push the form off the screen.
const MIN_ARTWORK_WINDOW_HEIGHT = 760;

function QuarryArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={76} viewBox="0 0 390 76" preserveAspectRatio="none" aria-hidden>
      <G fill={colors.onHeaderSecondary}>
        <Path opacity={0.07} d="M0 31h122l20-12h118l22-19h108v76H0Z" />
        <Path opacity={0.1} d="M0 48h146l22-14h122l22-14h78v56H0Z" />
        <Path opacity={0.14} d="M0 66h170l22-14h108l22-14h68v38H0Z" />
        <Path opacity={0.2} d="m178 76 14-8h112l22-14h64v22Z" />
      </G>
    </Svg>
  );
}

export function SignInHeader(): ReactNode {
  const { t, i18n } = useTranslation();
  const { organisationName } = useServices().config;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = useKeyboardTop() !== undefined || height / fontScale < MIN_ARTWORK_WINDOW_HEIGHT;
  const appName = (
    <Text
      role="heading"
      aria-level={1}
      variant={isCompact ? 'titleLarge' : 'display'}
      color="onHeader"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      Kshetra
    </Text>
  );

  if (isCompact) {
    return (
      <HeaderFrame>
        <Row justify="space-between" isWrapping style={styles.compactBar}>
          <Row>
            <Logo size={36} />
            {appName}
          </Row>
          <LanguageControl background="header" />
        </Row>
      </HeaderFrame>
    );
  }
  return (
    <HeaderFrame>
      <Row justify="flex-end" style={styles.compactBar}>
        <LanguageControl background="header" />
      </Row>
      <Column style={styles.brand}>
        <Logo size={76} />
        <Column gap="none">
          <Row gap="md" align="baseline">
            {appName}
            <Text variant="headline" weight="regular" color="onHeaderSecondary">
              क्षेत्र
            </Text>
          </Row>
          <Text color="onHeaderSecondary">
            {joinDetails(t('auth.tagline'), organisationName[i18n.language as Language])}
          </Text>
        </Column>
      </Column>
      <QuarryArtwork />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  compactBar: { paddingHorizontal: layout.screenPadding, paddingVertical: spacing.sm },
  brand: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.xxl },
});
