import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import EqualLine from 'react-native-remix-icon/src/icons/EqualLine';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import PencilLine from 'react-native-remix-icon/src/icons/PencilLine';
import type { ImportKind } from '@domain/imports';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { Card } from '@/components/layout/Card';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ImportResult } from '@/services/api/generated';
import { formatCount } from '@/utils/text';
import { countChanges } from './useFileImport';

const COUNTS = [
  { name: 'createdCount', icon: AddLine, tone: 'success' },
  { name: 'updatedCount', icon: PencilLine, tone: 'primary' },
  { name: 'unchangedCount', icon: EqualLine, tone: 'neutral' },
] as const;

interface ImportSummaryProps {
  kind: ImportKind;
  result: ImportResult;
  isSaved: boolean;
}

export function ImportSummary({ kind, result, isSaved }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const previewOutcome = countChanges(result) > 0 ? 'ready' : 'upToDate';
  const outcome = isSaved ? 'saved' : previewOutcome;
  const title = t(`imports.outcomes.${outcome}.title`);
  useAnnouncement(title);
  return (
    <>
      <Banner
        tone={outcome === 'ready' ? 'primary' : 'success'}
        icon={CheckLine}
        title={title}
        message={t(`imports.outcomes.${outcome}.message`)}
      />
      <Card>
        {COUNTS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            title={t(`imports.counts.${name}`)}
            leading={<IconBadge {...appearance} size="tile" />}
            trailing={<Text variant="titleLarge">{formatCount(result[name])}</Text>}
          />
        ))}
      </Card>
      {result.ignoredColumns.length > 0 && (
        <Banner tone="warning" message={t('imports.ignoredColumns', { columns: result.ignoredColumns.join(', ') })} />
      )}
      {isSaved && kind === 'users' && result.createdCount > 0 && (
        <Banner icon={Key2Line} message={t('imports.passwordsHint')}>
          <Button
            label={t('admin.offices.issuePasswords')}
            variant="outline"
            isCompact
            onPress={() => router.push('/admin/users?status=noPassword')}
          />
        </Banner>
      )}
    </>
  );
}
