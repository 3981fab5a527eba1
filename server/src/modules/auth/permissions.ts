import type { Actor } from '../../context.ts';
import { ProblemError } from '../../http/problems.ts';

export const ROLES = ['employee', 'driver', 'official', 'checkpost', 'admin'] as const;

export const PERMISSIONS = [
  'grievances.raise',
  'grievances.handle',
  'leave.request',
  'leave.approve',
  'vehicle.drive',
  'fleet.manage',
  'inspections.manage',
  'etp.verify',
  'etp.review',
  'dashboard.view',
  'admin.manage',
] as const;

export type Role = (typeof ROLES)[number];
export type Permission = (typeof PERMISSIONS)[number];

const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  employee: ['grievances.raise', 'leave.request'],
  driver: ['vehicle.drive'],
  official: [
    'grievances.raise',
    'grievances.handle',
    'leave.approve',
    'inspections.manage',
    'fleet.manage',
    'etp.review',
    'dashboard.view',
  ],
  checkpost: ['etp.verify'],
  admin: ['admin.manage'],
};

export function getPermissions(roles: Role[]): Permission[] {
  return PERMISSIONS.filter((permission) => roles.some((role) => PERMISSIONS_BY_ROLE[role].includes(permission)));
}

export function hasPermission(user: Actor, permission: Permission): boolean {
  return user.permissions.includes(permission);
}

export function isOfficeInScope(user: Actor, officeId: string): boolean {
  return user.hasStatewideScope || user.officeId === officeId;
}

/** Returns the office to which an official's list is limited, which is none for the whole state. */
export function resolveOfficeFilter(user: Actor, requestedOfficeId?: string): string | undefined {
  if (requestedOfficeId && !isOfficeInScope(user, requestedOfficeId)) {
    throw new ProblemError('FORBIDDEN', `officeId ${requestedOfficeId} is outside the caller's scope.`);
  }
  return user.hasStatewideScope ? requestedOfficeId : user.officeId;
}
