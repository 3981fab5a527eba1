import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FileUploadLine from 'react-native-remix-icon/src/icons/FileUploadLine';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DestinationRow } from '@/features/modules/DestinationRow';
import type { Destination } from '@/features/modules/types';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type AdminOverview } from '@/services/api/generated';
import { RECORD_KINDS, type RecordKind } from '../recordKinds';
import { SetupChecklist } from './SetupChecklist';

function HubSections({ counts }: Pick<AdminOverview, 'counts'>): ReactNode {
  const { t } = useTranslation();
  const describeKind = (kind: RecordKind): Destination => ({
    ...RECORD_KINDS[kind],
    title: t(`admin.${kind}.title`),
    subtitle: counts[kind] > 0 ? t(`admin.${kind}.summary`, { total: counts[kind] }) : t('admin.noneYet'),
    href: RECORD_KINDS[kind].path,
  });
  const sections: [string, Destination[]][] = [
    [t('admin.sections.organisation'), (['users', 'offices', 'checkposts', 'vehicles'] as const).map(describeKind)],
    [t('admin.sections.rules'), (['leaveTypes', 'holidays', 'checklists'] as const).map(describeKind)],
    [
      t('admin.sections.system'),
      [
        {
          icon: FileUploadLine,
          tone: 'secondary',
          title: t('imports.title'),
          subtitle: t('admin.importHint'),
          href: '/admin/imports',
        },
        describeKind('apiKeys'),
        {
          icon: HistoryLine,
          tone: 'neutral',
          title: t('audit.title'),
          subtitle: t('audit.hint'),
          href: '/admin/audit',
        },
      ],
    ],
  ];
  return sections.map(([title, destinations]) => (
    <Section key={title} title={title}>
      <Card>
        {destinations.map((destination) => (
          <DestinationRow key={destination.title} destination={destination} />
        ))}
      </Card>
    </Section>
  ));
}

export function AdminHubScreen(): ReactNode {
  const { t } = useTranslation();
  const overview = useCachedQuery(api.endpoints.getAdminOverview, undefined);
  return (
    <Screen header={<Header title={t('admin.title')} />}>
      <ScrollBody onRefresh={overview.refetch}>
        <OfflineBanner />
        <LastUpdated query={overview} isStaleOnly />
        <QueryView query={overview}>
          {({ counts, setupSteps }) => (
            <>
              <SetupChecklist steps={setupSteps} />
              <HubSections counts={counts} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
