import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AlertLine from 'react-native-remix-icon/src/icons/AlertLine';
import FeedbackLine from 'react-native-remix-icon/src/icons/FeedbackLine';
import QrScan2Line from 'react-native-remix-icon/src/icons/QrScan2Line';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import SurveyLine from 'react-native-remix-icon/src/icons/SurveyLine';
import { Icon } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import type { Appearance } from '@/components/display/StatusChip';
import { Spinner } from '@/components/feedback/Spinner';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { XLSX_MIME_TYPE } from '@/features/files/fileThunks';
import { useFileSharing } from '@/features/files/useFileSharing';
import type { DateRange, ExportKind } from '@/services/api/generated';
import { useRangeLabel } from '../useRangeLabel';

const APPEARANCES: Record<ExportKind, Appearance> = {
  grievances: { icon: FeedbackLine, tone: 'primary' },
  inspections: { icon: SurveyLine, tone: 'success' },
  breakdowns: { icon: AlertLine, tone: 'danger' },
  verifications: { icon: QrScan2Line, tone: 'primary' },
};

interface ExportSectionProps {
  range: DateRange;
  officeId: string | undefined;
}

function ExportRow({ kind, range, officeId }: ExportSectionProps & { kind: ExportKind }): ReactNode {
  const { t } = useTranslation();
  const { shareApiFile, isSharing } = useFileSharing();

  function shareExport(): void {
    if (isSharing) return;
    void shareApiFile({
      url: `/exports/${kind}`,
      params: { ...range, officeId },
      fileName: `${kind}_${range.from}_${range.to}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
    });
  }

  return (
    <ListRow
      leading={<IconBadge {...APPEARANCES[kind]} />}
      title={t(`dashboard.exports.${kind}.title`)}
      subtitle={isSharing ? t('dashboard.exporting') : t(`dashboard.exports.${kind}.subtitle`)}
      trailing={isSharing ? <Spinner /> : <Icon icon={ShareLine} color="primary" />}
      onPress={shareExport}
    />
  );
}

export function ExportSection(props: ExportSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboard.exportTitle')} accessory={useRangeLabel(props.range)}>
      <Card>
        {(Object.keys(APPEARANCES) as ExportKind[]).map((kind) => (
          <ExportRow key={kind} kind={kind} {...props} />
        ))}
      </Card>
    </Section>
  );
}
