import type { ReactNode } from 'react';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Column, Row } from '../layout/Stack';
import { Text } from './Text';

/** A label with its value at the end of the line, or under it when the text is large. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  if (useIsLargeText())
    return (
      <Column gap="none">
        <Text color="textTertiary">{label}</Text>
        <Text weight="medium" selectable>
          {value}
        </Text>
      </Column>
    );
  return (
    <Row gap="lg" align="flex-start">
      <Text color="textTertiary">{label}</Text>
      <Text weight="medium" align="right" isFlexible selectable>
        {value}
      </Text>
    </Row>
  );
}
