import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Text } from '../display/Text';
import { Column, Row } from './Stack';

interface SectionProps {
  ref?: Ref<View>;
  title: string;
  /** Shown at the end of the heading line. A string is styled as a note. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ ref, title, accessory, children }: SectionProps): ReactNode {
  return (
    <Column ref={ref} gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="titleMedium" color="primary" role="heading" aria-level={2}>
          {title}
        </Text>
        {typeof accessory === 'string' ? (
          <Text variant="bodySmall" color="textTertiary">
            {accessory}
          </Text>
        ) : (
          accessory
        )}
      </Row>
      {children}
    </Column>
  );
}
