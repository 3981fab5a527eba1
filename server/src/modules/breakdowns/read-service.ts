import type { RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { hasPermission, resolveOfficeFilter } from '../auth/permissions.ts';
import { getOffice } from '../offices/service.ts';
import { listPhotoUrls } from '../photos/queries.ts';
import { countVehiclesByStatus } from '../vehicles/queries.ts';
import { getVisibleBreakdown, listAllowedActions } from './access.ts';
import { countBreakdowns, listMessages, selectBreakdownPage, type BreakdownRow } from './queries.ts';
import type { Breakdown, BreakdownQuery, BreakdownSummary, FleetOverview } from './schemas.ts';

function toBreakdownSummary({ user }: RequestContext, row: BreakdownRow): BreakdownSummary {
  const { previousVehicleStatus, ...fields } = row;
  return { ...fields, allowedActions: listAllowedActions(user, row) };
}

export function getBreakdown(context: RequestContext, id: string): Breakdown {
  const row = getVisibleBreakdown(context, id);
  const office = getOffice(context, row.officeId);
  return {
    ...toBreakdownSummary(context, row),
    officePhone: office.phone,
    officeLat: office.lat,
    officeLng: office.lng,
    photoUrls: listPhotoUrls(context.database, id),
    messages: listMessages(context.database, id),
  };
}

export function listBreakdowns(context: RequestContext, query: BreakdownQuery): Page<BreakdownSummary> {
  const { database, user } = context;
  const isOwnList =
    !hasPermission(user, 'fleet.manage') || (query.view === 'mine' && hasPermission(user, 'vehicle.drive'));
  const scope = isOwnList ? { driverId: user.id } : { officeId: resolveOfficeFilter(user, query.officeId) };
  return mapPage(selectBreakdownPage(database, { ...query, ...scope }), (row) => toBreakdownSummary(context, row));
}

export function getFleetOverview(context: RequestContext): FleetOverview {
  const officeId = resolveOfficeFilter(context.user);
  const vehicleCounts = Object.values(countVehiclesByStatus(context.database, officeId));
  return {
    vehicleCount: vehicleCounts.reduce((total, count) => total + count),
    openBreakdownCount: countBreakdowns(context.database, { status: 'Open', officeId }),
    latestBreakdown: listBreakdowns(context, { status: 'Open', limit: 1 }).items[0] ?? null,
  };
}
