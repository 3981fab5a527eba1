import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { Column, Row } from '@/components/layout/Stack';
import type { LeaveBalance } from '@/services/api/generated';
import { getContainerColor, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import { joinDetails } from '@/utils/text';

const TILE_TONES: Tone[] = ['primary', 'accent', 'success', 'secondary', 'warning', 'neutral'];
const MIN_TILE_WIDTH = 100;

function BalanceTile({ balance, tone }: { balance: LeaveBalance; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const { leaveTypeName, quota, used, pendingDays, available } = balance;
  const availablePercent = available > 0 ? (100 * available) / quota : 0;
  const usage = joinDetails(
    used > 0 && t('leave.usedCount', { days: used }),
    pendingDays > 0 && t('leave.pendingCount', { days: pendingDays }),
  );
  return (
    <Column
      accessible
      role="listitem"
      gap="xs"
      style={[styles.tile, { flexBasis, backgroundColor: colors[getContainerColor(tone)] }]}
    >
      <Text variant="bodySmall" weight="semibold" style={styles.name}>
        {leaveTypeName}
      </Text>
      <Row gap="xs" align="baseline" isWrapping>
        <Text variant="display" color={available < 0 ? 'danger' : tone}>
          {available}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('leave.ofQuota', { quota })}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${availablePercent}%`, backgroundColor: colors[tone] }]} />
      </View>
      <Text variant="caption" color="textSecondary">
        {usage || t('leave.noneUsed')}
      </Text>
    </Column>
  );
}

export function BalanceTiles({ balances }: { balances: LeaveBalance[] }): ReactNode {
  const { t } = useTranslation();
  if (balances.length === 0) return <Banner message={t('leave.noTypesMessage')} />;
  return (
    <Row role="list" align="stretch" isWrapping>
      {balances.map((balance, index) => (
        <BalanceTile key={balance.leaveTypeId} balance={balance} tone={TILE_TONES[index % TILE_TONES.length]!} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radius.card },
  // Keeps the figures of a row in line when only some names wrap.
  name: { flexGrow: 1 },
  track: { marginBottom: spacing.xs, borderRadius: radius.round, backgroundColor: colors.surface },
  bar: { height: 6, borderRadius: radius.round },
}));
