import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import UserSharedLine from 'react-native-remix-icon/src/icons/UserSharedLine';
import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/feedback/ConfirmSheet';
import { QueryView } from '@/components/feedback/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type User } from '@/services/api/generated';
import { LookupField } from '../fields/LookupField';
import { OFFICIAL_LOOKUP } from '../fields/lookups';

interface HandoverSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  official: User;
  /** A transferred official may keep their work. */
  isOptional?: boolean;
  onConfirm(handover: { successorId?: string }): ReturnType<ConfirmSheetProps['onConfirm']>;
}

/** Confirms a change that takes an official from their post, and asks who takes over if they have open work. */
export function HandoverSheet({ official, isOptional, onConfirm, ...sheetProps }: HandoverSheetProps): ReactNode {
  const { t } = useTranslation();
  const openWork = useCachedQuery(api.endpoints.getOpenWork, { id: official.id });
  const { control, trigger, getValues } = useForm({
    mode: 'onChange',
    defaultValues: { successorId: '', successorName: '' },
  });

  async function confirmHandover(): Promise<Awaited<ReturnType<ConfirmSheetProps['onConfirm']>>> {
    if (!openWork.data || !(await trigger())) return false;
    return onConfirm({ successorId: getValues('successorId') || undefined });
  }

  return (
    <ConfirmSheet {...sheetProps} onConfirm={confirmHandover}>
      <QueryView query={openWork}>
        {({ hasOpenWork }) =>
          hasOpenWork ? (
            <>
              <Banner tone="warning" icon={UserSharedLine} message={t('admin.handover.openWork')} />
              <LookupField
                control={control}
                name="successorId"
                captionName="successorName"
                label={t('admin.fields.successorId')}
                hint={t('admin.handover.successorHint')}
                lookup={OFFICIAL_LOOKUP}
                excludedId={official.id}
                isOptional={isOptional}
                emptyLabel={isOptional ? t('admin.handover.keepsWork') : undefined}
                requiredMessage={t('admin.handover.successorRequired')}
              />
            </>
          ) : (
            <Banner message={t('admin.handover.noOpenWork')} />
          )
        }
      </QueryView>
    </ConfirmSheet>
  );
}
