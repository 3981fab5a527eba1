import CalendarCloseLine from 'react-native-remix-icon/src/icons/CalendarCloseLine';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import FileSearchLine from 'react-native-remix-icon/src/icons/FileSearchLine';
import FlagLine from 'react-native-remix-icon/src/icons/FlagLine';
import ForbidLine from 'react-native-remix-icon/src/icons/ForbidLine';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import QrScan2Line from 'react-native-remix-icon/src/icons/QrScan2Line';
import QuestionLine from 'react-native-remix-icon/src/icons/QuestionLine';
import ShieldCheckLine from 'react-native-remix-icon/src/icons/ShieldCheckLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import type { Appearance } from '@/components/display/StatusChip';
import type { PassStatus, Verdict } from '@/services/api/generated';

export const MODULE_APPEARANCE: Appearance = { icon: QrScan2Line, tone: 'primary' };
export const HISTORY_APPEARANCE: Appearance = { icon: HistoryLine, tone: 'neutral' };
export const REVIEW_APPEARANCE: Appearance = { icon: FileSearchLine, tone: 'danger' };

/** `Pending` is a verification that is still in the outbox. */
export type DisplayedVerdict = Verdict | 'Pending';

export const VERDICT_APPEARANCES: Record<DisplayedVerdict, Appearance> = {
  Verified: { icon: ShieldCheckLine, tone: 'success' },
  Flagged: { icon: FlagLine, tone: 'danger' },
  NotFound: { icon: QuestionLine, tone: 'neutral' },
  Pending: { icon: TimeLine, tone: 'warning' },
};

export const PASS_APPEARANCES: Record<PassStatus, Appearance> = {
  Active: { icon: CheckboxCircleLine, tone: 'success' },
  Used: { icon: HistoryLine, tone: 'warning' },
  Expired: { icon: CalendarCloseLine, tone: 'danger' },
  Cancelled: { icon: ForbidLine, tone: 'neutral' },
};
