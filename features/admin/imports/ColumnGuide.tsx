import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import { getImportColumns, type ImportColumn, type ImportKind } from '@domain/imports';
import { Icon } from '@/components/display/Icon';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { Card, CardSection } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { XLSX_MIME_TYPE } from '@/features/files/fileThunks';
import { useFileSharing } from '@/features/files/useFileSharing';

function ColumnRow({ header, example, isKey, isOptional }: ImportColumn): ReactNode {
  const { t } = useTranslation();
  return (
    <CardSection>
      <Row justify="space-between" isWrapping>
        <Row gap="xs">
          <Text variant="titleSmall">{header}</Text>
          {isKey && <Icon icon={Key2Line} size="inline" color="primary" />}
          {isOptional && (
            <Text variant="caption" color="textTertiary">
              {t('imports.optional')}
            </Text>
          )}
        </Row>
        <Text variant="bodySmall" color="textTertiary">
          {example}
        </Text>
      </Row>
    </CardSection>
  );
}

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const { shareApiFile, isSharing } = useFileSharing();
  const columns = Object.values(getImportColumns(kind));
  const keyColumns = columns.flatMap(({ header, isKey }) => (isKey ? [header] : [])).join(' + ');
  const template = {
    url: `/admin/imports/${kind}/template`,
    fileName: `${kind}-template.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
  return (
    <>
      <Banner message={t(`imports.kinds.${kind}.hint`)}>
        <Button
          label={t('imports.shareTemplate')}
          icon={ShareLine}
          variant="outline"
          isCompact
          isBusy={isSharing}
          onPress={() => shareApiFile(template)}
        />
      </Banner>
      <Section title={t('imports.columns')} accessory={t('imports.example')}>
        <Card>
          {columns.map((column) => (
            <ColumnRow key={column.header} {...column} />
          ))}
        </Card>
        <IconText icon={Key2Line}>{t('imports.keyHint', { keyColumns })}</IconText>
      </Section>
    </>
  );
}
