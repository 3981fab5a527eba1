import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AlertLine from 'react-native-remix-icon/src/icons/AlertLine';
import CheckboxMultipleLine from 'react-native-remix-icon/src/icons/CheckboxMultipleLine';
import SurveyLine from 'react-native-remix-icon/src/icons/SurveyLine';
import TimerLine from 'react-native-remix-icon/src/icons/TimerLine';
import { Row } from '@/components/layout/Stack';
import type { Dashboard } from '@/services/api/generated';
import { formatCount, joinDetails } from '@/utils/text';
import { formatDays, formatPercentage } from '../figures';
import { openList, type OfficeFilter } from '../openList';
import { useRangeLabel } from '../useRangeLabel';
import { FigureTile } from './FigureTile';

export function FigureTiles({ dashboard, office }: { dashboard: Dashboard; office: OfficeFilter }): ReactNode {
  const { t } = useTranslation();
  const { range, averageResolutionDays, complianceRate } = dashboard;
  const rangeLabel = useRangeLabel(range);
  return (
    <>
      <Row align="stretch" isWrapping>
        <FigureTile
          icon={TimerLine}
          tone="primary"
          value={formatDays(averageResolutionDays)}
          unit={averageResolutionDays === null ? '' : t('dashboard.units.days')}
          title={t('dashboard.averageResolution')}
          note={joinDetails(rangeLabel, t('dashboard.resolvedCount', { total: dashboard.resolvedGrievanceCount }))}
          onPress={() => openList('/grievances', { resolvedFrom: range.from, resolvedTo: range.to, ...office })}
        />
        <FigureTile
          icon={SurveyLine}
          tone="success"
          value={formatCount(dashboard.completedInspectionCount)}
          unit={t('dashboard.units.done')}
          title={t('dashboard.inspections')}
          note={joinDetails(
            rangeLabel,
            complianceRate !== null && t('dashboard.score', { score: formatPercentage(complianceRate) }),
          )}
          onPress={() => openList('/inspections', { view: 'all', status: 'Completed', ...range, ...office })}
        />
      </Row>
      <Row align="stretch" isWrapping>
        <FigureTile
          icon={CheckboxMultipleLine}
          tone="warning"
          value={formatCount(dashboard.pendingLeaveCount)}
          unit={t('dashboard.units.pending')}
          title={t('dashboard.leaveRequests')}
          note={t('dashboard.forYouToDecide')}
          onPress={() => openList('/leave/approvals')}
        />
        <FigureTile
          icon={AlertLine}
          tone="danger"
          value={formatCount(dashboard.activeBreakdownCount)}
          unit={t('dashboard.units.active')}
          title={t('dashboard.breakdowns')}
          note={t('dashboard.rightNow')}
          onPress={() => openList('/breakdowns', { status: 'Open', ...office })}
        />
      </Row>
    </>
  );
}
