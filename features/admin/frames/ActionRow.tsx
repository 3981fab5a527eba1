import { useState, type ReactNode } from 'react';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import type { Appearance } from '@/components/display/StatusChip';

interface ActionRowProps extends Appearance {
  title: string;
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Returns the sheet that confirms the action. */
  renderSheet(closeSheet: () => void): ReactNode;
}

export function ActionRow({ icon, tone, renderSheet, ...rowProps }: ActionRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} leading={<IconBadge icon={icon} tone={tone} />} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
