import type { Role } from '@/services/api/generated';

export const ROLES: Role[] = ['employee', 'driver', 'official', 'checkpost', 'admin'];

/** Choosing `checkpost` or `admin` also selects `official`, which can be removed again afterwards. */
export function toggleRole(roles: Role[], role: Role): Role[] {
  if (roles.includes(role)) return roles.filter((selectedRole) => selectedRole !== role);
  const addedRoles: Role[] = role === 'checkpost' || role === 'admin' ? [role, 'official'] : [role];
  return ROLES.filter((knownRole) => roles.includes(knownRole) || addedRoles.includes(knownRole));
}
