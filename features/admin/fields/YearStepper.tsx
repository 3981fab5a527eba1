import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Text } from '@/components/display/Text';
import { IconButton } from '@/components/forms/IconButton';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';

export function YearStepper({ year, onChange }: { year: number; onChange(year: number): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between">
        <IconButton
          icon={ArrowLeftSLine}
          color="primary"
          label={t('admin.previousYear')}
          onPress={() => onChange(year - 1)}
        />
        <Text variant="titleMedium" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ArrowRightSLine}
          color="primary"
          label={t('admin.nextYear')}
          onPress={() => onChange(year + 1)}
        />
      </Row>
    </Card>
  );
}
