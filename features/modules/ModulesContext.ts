import { createContext, use } from 'react';
import type { Permission } from '@/services/api/generated';
import type { AppModule } from './types';

export const ModulesContext = createContext<AppModule[]>([]);

export function useModules(): AppModule[] {
  return use(ModulesContext);
}

/** Accepts a route name (`grievances/[id]`) or a link (`/grievances?status=Open`). A route of no module is open to all. */
export function canOpenRoute(modules: AppModule[], permissions: Permission[], route: string): boolean {
  const path = `${route.replace(/^\/|\?.*/g, '')}/`;
  const [rule] = modules
    .flatMap((module) => Object.entries(module.routePermissions))
    .filter(([prefix]) => path.startsWith(`${prefix}/`))
    .sort(([leftPrefix], [rightPrefix]) => rightPrefix.length - leftPrefix.length);
  return !rule || rule[1].some((permission) => permissions.includes(permission));
}
