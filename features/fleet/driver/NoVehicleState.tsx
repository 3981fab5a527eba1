import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { useProfile } from '@/features/auth/useProfile';
import { MODULE_APPEARANCE } from '../appearances';
import { callPhone } from '../contactLinks';

export function NoVehicleState(): ReactNode {
  const { t } = useTranslation();
  const { officePhone } = useProfile();
  return (
    <EmptyState
      {...MODULE_APPEARANCE}
      title={t('fleet.driver.noVehicleTitle')}
      message={t('fleet.driver.noVehicleMessage')}
    >
      {officePhone && (
        <Button
          variant="outline"
          isCompact
          icon={PhoneLine}
          label={t('fleet.callOffice')}
          onPress={() => callPhone(officePhone)}
        />
      )}
    </EmptyState>
  );
}
