import type { CreateUserApiArg, Role, User } from '@/services/api/generated';

export interface UserValues {
  fullName: string;
  employeeCode: string;
  phone: string;
  roles: Role[];
  hasStatewideScope: boolean;
  officeId: string;
  officeName: string;
  checkpostId: string;
  checkpostName: string;
  vehicleId: string;
  vehicleRegNo: string;
  approverId: string;
  approverName: string;
}

export function toUserValues(user: User | undefined): UserValues {
  return {
    fullName: user?.fullName ?? '',
    employeeCode: user?.employeeCode ?? '',
    phone: user?.phone ?? '',
    roles: user?.roles ?? ['employee'],
    hasStatewideScope: user?.hasStatewideScope ?? false,
    officeId: user?.officeId ?? '',
    officeName: user?.officeName ?? '',
    checkpostId: user?.checkpostId ?? '',
    checkpostName: user?.checkpostName ?? '',
    vehicleId: user?.vehicleId ?? '',
    vehicleRegNo: user?.vehicleRegNo ?? '',
    approverId: user?.approverId ?? '',
    approverName: user?.approverName ?? '',
  };
}

/** A value whose role is not selected is hidden in the form, so it is cleared. */
export function toUserFields(values: UserValues): Omit<CreateUserApiArg['body'], 'clientId'> {
  const { fullName, employeeCode, roles, officeId } = values;
  return {
    fullName,
    employeeCode,
    roles,
    officeId,
    phone: values.phone.trim() || null,
    hasStatewideScope: roles.includes('official') && values.hasStatewideScope,
    checkpostId: (roles.includes('checkpost') && values.checkpostId) || null,
    vehicleId: (roles.includes('driver') && values.vehicleId) || null,
    approverId: (roles.includes('employee') && values.approverId) || null,
  };
}
