import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import CloseCircleLine from 'react-native-remix-icon/src/icons/CloseCircleLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import Loader4Line from 'react-native-remix-icon/src/icons/Loader4Line';
import TimerLine from 'react-native-remix-icon/src/icons/TimerLine';
import UploadCloud2Line from 'react-native-remix-icon/src/icons/UploadCloud2Line';
import { StatusChip, type Appearance } from '@/components/display/StatusChip';
import type { DisplayedItem } from './types';

export const SYNC_APPEARANCES: Record<DisplayedItem['status'], Appearance> = {
  queued: { icon: UploadCloud2Line, tone: 'warning' },
  sending: { icon: Loader4Line, tone: 'primary' },
  sent: { icon: CheckDoubleLine, tone: 'success' },
  retrying: { icon: TimerLine, tone: 'warning' },
  failed: { icon: ErrorWarningLine, tone: 'warning' },
  refused: { icon: CloseCircleLine, tone: 'danger' },
};

export function SyncChip({ status }: { status: DisplayedItem['status'] }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`outbox.status.${status}`)} {...SYNC_APPEARANCES[status]} />;
}
