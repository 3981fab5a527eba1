import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import Message2Line from 'react-native-remix-icon/src/icons/Message2Line';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { Banner } from '@/components/feedback/Banner';
import { showErrorToast } from '@/components/feedback/toast';
import { Button, ButtonRow } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { useProfile } from '@/features/auth/useProfile';
import { isActionRequired } from '@/features/outbox/outboxSlice';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import type { DisplayedItem } from '@/features/outbox/types';
import { useAppDispatch } from '@/store/hooks';
import { callPhone, composeSms } from '../contactLinks';
import { convertReportToMessage, findOpenReportId } from '../duplicateReports';
import { describeReport, type BreakdownValues } from '../outboxKinds';

interface AddAsMessageButtonProps {
  reportId: string;
  openReportId: string;
  getValues(): BreakdownValues;
}

/** Sends what a refused second report says to the report that is already open. */
export function AddAsMessageButton({ reportId, openReportId, getValues }: AddAsMessageButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The form and the screen of the refused report have nothing left to show. Any other screen stays in the stack.
  const isReportScreen = usePathname().startsWith('/breakdowns/');

  async function addMessage(): Promise<void> {
    const values = getValues();
    const message = { breakdownId: openReportId, text: describeReport(t, values), photoIds: [...values.photoIds] };
    const error = await dispatch(convertReportToMessage(reportId, message));
    if (error) showErrorToast(error);
    else if (isReportScreen) router.replace(`/breakdowns/${openReportId}`);
    else router.push(`/breakdowns/${openReportId}`);
  }

  return <Button isCompact icon={Chat3Line} label={t('fleet.report.addAsMessage')} onPress={addMessage} />;
}

/** What a driver can do about a report that is still in the outbox. */
export function UnsentReportActions({ item }: { item: DisplayedItem }): ReactNode {
  const { t } = useTranslation();
  const { officePhone } = useProfile();
  const values = item.payload as BreakdownValues;
  const openReportId = findOpenReportId(item.lastError);
  if (openReportId)
    return <AddAsMessageButton reportId={item.id} openReportId={openReportId} getValues={() => values} />;

  const smsText = `${t('fleet.unsent.smsHeading', { regNo: values.vehicleRegNo })}\n${describeReport(t, values)}`;
  return (
    <Banner
      tone="danger"
      icon={WifiOffLine}
      title={t('fleet.unsent.title')}
      message={t(isActionRequired(item) ? 'fleet.unsent.blockedMessage' : 'fleet.unsent.message')}
    >
      <ButtonRow>
        {officePhone && (
          <Button
            isCompact
            tone="danger"
            icon={PhoneLine}
            label={t('fleet.callOffice')}
            onPress={() => callPhone(officePhone)}
          />
        )}
        <Button
          isCompact
          variant="outline"
          tone="danger"
          icon={Message2Line}
          label={t('fleet.unsent.sms')}
          onPress={() => composeSms(officePhone, smsText)}
        />
      </ButtonRow>
    </Banner>
  );
}

/** `UnsentReportActions` outside the outbox screen, with the reason for a failure. */
export function UnsentReportNotice({ item }: { item: DisplayedItem }): ReactNode {
  const { t } = useTranslation();
  if (findOpenReportId(item.lastError)) {
    return (
      <Banner tone="warning" title={t('fleet.unsent.duplicateTitle')} message={t('fleet.unsent.duplicateMessage')}>
        <UnsentReportActions item={item} />
        <TextButton label={t('outbox.open')} onPress={() => router.navigate('/outbox')} />
      </Banner>
    );
  }
  return (
    <>
      {isActionRequired(item) && <SyncBanner item={item} />}
      <UnsentReportActions item={item} />
    </>
  );
}
