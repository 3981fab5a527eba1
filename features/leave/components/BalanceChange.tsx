import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowRightLine from 'react-native-remix-icon/src/icons/ArrowRightLine';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Stack';

interface BalanceChangeProps {
  balance: number;
  days: number;
  /** Given when a request covers several years. */
  year?: number;
  isLarge?: boolean;
}

/** `10 → 6 days` */
export function BalanceChange({ balance, days, year, isLarge = false }: BalanceChangeProps): ReactNode {
  const { t } = useTranslation();
  const remainingDays = balance - days;
  return (
    <Row gap="xs" isWrapping>
      <Text variant={isLarge ? 'bodyLarge' : 'bodyMedium'} color="textTertiary">
        {year ? `${year}: ${balance}` : balance}
      </Text>
      <Icon icon={ArrowRightLine} size="inline" isInline color="textTertiary" />
      <Text variant={isLarge ? 'headline' : 'label'} color={remainingDays < 0 ? 'danger' : 'textPrimary'}>
        {t('leave.dayCount', { count: remainingDays })}
      </Text>
    </Row>
  );
}
