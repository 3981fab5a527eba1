import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BroadcastLine from 'react-native-remix-icon/src/icons/BroadcastLine';
import { IconText } from '@/components/display/IconText';
import { selectIsLive } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { MAX_HEADER_FONT_SCALE, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';

/** Shown in the header while the socket is open. */
export function LiveBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useAppSelector(selectIsLive)) return null;
  return (
    <View style={styles.badge}>
      <IconText icon={BroadcastLine} color="onHeader" weight="semibold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t('fleet.board.live')}
      </IconText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.headerControl,
  },
}));
