import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CHECKLIST_RESULTS, computeComplianceScore, countResults } from '@domain/inspections';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { RESULT_APPEARANCES } from '../appearances';
import { describeScore } from '../presentation';
import { ScoreRing } from './ScoreRing';

/** The window width in dp, divided by the font scale, from which the three counts fit beside the ring. */
const MIN_INLINE_COUNTS_WIDTH = 380;

export function ScoreCard({ checklist }: { checklist: { result: string }[] }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasInlineCounts = width / fontScale >= MIN_INLINE_COUNTS_WIDTH;
  const counts = countResults(checklist);
  const countChips = (
    <Row gap="xs" isWrapping>
      {CHECKLIST_RESULTS.map((result) => (
        <StatusChip
          key={result}
          label={`${counts[result]} ${t(`inspections.results.${result}`)}`}
          {...RESULT_APPEARANCES[result]}
        />
      ))}
    </Row>
  );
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
            {hasInlineCounts && countChips}
          </Column>
        </Row>
        {!hasInlineCounts && countChips}
      </CardSection>
    </Card>
  );
}
