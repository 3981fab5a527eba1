import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

export function Spinner({ size, color = 'primary' }: { size?: 'large'; color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('states.loading')} size={size} color={colors[color]} />;
}
