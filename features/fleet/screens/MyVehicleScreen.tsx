import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { useProfile } from '@/features/auth/useProfile';
import { DriverHome } from '../driver/DriverHome';

export function MyVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const { officeName } = useProfile();
  return (
    <DriverHome header={<Header title={t('fleet.driver.title')} subtitle={officeName} />} hasVehicleHeading={false} />
  );
}
