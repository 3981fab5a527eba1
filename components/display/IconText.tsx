import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getTextStyle } from '@/theme/typography';
import { Column, Row } from '../layout/Stack';
import { Icon, type IconComponent } from './Icon';
import { Text, type TextProps } from './Text';

/** Metadata after a small icon, which stays beside the first line. */
export function IconText({
  icon,
  color = 'textTertiary',
  variant = 'bodySmall',
  ...props
}: TextProps & { icon: IconComponent }): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { lineHeight } = getTextStyle(variant, String(props.children));
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Column justify="center" style={{ height: lineHeight * fontScale }}>
        <Icon icon={icon} size="inline" color={color} isInline />
      </Column>
      <Text variant={variant} color={color} {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
