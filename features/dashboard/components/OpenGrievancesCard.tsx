import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { MODULE_APPEARANCE, OVERDUE_APPEARANCE, STATUS_APPEARANCES } from '@/features/grievances/appearances';
import type { Dashboard } from '@/services/api/generated';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { joinDetails } from '@/utils/text';
import { formatCount } from '../figures';
import { openList, type OfficeFilter } from '../openList';
import { TotalRow } from './TotalRow';

const OPEN_STATUSES = ['Submitted', 'Assigned', 'InProgress', 'Reopened'] as const;
const APPEARANCES = { ...STATUS_APPEARANCES, Overdue: OVERDUE_APPEARANCE };

export function OpenGrievancesCard({ dashboard, office }: { dashboard: Dashboard; office: OfficeFilter }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const counts = { ...dashboard.openGrievancesByStatus, Overdue: dashboard.overdueGrievanceCount };
  return (
    <Card>
      <CardSection style={styles.section}>
        <TotalRow
          icon={MODULE_APPEARANCE.icon}
          title={t('dashboard.openGrievances')}
          count={dashboard.openGrievanceCount}
          onPress={() => openList('/grievances', { status: 'Open', ...office })}
        />
        <Row aria-hidden gap="xxs" align="stretch" style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
          {OPEN_STATUSES.filter((status) => counts[status] > 0).map((status) => (
            <View key={status} style={{ flex: counts[status], backgroundColor: colors[APPEARANCES[status].tone] }} />
          ))}
        </Row>
        <Row gap="xs" isWrapping>
          {[...OPEN_STATUSES, 'Overdue' as const].map((status) => (
            <Touchable
              key={status}
              aria-label={joinDetails(t(`grievances.statuses.${status}`), formatCount(counts[status]))}
              onPress={() => openList('/grievances', { status, ...office })}
              style={styles.status}
            >
              <Row gap="xs">
                <Icon icon={APPEARANCES[status].icon} size="inline" color={APPEARANCES[status].tone} />
                <Text variant="titleSmall">{formatCount(counts[status])}</Text>
              </Row>
              <Text variant="caption" color="textTertiary">
                {t(`grievances.statuses.${status}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.sm },
  bar: { height: 8, overflow: 'hidden', borderRadius: radius.round },
  status: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
