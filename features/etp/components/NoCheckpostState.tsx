import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { MODULE_APPEARANCE } from '../appearances';

export function NoCheckpostState(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState {...MODULE_APPEARANCE} title={t('etp.noCheckpost')} message={t('errors.NO_CHECKPOST')} />;
}
