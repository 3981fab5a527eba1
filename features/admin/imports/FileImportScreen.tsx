import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import FileExcel2Line from 'react-native-remix-icon/src/icons/FileExcel2Line';
import Upload2Line from 'react-native-remix-icon/src/icons/Upload2Line';
import type { ImportKind } from '@domain/imports';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { Card } from '@/components/layout/Card';
import { Header, navigateBack } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { ColumnGuide } from './ColumnGuide';
import { ImportSummary } from './ImportSummary';
import { RowErrorList } from './RowErrorList';
import { countChanges, useFileImport, type FileImport } from './useFileImport';

function PrimaryAction({ state, chooseFile, checkFile, saveFile }: FileImport): ReactNode {
  const { t } = useTranslation();
  if (!state) return <Button label={t('imports.chooseFile')} icon={Upload2Line} onPress={chooseFile} />;
  const { status, result, error } = state;
  // The picked file is a copy, so a correction arrives only when the file is chosen again.
  if (error?.status === 413 || error?.status === 422) {
    return <Button label={t('imports.chooseCorrectedFile')} icon={Upload2Line} onPress={chooseFile} />;
  }
  if (!result) {
    const isChecking = status === 'checking';
    return (
      <Button
        label={t(isChecking ? 'imports.checking' : 'imports.checkAgain')}
        isBusy={isChecking}
        onPress={checkFile}
      />
    );
  }
  const count = countChanges(result);
  if (status === 'saved' || count === 0) return <Button label={t('common.done')} onPress={navigateBack} />;
  return (
    <Button label={t('imports.confirm', { count })} icon={CheckLine} isBusy={status === 'saving'} onPress={saveFile} />
  );
}

export function FileImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const fileImport = useFileImport(kind);
  const { state, chooseFile } = fileImport;
  const isBusy = state?.status === 'checking' || state?.status === 'saving';
  return (
    <Screen
      header={<Header title={t(`imports.kinds.${kind}.title`)} subtitle={t('imports.formats')} />}
      footer={<PrimaryAction {...fileImport} />}
    >
      {/* The key scrolls back to the top when a result arrives. */}
      <ScrollBody key={state?.status}>
        <OfflineBanner message={t('imports.offline')} />
        {state && (
          <Card>
            <ListRow
              title={state.document.name}
              subtitle={t(isBusy ? 'imports.waitHint' : 'imports.changeFile')}
              leading={<IconBadge icon={FileExcel2Line} tone="success" />}
              onPress={isBusy ? undefined : chooseFile}
            />
          </Card>
        )}
        <ErrorBanner error={state?.error} />
        {state?.error?.rowErrors && (
          <RowErrorList rowErrors={state.error.rowErrors} errorCount={Number(state.error.parameters?.errorCount)} />
        )}
        {state?.result ? (
          <ImportSummary kind={kind} result={state.result} isSaved={state.status === 'saved'} />
        ) : (
          <ColumnGuide kind={kind} />
        )}
      </ScrollBody>
    </Screen>
  );
}
