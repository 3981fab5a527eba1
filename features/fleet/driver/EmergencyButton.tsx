import type { ReactNode } from 'react';
import { View } from 'react-native';
import AlertLine from 'react-native-remix-icon/src/icons/AlertLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Column } from '@/components/layout/Stack';
import { controlHeight, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';

// The button is pinned above the tab bar, and at 200% it would fill a small screen.
const MAX_FONT_SCALE = 1.3;

export function EmergencyButton({
  title,
  subtitle,
  onPress,
}: {
  title: string;
  subtitle: string;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <View style={styles.badge}>
        <Icon icon={AlertLine} size="navigation" color="danger" />
      </View>
      <Column gap="none" isFlexible>
        <Text variant="titleLarge" weight="bold" color="onSolid" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text weight="medium" color="onSolid" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      </Column>
      <Icon icon={ArrowRightSLine} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeight.buttonEmergency,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  badge: { padding: spacing.md, borderRadius: radius.round, backgroundColor: colors.onSolid },
}));
