import type { ReactNode } from 'react';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Column, Row } from './Stack';

interface TitleRowProps {
  accessory: ReactNode;
  /** `center` suits a title of one line with an accessory that has an icon. */
  align?: 'baseline' | 'center';
  children: ReactNode;
}

/** A title with a short accessory, such as a time, at the end of its first line, or under it when the text is large. */
export function TitleRow({ accessory, align = 'baseline', children }: TitleRowProps): ReactNode {
  if (useIsLargeText())
    return (
      <Column gap="none">
        {children}
        <Row>{accessory}</Row>
      </Column>
    );
  return (
    <Row align={align}>
      <Column isFlexible>{children}</Column>
      {accessory}
    </Row>
  );
}
