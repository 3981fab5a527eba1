import type { ReactNode } from 'react';
import { useBreakdownAlerts } from './useBreakdownAlerts';
import { usePositionUpdates } from './usePositionUpdates';

export function FleetBackground(): ReactNode {
  usePositionUpdates();
  useBreakdownAlerts();
  return null;
}
