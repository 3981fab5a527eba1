import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { HomeSummary } from '@/services/api/generated';
import { useProfile } from '../auth/useProfile';
import { canOpenRoute, useModules } from './ModulesContext';
import type { AppModule, Destination, HomeContext, HomeTile } from './types';

export function useHomeContext(summary: HomeSummary | undefined): HomeContext {
  const { t } = useTranslation();
  return { t, dates: useDateFormatter(), profile: useProfile(), summary };
}

function filterPermitted<Item extends Destination>(
  items: Item[],
  modules: AppModule[],
  { profile }: HomeContext,
): Item[] {
  return items.filter(({ href }) =>
    canOpenRoute(modules, profile.permissions, typeof href === 'string' ? href : href.pathname),
  );
}

/** Returns the tiles of the modules that the user may open. */
export function useHomeTiles(summary: HomeSummary | undefined): HomeTile[] {
  const modules = useModules();
  const context = useHomeContext(summary);
  const tiles = modules.flatMap((module) => module.getHomeTiles(context));
  return filterPermitted(tiles, modules, context);
}

export function useHomeShortcuts(): Destination[] {
  const modules = useModules();
  const context = useHomeContext(undefined);
  const shortcuts = modules.flatMap((module) => module.getShortcuts?.(context) ?? []);
  return filterPermitted(shortcuts, modules, context);
}
