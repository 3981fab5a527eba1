import type { ReactNode } from 'react';
import { Row } from '../layout/Stack';
import { Text } from './Text';

/** A label with its value at the end of the line. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap="lg" align="flex-start">
      <Text color="textTertiary">{label}</Text>
      <Text weight="medium" align="right" isFlexible selectable>
        {value}
      </Text>
    </Row>
  );
}
