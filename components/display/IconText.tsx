import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Stack';
import { Icon, type IconComponent } from './Icon';
import { Text, type TextProps } from './Text';

/** One line of metadata after a small icon. */
export function IconText({ icon, color = 'textTertiary', ...props }: TextProps & { icon: IconComponent }): ReactNode {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon icon={icon} size="inline" color={color} isInline />
      <Text variant="bodySmall" color={color} {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
