import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MapPinLine from 'react-native-remix-icon/src/icons/MapPinLine';
import { MINUTE_MS } from '@domain/time';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { HeaderFrame } from '@/components/layout/Header';
import { Column, Row } from '@/components/layout/Stack';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { layout, MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { getFirstName, getInitials } from '@/utils/text';
import { useProfile } from '../auth/useProfile';

function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fullName, officeName } = useProfile();
  const { formatPattern, formatTime, getNow, getToday } = useDateFormatter();
  useCurrentTime(MINUTE_MS);
  return (
    <HeaderFrame>
      <Row gap="md" style={styles.bar}>
        <Column gap="xxs" isFlexible>
          <Text variant="bodySmall" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {formatPattern(getToday(), 'EEEE, d MMMM')}
          </Text>
          <Text
            role="heading"
            aria-level={1}
            variant="headline"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t(`home.greeting.${getDayPeriod(formatTime(getNow()))}`, { name: getFirstName(fullName) })}
          </Text>
          <IconText
            icon={MapPinLine}
            color="onHeaderSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {officeName}
          </IconText>
        </Column>
        <Touchable aria-label={t('home.openProfile')} onPress={() => router.navigate('/profile')} style={styles.avatar}>
          <Text variant="titleMedium" color="header" allowFontScaling={false}>
            {getInitials(fullName)}
          </Text>
        </Touchable>
      </Row>
    </HeaderFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: layout.screenPadding },
  avatar: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onHeader,
  },
}));
