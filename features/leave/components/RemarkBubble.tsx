import type { ReactNode } from 'react';
import { Bubble } from '@/components/display/Bubble';
import { Text } from '@/components/display/Text';

export function RemarkBubble({ remark }: { remark: string | null }): ReactNode {
  if (!remark) return null;
  return (
    <Bubble>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>{`“${remark}”`}</Text>
    </Bubble>
  );
}
