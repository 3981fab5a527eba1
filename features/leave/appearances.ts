import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import CalendarEventLine from 'react-native-remix-icon/src/icons/CalendarEventLine';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import CheckboxMultipleLine from 'react-native-remix-icon/src/icons/CheckboxMultipleLine';
import CloseCircleLine from 'react-native-remix-icon/src/icons/CloseCircleLine';
import ForbidLine from 'react-native-remix-icon/src/icons/ForbidLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import type { Appearance } from '@/components/display/StatusChip';
import type { LeaveStatus } from '@/services/api/generated';

export const LEAVE_APPEARANCE: Appearance = { icon: Calendar2Line, tone: 'accent' };
export const APPROVALS_APPEARANCE: Appearance = { icon: CheckboxMultipleLine, tone: 'warning' };
export const HOLIDAY_APPEARANCE: Appearance = { icon: CalendarEventLine, tone: 'primary' };

export const STATUS_APPEARANCES: Record<LeaveStatus, Appearance> = {
  Pending: { icon: TimeLine, tone: 'warning' },
  Approved: { icon: CheckboxCircleLine, tone: 'success' },
  Rejected: { icon: CloseCircleLine, tone: 'danger' },
  Cancelled: { icon: ForbidLine, tone: 'neutral' },
};
