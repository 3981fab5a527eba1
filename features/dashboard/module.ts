import BarChartBoxLine from 'react-native-remix-icon/src/icons/BarChartBoxLine';
import type { AppModule } from '../modules/types';

export const dashboardModule: AppModule = {
  routePermissions: { dashboard: ['dashboard.view'] },
  getHomeTiles: ({ t }) => [
    {
      icon: BarChartBoxLine,
      tone: 'neutral',
      title: t('dashboard.title'),
      subtitle: t('dashboard.tileHint'),
      href: '/dashboard',
    },
  ],
  liveEventTags: {
    'grievance.updated': ['Dashboard'],
    'inspection.updated': ['Dashboard'],
    'leave.updated': ['Dashboard'],
    'breakdown.updated': ['Dashboard'],
    'verification.updated': ['Dashboard'],
  },
};
