import { adminModule } from '@/features/admin/module';
import { dashboardModule } from '@/features/dashboard/module';
import { etpModule } from '@/features/etp/module';
import { fleetModule } from '@/features/fleet/module';
import { grievancesModule } from '@/features/grievances/module';
import { inspectionsModule } from '@/features/inspections/module';
import { leaveModule } from '@/features/leave/module';
import type { AppModule } from '@/features/modules/types';

/** Home shows the tiles in this order. */
export const MODULES: AppModule[] = [
  etpModule,
  grievancesModule,
  inspectionsModule,
  leaveModule,
  fleetModule,
  dashboardModule,
  adminModule,
];
