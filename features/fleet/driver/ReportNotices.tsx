import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { ISSUE_ICONS, VEHICLE_APPEARANCES } from '../appearances';
import { callPhone } from '../contactLinks';

const EMERGENCY_NUMBER = '112';

export function OpenReportNotice({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner icon={VEHICLE_APPEARANCES.BrokenDown.icon} tone="warning" message={t('fleet.report.alreadyOpen')}>
      <Button
        variant="outline"
        isCompact
        label={t('fleet.driver.viewReport')}
        onPress={() => router.replace(`/breakdowns/${reportId}`)}
      />
    </Banner>
  );
}

export function AccidentNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner icon={ISSUE_ICONS.accident} tone="danger" message={t('fleet.report.accidentMessage')}>
      <Button
        isCompact
        tone="danger"
        icon={PhoneLine}
        label={t('fleet.callName', { name: EMERGENCY_NUMBER })}
        onPress={() => callPhone(EMERGENCY_NUMBER)}
      />
    </Banner>
  );
}
