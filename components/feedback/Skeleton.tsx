import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Card, CardSection } from '../layout/Card';

const ROW_COUNT = 4;
const LINE_WIDTHS = ['35%', '80%', '55%'] as const;

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="progressbar" accessible aria-label={t('states.loading')}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <CardSection key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </CardSection>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  line: { height: 14, borderRadius: radius.statusChip, backgroundColor: colors.surfaceMuted },
}));
