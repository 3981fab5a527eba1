import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import type { Destination } from './types';

export function DestinationRow({
  destination: { title, subtitle, icon, tone, href },
}: {
  destination: Destination;
}): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleLineCount={2}
      leading={<IconBadge icon={icon} tone={tone} />}
      onPress={() => router.push(href)}
    />
  );
}
