import type { Route } from './http/route.ts';
import { adminRoutes } from './modules/admin/routes.ts';
import { apiKeyRoutes } from './modules/api-keys/routes.ts';
import { auditRoutes } from './modules/audit/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { breakdownRoutes } from './modules/breakdowns/routes.ts';
import { checklistTemplateRoutes } from './modules/checklist-templates/routes.ts';
import { checkpostRoutes } from './modules/checkposts/routes.ts';
import { dashboardRoutes } from './modules/dashboard/routes.ts';
import { etpRoutes } from './modules/etp/routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { grievanceRoutes } from './modules/grievances/routes.ts';
import { holidayRoutes } from './modules/holidays/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { inspectionRoutes } from './modules/inspections/routes.ts';
import { leaveRoutes } from './modules/leave/routes.ts';
import { leaveBalanceRoutes } from './modules/leave-balances/routes.ts';
import { leaveTypeRoutes } from './modules/leave-types/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { ocrRoutes } from './modules/ocr/routes.ts';
import { officeRoutes } from './modules/offices/routes.ts';
import { photoRoutes } from './modules/photos/routes.ts';
import { createSystemRoutes } from './modules/system/routes.ts';
import { temporaryPasswordRoutes } from './modules/temporary-passwords/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { adminVehicleRoutes } from './modules/vehicles/admin-routes.ts';
import { vehicleRoutes } from './modules/vehicles/routes.ts';

export const routes: Route[] = [
  ...createSystemRoutes(() => routes),
  ...authRoutes,
  ...homeRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...ocrRoutes,
  ...etpRoutes,
  ...checkpostRoutes,
  ...apiKeyRoutes,
  ...grievanceRoutes,
  ...inspectionRoutes,
  ...checklistTemplateRoutes,
  ...leaveRoutes,
  ...leaveTypeRoutes,
  ...leaveBalanceRoutes,
  ...holidayRoutes,
  ...dashboardRoutes,
  ...exportRoutes,
  ...officeRoutes,
  ...temporaryPasswordRoutes,
  ...importRoutes,
  ...vehicleRoutes,
  ...breakdownRoutes,
  ...adminVehicleRoutes,
  ...userRoutes,
  ...auditRoutes,
  ...adminRoutes,
];
