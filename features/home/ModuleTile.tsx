import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Row } from '@/components/layout/Stack';
import { getContainerColor } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import type { HomeTile } from '../modules/types';

export function ModuleTile({ tile, unreadCount = 0 }: { tile: HomeTile; unreadCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => router.push(tile.href)}
      style={[styles.tile, { backgroundColor: colors[getContainerColor(tile.tone)] }]}
    >
      <Row align="flex-start" justify="space-between" isWrapping style={styles.topRow}>
        <IconBadge icon={tile.icon} tone={tile.tone} size="tile" isSolid />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" weight="bold" color={tile.tone}>
              {t('home.newCount', { count: unreadCount })}
            </Text>
          </View>
        )}
      </Row>
      <Text variant="titleSmall">{tile.title}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {tile.subtitle}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1, flexBasis: '40%', minHeight: 106, padding: spacing.md, borderRadius: radius.card },
  topRow: { marginBottom: 6 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.round, backgroundColor: colors.surface },
}));
