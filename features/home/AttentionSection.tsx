import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/forms/TextButton';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { DestinationRow } from '../modules/DestinationRow';
import type { AttentionItem } from '../modules/types';

const COLLAPSED_ROW_COUNT = 3;

function getUrgency({ isEmergency, tone }: AttentionItem): number {
  return isEmergency ? 3 : ['warning', 'danger'].indexOf(tone) + 1;
}

/** Lists the most urgent items first, and collapses a long list so that the tiles stay in view. */
export function AttentionSection({ items }: { items: AttentionItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const sortedItems = [...items].sort((left, right) => getUrgency(right) - getUrgency(left));
  // The button takes the height of a row, so it never replaces just one.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Section title={t('home.attention')}>
      <Card>
        {(isCollapsed ? sortedItems.slice(0, COLLAPSED_ROW_COUNT) : sortedItems).map((item) => (
          <DestinationRow key={item.title} destination={item} />
        ))}
        {isCollapsed && (
          <TextButton
            label={t('home.showMore', { hiddenCount: items.length - COLLAPSED_ROW_COUNT })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
