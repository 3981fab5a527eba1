import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import TruckLine from 'react-native-remix-icon/src/icons/TruckLine';
import { IMPORT_KINDS, type ImportKind } from '@domain/imports';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import type { Appearance } from '@/components/display/StatusChip';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { RECORD_KINDS } from '../recordKinds';
import { FileImportScreen } from './FileImportScreen';

const APPEARANCES: Record<ImportKind, Appearance> = {
  offices: RECORD_KINDS.offices,
  checkposts: RECORD_KINDS.checkposts,
  vehicles: RECORD_KINDS.vehicles,
  users: RECORD_KINDS.users,
  holidays: RECORD_KINDS.holidays,
  'leave-balances': RECORD_KINDS.leaveTypes,
  passes: { icon: TruckLine, tone: 'success' },
};

/** Lists the kinds, or imports the one that the `kind` parameter names. */
export function ImportsScreen(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const chosenKind = IMPORT_KINDS.find((kind) => kind === parameters.kind);
  if (chosenKind) return <FileImportScreen key={chosenKind} kind={chosenKind} />;
  return (
    <Screen header={<Header title={t('imports.title')} subtitle={t('imports.formats')} />}>
      <ScrollBody>
        <Banner message={t('imports.orderHint')} />
        <Card>
          {IMPORT_KINDS.map((kind) => (
            <ListRow
              key={kind}
              title={t(`imports.kinds.${kind}.name`)}
              subtitle={t(`imports.kinds.${kind}.summary`)}
              leading={<IconBadge {...APPEARANCES[kind]} />}
              onPress={() => router.push(`/admin/imports?kind=${kind}`)}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
