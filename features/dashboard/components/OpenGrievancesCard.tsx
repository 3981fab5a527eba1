import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AlarmWarningLine from 'react-native-remix-icon/src/icons/AlarmWarningLine';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import FeedbackLine from 'react-native-remix-icon/src/icons/FeedbackLine';
import Progress4Line from 'react-native-remix-icon/src/icons/Progress4Line';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import UserFollowLine from 'react-native-remix-icon/src/icons/UserFollowLine';
import { Icon } from '@/components/display/Icon';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Dashboard } from '@/services/api/generated';
import { layout, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { formatCount, joinDetails } from '@/utils/text';
import { openList, type OfficeFilter } from '../openList';
import { TotalRow } from './TotalRow';

const OPEN_STATUSES = ['Submitted', 'Assigned', 'InProgress', 'Reopened'] as const;
const STATUS_APPEARANCES = {
  Submitted: { icon: SendPlaneLine, tone: 'neutral' },
  Assigned: { icon: UserFollowLine, tone: 'primary' },
  InProgress: { icon: Progress4Line, tone: 'accent' },
  Reopened: { icon: ArrowGoBackLine, tone: 'warning' },
} as const;

export function OpenGrievancesCard({ dashboard, office }: { dashboard: Dashboard; office: OfficeFilter }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { openGrievancesByStatus: counts, overdueGrievanceCount } = dashboard;
  return (
    <Card>
      <CardSection style={styles.section}>
        <TotalRow
          icon={FeedbackLine}
          title={t('dashboard.openGrievances')}
          count={dashboard.openGrievanceCount}
          onPress={() => openList('/grievances', { status: 'Open', ...office })}
        />
        <Row aria-hidden gap="xxs" align="stretch" style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
          {OPEN_STATUSES.filter((status) => counts[status] > 0).map((status) => (
            <View
              key={status}
              style={{ flex: counts[status], backgroundColor: colors[STATUS_APPEARANCES[status].tone] }}
            />
          ))}
        </Row>
        <Row gap="xs" isWrapping>
          {OPEN_STATUSES.map((status) => (
            <Touchable
              key={status}
              aria-label={joinDetails(t(`grievances.statuses.${status}`), formatCount(counts[status]))}
              onPress={() => openList('/grievances', { status, ...office })}
              style={[styles.status, isLargeText && styles.halfWidth]}
            >
              <Row gap="xs">
                <Icon
                  icon={STATUS_APPEARANCES[status].icon}
                  size="inline"
                  isInline
                  color={STATUS_APPEARANCES[status].tone}
                />
                <Text variant="titleSmall">{formatCount(counts[status])}</Text>
              </Row>
              <Text variant="caption" color="textTertiary">
                {t(`grievances.statuses.${status}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </CardSection>
      {overdueGrievanceCount > 0 && (
        <Touchable onPress={() => openList('/grievances', { status: 'Overdue', ...office })}>
          <Row justify="space-between" style={styles.overdue}>
            <IconText icon={AlarmWarningLine} color="danger" weight="semibold">
              {t('dashboard.overdueCount', { total: overdueGrievanceCount })}
            </IconText>
            <Icon icon={ArrowRightSLine} color="textTertiary" />
          </Row>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.sm },
  bar: { height: 8, overflow: 'hidden', borderRadius: radius.round },
  overdue: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: layout.rowPaddingHorizontal },
  status: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  halfWidth: { flexBasis: '45%' },
});
