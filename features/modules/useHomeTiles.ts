import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { HomeSummary } from '@/services/api/generated';
import { useProfile } from '../auth/useProfile';
import { canOpenRoute, useModules } from './ModulesContext';
import type { HomeContext, HomeTile } from './types';

export function useHomeContext(summary: HomeSummary | undefined): HomeContext {
  const { t } = useTranslation();
  return { t, dates: useDateFormatter(), profile: useProfile(), summary };
}

/** Returns the tiles of the modules that the user may open. */
export function useHomeTiles(summary: HomeSummary | undefined): HomeTile[] {
  const modules = useModules();
  const context = useHomeContext(summary);
  return modules
    .flatMap((module) => module.getHomeTiles(context))
    .filter(({ href }) =>
      canOpenRoute(modules, context.profile.permissions, typeof href === 'string' ? href : href.pathname),
    );
}
