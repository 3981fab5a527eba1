import { useTranslation } from 'react-i18next';
import { useProfile } from '../auth/useProfile';

/** Names the offices whose verifications an official sees. */
export function useScopeName(): string {
  const { t } = useTranslation();
  const { hasStatewideScope, officeDistrict } = useProfile();
  return hasStatewideScope ? t('common.allOffices') : t('common.districtOffice', { district: officeDistrict });
}
