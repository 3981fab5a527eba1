import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/display/ListRow';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { SiteScore } from '@/services/api/generated';
import { ScoreRing } from './ScoreRing';

export function EarlierScores({ scores }: { scores: SiteScore[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, toDate } = useDateFormatter();
  if (scores.length === 0) return null;
  return (
    <Section title={t('inspections.earlierScores')}>
      <Card>
        {scores.map(({ id, completedAt, complianceScore, inspectorName }) => (
          <ListRow
            key={id}
            title={formatDate(toDate(completedAt))}
            subtitle={inspectorName}
            leading={<ScoreRing score={complianceScore} size="row" />}
            onPress={() => router.push(`/inspections/${id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
