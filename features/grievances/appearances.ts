import type { TFunction } from 'i18next';
import AlarmWarningLine from 'react-native-remix-icon/src/icons/AlarmWarningLine';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import ArrowLeftRightLine from 'react-native-remix-icon/src/icons/ArrowLeftRightLine';
import BuildingLine from 'react-native-remix-icon/src/icons/BuildingLine';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import FeedbackLine from 'react-native-remix-icon/src/icons/FeedbackLine';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import MoneyRupeeCircleLine from 'react-native-remix-icon/src/icons/MoneyRupeeCircleLine';
import Progress4Line from 'react-native-remix-icon/src/icons/Progress4Line';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import ShieldCrossLine from 'react-native-remix-icon/src/icons/ShieldCrossLine';
import ToolsLine from 'react-native-remix-icon/src/icons/ToolsLine';
import UserFollowLine from 'react-native-remix-icon/src/icons/UserFollowLine';
import UserVoiceLine from 'react-native-remix-icon/src/icons/UserVoiceLine';
import type { IconComponent } from '@/components/display/Icon';
import type { Appearance } from '@/components/display/StatusChip';
import type { Option } from '@/components/forms/NativePicker';
import type { GrievanceCategory, GrievanceStatus } from '@/services/api/generated';

export const MODULE_APPEARANCE: Appearance = { icon: FeedbackLine, tone: 'primary' };
export const OVERDUE_APPEARANCE: Appearance = { icon: AlarmWarningLine, tone: 'danger' };

export const STATUS_APPEARANCES: Record<GrievanceStatus, Appearance> = {
  Submitted: { icon: SendPlaneLine, tone: 'neutral' },
  Assigned: { icon: UserFollowLine, tone: 'primary' },
  InProgress: { icon: Progress4Line, tone: 'accent' },
  Resolved: { icon: CheckboxCircleLine, tone: 'success' },
  Closed: { icon: LockLine, tone: 'neutral' },
  Reopened: { icon: ArrowGoBackLine, tone: 'warning' },
};

const CATEGORY_ICONS: Record<GrievanceCategory, IconComponent> = {
  pay: MoneyRupeeCircleLine,
  leave: Calendar2Line,
  transfer: ArrowLeftRightLine,
  facilities: BuildingLine,
  equipment: ToolsLine,
  safety: ShieldCrossLine,
  conduct: UserVoiceLine,
  other: FeedbackLine,
};

export function getCategoryOptions(t: TFunction): Option<GrievanceCategory>[] {
  return (Object.keys(CATEGORY_ICONS) as GrievanceCategory[]).map((value) => ({
    value,
    label: t(`grievances.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
