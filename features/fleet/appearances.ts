import AlertLine from 'react-native-remix-icon/src/icons/AlertLine';
import BarricadeLine from 'react-native-remix-icon/src/icons/BarricadeLine';
import Building4Line from 'react-native-remix-icon/src/icons/Building4Line';
import CarLine from 'react-native-remix-icon/src/icons/CarLine';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import FirstAidKitLine from 'react-native-remix-icon/src/icons/FirstAidKitLine';
import FlashlightLine from 'react-native-remix-icon/src/icons/FlashlightLine';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import RecordCircleLine from 'react-native-remix-icon/src/icons/RecordCircleLine';
import Steering2Line from 'react-native-remix-icon/src/icons/Steering2Line';
import TempHotLine from 'react-native-remix-icon/src/icons/TempHotLine';
import ToolsLine from 'react-native-remix-icon/src/icons/ToolsLine';
import TruckLine from 'react-native-remix-icon/src/icons/TruckLine';
import type { IconComponent } from '@/components/display/Icon';
import type { Appearance } from '@/components/display/StatusChip';
import type { BreakdownStatus, IssueType, Landmark, VehicleStatus } from '@/services/api/generated';

export const MODULE_APPEARANCE: Appearance = { icon: CarLine, tone: 'secondary' };

/** In the order of the fleet board. */
export const VEHICLE_APPEARANCES: Record<VehicleStatus, Appearance> = {
  BrokenDown: { icon: AlertLine, tone: 'danger' },
  OnDuty: { icon: Steering2Line, tone: 'primary' },
  Available: { icon: CheckboxCircleLine, tone: 'success' },
  UnderRepair: { icon: ToolsLine, tone: 'warning' },
};

/** In the order of the steps. */
export const BREAKDOWN_APPEARANCES: Record<BreakdownStatus, Appearance> = {
  Reported: { icon: AlertLine, tone: 'danger' },
  Acknowledged: { icon: EyeLine, tone: 'primary' },
  Dispatched: { icon: TruckLine, tone: 'accent' },
  Resolved: { icon: CheckboxCircleLine, tone: 'success' },
  Closed: { icon: LockLine, tone: 'neutral' },
};

export const ISSUE_ICONS: Record<IssueType, IconComponent> = {
  engine: TempHotLine,
  tyre: RecordCircleLine,
  electrical: FlashlightLine,
  accident: FirstAidKitLine,
  other: ToolsLine,
};

export const LANDMARK_ICONS: Record<Landmark['kind'], IconComponent> = {
  office: Building4Line,
  checkpost: BarricadeLine,
};

export const VEHICLE_STATUSES = Object.keys(VEHICLE_APPEARANCES) as VehicleStatus[];
export const BREAKDOWN_STATUSES = Object.keys(BREAKDOWN_APPEARANCES) as BreakdownStatus[];
export const ISSUE_TYPES = Object.keys(ISSUE_ICONS) as IssueType[];
