import ListCheck3 from 'react-native-remix-icon/src/icons/ListCheck3';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import type { AppModule, Destination, HomeContext } from '../modules/types';

function getAttentionItems({ t, summary }: HomeContext): Destination[] {
  const openSteps = summary?.admin?.setupSteps.filter((step) => !step.isDone) ?? [];
  const [nextStep] = openSteps;
  if (!nextStep) return [];
  return [
    {
      icon: ListCheck3,
      tone: 'warning',
      title: t('admin.setup.attention', { count: openSteps.length }),
      subtitle: t(`admin.setup.steps.${nextStep.name}.title`),
      href: '/admin',
    },
  ];
}

export const adminModule: AppModule = {
  routePermissions: { admin: ['admin.manage'] },
  getHomeTiles: ({ t, summary }) => [
    {
      icon: TeamLine,
      tone: 'neutral',
      title: t('admin.title'),
      subtitle: summary?.admin ? t('admin.userCount', { count: summary.admin.counts.users }) : t('admin.tileHint'),
      href: '/admin',
    },
  ],
  getAttentionItems,
};
