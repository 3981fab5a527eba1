import AlarmWarningLine from 'react-native-remix-icon/src/icons/AlarmWarningLine';
import CalendarEventLine from 'react-native-remix-icon/src/icons/CalendarEventLine';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import ForbidLine from 'react-native-remix-icon/src/icons/ForbidLine';
import SubtractLine from 'react-native-remix-icon/src/icons/SubtractLine';
import SurveyLine from 'react-native-remix-icon/src/icons/SurveyLine';
import type { Appearance } from '@/components/display/StatusChip';
import type { ChecklistResult, InspectionStatusFilter } from '@/services/api/generated';

export const MODULE_APPEARANCE: Appearance = { icon: SurveyLine, tone: 'success' };

export const STATUS_APPEARANCES: Record<InspectionStatusFilter, Appearance> = {
  Scheduled: { icon: CalendarEventLine, tone: 'primary' },
  Overdue: { icon: AlarmWarningLine, tone: 'danger' },
  Completed: { icon: CheckboxCircleLine, tone: 'success' },
  Cancelled: { icon: ForbidLine, tone: 'neutral' },
};

export const RESULT_APPEARANCES: Record<ChecklistResult, Appearance> = {
  pass: { icon: CheckLine, tone: 'success' },
  fail: { icon: CloseLine, tone: 'danger' },
  na: { icon: SubtractLine, tone: 'neutral' },
};
