import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { logoColors } from '@/theme/colors';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={logoColors.tile} />
      <G fill="none" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M17 59h15l10 10h12l10-10h15" stroke={logoColors.upperLine} />
        <Path d="M17 70h10.5l10 10h21l10-10H79" stroke={logoColors.lowerLine} />
      </G>
      <Path
        fill={logoColors.pin}
        fillRule="evenodd"
        d="M48 13a18 18 0 0 1 18 18c0 10.5-10 21.5-16.3 29a2.2 2.2 0 0 1-3.4 0C40 52.5 30 41.5 30 31a18 18 0 0 1 18-18Zm0 10-8 8 8 8 8-8Z"
      />
    </Svg>
  );
}
