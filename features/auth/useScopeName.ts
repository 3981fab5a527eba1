import { useTranslation } from 'react-i18next';
import { useProfile } from './useProfile';

/** Names the offices that an official's lists cover. */
export function useScopeName(): string {
  const { t } = useTranslation();
  const { hasStatewideScope, officeDistrict } = useProfile();
  return hasStatewideScope ? t('common.allOffices') : t('common.districtOffice', { district: officeDistrict });
}
