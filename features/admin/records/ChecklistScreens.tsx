import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type ChecklistTemplate, type SiteType } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { RecordRow } from '../frames/RecordRow';
import { useRecordForm } from '../frames/useRecordForm';
import { ChecklistItemsField } from './ChecklistItemsField';

export function ChecklistListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listAdminChecklistTemplates, undefined);
  return (
    <RecordListScreen
      kind="checklists"
      query={{ ...query, data: query.data?.items }}
      canAdd={false}
      renderItem={(template) => (
        <RecordRow
          kind="checklists"
          record={template}
          title={t(`inspections.siteTypes.${template.siteType}`)}
          subtitle={t('admin.checklists.itemCount', { count: template.items.length })}
        />
      )}
    />
  );
}

function ChecklistForm({ record }: { record?: ChecklistTemplate }): ReactNode {
  const { t } = useTranslation();
  const savedItems = (record?.items ?? []).map(({ item, hindiItem = '' }) => ({ item, hindiItem }));
  const recordForm = useRecordForm({
    kind: 'checklists',
    recordId: record?.id,
    initialValues: { items: savedItems },
    toFields: ({ items }) => ({
      items: items.map(({ item, hindiItem }) => ({ item, hindiItem: hindiItem.trim() || undefined })),
    }),
    update: (id, { items = savedItems }) =>
      startMutation(api.endpoints.updateChecklistTemplate, { id: id as SiteType, body: { items } }),
  });
  return (
    <RecordFormScreen recordForm={recordForm} subtitle={record && t(`inspections.siteTypes.${record.siteType}`)}>
      <Banner message={t('admin.checklists.purpose')} />
      <ChecklistItemsField control={recordForm.form.control} />
    </RecordFormScreen>
  );
}

export function ChecklistFormScreen(): ReactNode {
  return <RecordLoader kind="checklists" endpoint={api.endpoints.getChecklistTemplate} Form={ChecklistForm} />;
}
