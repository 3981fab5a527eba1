import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { translateError } from '@/i18n/errorMessages';
import type { ProblemCode, RowError } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

function translateCause(t: TFunction, { cause, limit, otherRow, problemCode }: RowError): string {
  if (problemCode) return translateError(t, { code: problemCode as ProblemCode });
  // A newer server may send a cause that this release does not know.
  return t(`imports.causes.${cause}`, { limit, otherRow, defaultValue: t('imports.causes.INVALID') });
}

export function RowErrorList({ rowErrors, errorCount }: { rowErrors: RowError[]; errorCount: number }): ReactNode {
  const { t } = useTranslation();
  const shownCount = rowErrors.length;
  return (
    <Section
      title={t('imports.errorCount', { count: errorCount })}
      accessory={shownCount < errorCount ? t('imports.firstErrors', { shownCount }) : undefined}
    >
      <Card>
        {rowErrors.map((rowError, index) => (
          <RowFrame key={index}>
            <Text variant="titleSmall">{joinDetails(t('imports.row', { row: rowError.row }), rowError.column)}</Text>
            {rowError.value ? (
              <Text color="danger" weight="medium" selectable>
                {rowError.value}
              </Text>
            ) : null}
            <Text variant="bodySmall" color="textSecondary">
              {translateCause(t, rowError)}
            </Text>
          </RowFrame>
        ))}
      </Card>
    </Section>
  );
}
