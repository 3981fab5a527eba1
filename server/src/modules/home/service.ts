import type { RequestContext } from '../../context.ts';
import { getAdminOverview } from '../admin/service.ts';
import { hasPermission } from '../auth/permissions.ts';
import { getEtpOverview } from '../etp/list-service.ts';
import { getFleetOverview } from '../breakdowns/read-service.ts';
import { getGrievanceOverview } from '../grievances/list-service.ts';
import { getInspectionOverview } from '../inspections/list-service.ts';
import { getApprovalOverview, getLeaveOverview } from '../leave/list-service.ts';
import { getVehicle } from '../vehicles/service.ts';
import type { HomeSummary } from './schemas.ts';

export function getHomeSummary(context: RequestContext): HomeSummary {
  const { user } = context;
  return {
    admin: hasPermission(user, 'admin.manage') ? getAdminOverview(context) : null,
    etp: getEtpOverview(context),
    fleet: hasPermission(user, 'fleet.manage') ? getFleetOverview(context) : null,
    ownVehicle: hasPermission(user, 'vehicle.drive') && user.vehicleId ? getVehicle(context, user.vehicleId) : null,
    grievances: hasPermission(user, 'grievances.raise') ? getGrievanceOverview(context) : null,
    inspections: hasPermission(user, 'inspections.manage') ? getInspectionOverview(context) : null,
    leave: hasPermission(user, 'leave.request') ? getLeaveOverview(context) : null,
    approvals: hasPermission(user, 'leave.approve') ? getApprovalOverview(context) : null,
  };
}
