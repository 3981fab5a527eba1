import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKLIST_RESULTS, computeComplianceScore, countResults } from '@domain/inspections';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { RESULT_APPEARANCES } from '../appearances';
import { describeScore } from '../presentation';
import { ScoreRing } from './ScoreRing';

export function ScoreCard({ checklist }: { checklist: { result: string }[] }): ReactNode {
  const { t } = useTranslation();
  const counts = countResults(checklist);
  return (
    <Card>
      <CardSection>
        <Row gap="lg">
          <ScoreRing score={computeComplianceScore(checklist)} size="card" />
          <Column gap="xs" isFlexible>
            <Column gap="none">
              <Text variant="titleMedium">{t('inspections.score')}</Text>
              <Text variant="bodySmall" color="textTertiary">
                {describeScore(t, checklist)}
              </Text>
            </Column>
            <Row gap="xs" isWrapping>
              {CHECKLIST_RESULTS.map((result) => (
                <StatusChip
                  key={result}
                  label={`${counts[result]} ${t(`inspections.results.${result}`)}`}
                  {...RESULT_APPEARANCES[result]}
                />
              ))}
            </Row>
          </Column>
        </Row>
      </CardSection>
    </Card>
  );
}
