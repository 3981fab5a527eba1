import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { RecordPhotos } from '@/features/photos/RecordPhotos';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Inspection } from '@/services/api/generated';
import { RESULT_APPEARANCES } from '../appearances';
import { getItemText } from '../presentation';
import { ScoreCard } from './ScoreCard';

export function RecordedFindings({ inspection }: { inspection: Inspection }): ReactNode {
  const { id, checklist, remarks, photoUrls } = inspection;
  const { t, i18n } = useTranslation();
  const ItemLayout = useIsLargeText() ? Column : Row;
  return (
    <>
      <ScoreCard checklist={checklist} />
      <Section title={t('inspections.checklist')}>
        <Card>
          {checklist.map((entry, index) => (
            <CardSection key={index}>
              <ItemLayout gap="sm" align="flex-start" justify="space-between">
                <Text>{getItemText(entry, i18n.language)}</Text>
                <StatusChip label={t(`inspections.results.${entry.result}`)} {...RESULT_APPEARANCES[entry.result]} />
              </ItemLayout>
            </CardSection>
          ))}
        </Card>
      </Section>
      <Section title={t('inspections.remarks')}>
        <Card>
          <CardSection>
            <Text color={remarks ? 'textSecondary' : 'textTertiary'} selectable>
              {remarks || t('inspections.noRemarks')}
            </Text>
            <RecordPhotos recordId={id} photoUrls={photoUrls} />
          </CardSection>
        </Card>
      </Section>
    </>
  );
}
