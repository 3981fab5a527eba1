import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/feedback/Banner';
import { NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type AuditAction } from '@/services/api/generated';
import { LookupFilter } from '../fields/LookupFilter';
import { USER_LOOKUP, type LookupOption } from '../fields/lookups';
import { AuditRow } from './AuditRow';
import { AUDIT_ACTIONS } from './auditText';
import { DateFilter } from './DateFilter';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate, toDate, countDaysSince } = useDateFormatter();
  const { userId, userName = '' } = useLocalSearchParams<{ userId?: string; userName?: string }>();
  const [user, setUser] = useState<LookupOption | undefined>(userId ? { id: userId, name: userName } : undefined);
  const [action, setAction] = useState<AuditAction | 'all'>('all');
  const [to, setTo] = useState<string>();
  const events = usePagedQuery(api.endpoints.listAuditEvents, {
    action: action === 'all' ? undefined : action,
    userId: user?.id,
    to,
  });

  const actionOptions = AUDIT_ACTIONS.map((value) => ({ value, label: t(`auditActions.${value}`) }));
  const header = (
    <>
      <OfflineBanner />
      <Row justify="space-between" gap="none" isWrapping>
        <FilterMenu<AuditAction | 'all'>
          label={t('audit.action')}
          options={[{ value: 'all', label: t('audit.allActions') }, ...actionOptions]}
          value={action}
          onChange={setAction}
        />
        <LookupFilter
          title={t('audit.person')}
          emptyLabel={t('audit.everyone')}
          lookup={USER_LOOKUP}
          value={user}
          onChange={setUser}
        />
        <DateFilter date={to} onChange={setTo} />
      </Row>
      <LastUpdated query={events} isStaleOnly />
    </>
  );
  return (
    <Screen header={<Header title={t('audit.title')} subtitle={t('audit.hint')} />}>
      <PagedList
        query={events}
        header={header}
        getSectionTitle={({ at }) => (countDaysSince(at) === 0 ? t('common.today') : formatWeekdayDate(toDate(at)))}
        renderItem={(event) => <AuditRow event={event} />}
        emptyState={<NoMatchesState />}
      />
    </Screen>
  );
}
