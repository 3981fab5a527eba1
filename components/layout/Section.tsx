import type { ReactNode } from 'react';
import { Text } from '../display/Text';
import { Column, Row } from './Stack';

interface SectionProps {
  title: string;
  /** Shown at the end of the heading line. A string is styled as a note. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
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
