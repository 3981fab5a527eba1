import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import type { MapProps } from '@/services/device/types';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeContext';
import { PositionPlot } from './plot/PositionPlot';

/** The platform's map where it can load tiles, and the position plot elsewhere. Renders nothing without a marker. */
export function PositionMap({ height, ...mapProps }: MapProps & { height: number }): ReactNode {
  const { colors } = useTheme();
  const { TileMap } = useServices().device;
  const isOnline = useAppSelector(selectIsOnline);
  if (mapProps.markers.length === 0) return null;
  return (
    <Card style={{ height, backgroundColor: colors.plotBackground }}>
      {TileMap && isOnline ? <TileMap {...mapProps} /> : <PositionPlot {...mapProps} />}
    </Card>
  );
}
