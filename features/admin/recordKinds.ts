import BarricadeLine from 'react-native-remix-icon/src/icons/BarricadeLine';
import Building4Line from 'react-native-remix-icon/src/icons/Building4Line';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import CalendarEventLine from 'react-native-remix-icon/src/icons/CalendarEventLine';
import CarLine from 'react-native-remix-icon/src/icons/CarLine';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import SurveyLine from 'react-native-remix-icon/src/icons/SurveyLine';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import type { Appearance } from '@/components/display/StatusChip';

/** Also the key of the kind's texts under `admin`. */
export type RecordKind =
  'users' | 'offices' | 'checkposts' | 'vehicles' | 'leaveTypes' | 'holidays' | 'checklists' | 'apiKeys';

interface RecordKindInfo extends Appearance {
  /** The route of the list. The form is at `new` and at a record's id below it. */
  path: `/admin/${string}`;
  isImportable?: boolean;
}

export const RECORD_KINDS: Record<RecordKind, RecordKindInfo> = {
  users: { icon: TeamLine, tone: 'primary', path: '/admin/users', isImportable: true },
  offices: { icon: Building4Line, tone: 'neutral', path: '/admin/offices', isImportable: true },
  checkposts: { icon: BarricadeLine, tone: 'warning', path: '/admin/checkposts', isImportable: true },
  vehicles: { icon: CarLine, tone: 'secondary', path: '/admin/vehicles', isImportable: true },
  leaveTypes: { icon: Calendar2Line, tone: 'accent', path: '/admin/leave-types' },
  holidays: { icon: CalendarEventLine, tone: 'accent', path: '/admin/holidays', isImportable: true },
  checklists: { icon: SurveyLine, tone: 'success', path: '/admin/checklists' },
  apiKeys: { icon: Key2Line, tone: 'primary', path: '/admin/api-keys' },
};
