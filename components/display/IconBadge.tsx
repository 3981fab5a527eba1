import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getContainerColor, type Tone } from '@/theme/colors';
import { radius } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { Icon, type IconComponent } from './Icon';

const SIZES = {
  row: { edge: 40, icon: 'row', borderRadius: radius.iconContainer },
  tile: { edge: 36, icon: 'control', borderRadius: radius.iconContainer },
  marker: { edge: 28, icon: 'inline', borderRadius: radius.round },
  hero: { edge: 96, icon: 'hero', borderRadius: radius.round },
} as const;

interface IconBadgeProps {
  icon: IconComponent;
  tone: Tone;
  isSolid?: boolean;
  size?: keyof typeof SIZES;
}

export function IconBadge({ icon, tone, isSolid = false, size = 'row' }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { edge, icon: glyphSize, borderRadius } = SIZES[size];
  const backgroundColor = colors[isSolid ? tone : getContainerColor(tone)];
  return (
    <View
      style={{
        width: edge,
        height: edge,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={glyphSize} color={isSolid ? 'onSolid' : tone} />
    </View>
  );
}
