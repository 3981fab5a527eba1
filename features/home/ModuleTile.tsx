import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Column, Row } from '@/components/layout/Stack';
import { getContainerColor } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import type { HomeTile } from '../modules/types';

interface ModuleTileProps {
  tile: HomeTile;
  unreadCount?: number;
  /** Fills a row, with the icon beside the text. */
  isWide: boolean;
}

export function ModuleTile({ tile, unreadCount = 0, isWide }: ModuleTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const icon = <IconBadge icon={tile.icon} tone={tile.tone} size="tile" isSolid />;
  const title = <Text variant="titleSmall">{tile.title}</Text>;
  const badge = unreadCount > 0 && (
    <View style={styles.badge}>
      <Text variant="caption" weight="bold" color={tile.tone}>
        {t('home.newCount', { count: unreadCount })}
      </Text>
    </View>
  );
  return (
    <Touchable
      onPress={() => router.push(tile.href)}
      style={[
        styles.tile,
        isWide ? styles.wideTile : styles.narrowTile,
        { backgroundColor: colors[getContainerColor(tile.tone)] },
      ]}
    >
      {isWide && icon}
      <Column gap="none" isFlexible={isWide}>
        <Row align="flex-start" justify="space-between" isWrapping style={!isWide && styles.iconRow}>
          {isWide ? title : icon}
          {badge}
        </Row>
        {!isWide && title}
        <Text variant="bodySmall" color="textSecondary">
          {tile.subtitle}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radius.card },
  narrowTile: { flexBasis: '40%', minHeight: 106 },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconRow: { marginBottom: 6 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.round, backgroundColor: colors.surface },
}));
