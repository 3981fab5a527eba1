import { randomUUID } from 'node:crypto';
import type { OperationContext } from '../../../context.ts';
import { toRegistrationKey } from '../../../domain/registrations.ts';
import type { Role } from '../../auth/permissions.ts';
import { findCheckpostByName } from '../../checkposts/queries.ts';
import { findUserByCode, listActiveAdminCodes } from '../../users/queries.ts';
import type { User } from '../../users/schemas.ts';
import { addUser, getUser, updateUser } from '../../users/service.ts';
import { findVehicleByRegNo } from '../../vehicles/queries.ts';
import type { RowValues } from '../parsing/row-formats.ts';
import { CellError } from '../row-errors.ts';
import { requireLink, requireOfficeId, updateIfChanged } from './records.ts';
import type { Importer } from './types.ts';
import type { UpsertOutcome } from '../../../domain/imports.ts';

type UserValues = RowValues<'users'>;

/** Judges approvers, vehicles and administrators by the state after the whole file, so that row order is irrelevant. */
export class UserImporter implements Importer<'users'> {
  private readonly rolesByCode = new Map<string, Role[]>();
  private readonly driverCountsByRegistration = new Map<string, number>();

  indexRow({ employeeCode, roles, vehicle }: UserValues): void {
    this.rolesByCode.set(employeeCode, roles);
    if (vehicle) this.driverCountsByRegistration.set(toRegistrationKey(vehicle), this.countDrivers(vehicle) + 1);
  }

  applyRow(context: OperationContext, values: UserValues): UpsertOutcome {
    const { employeeCode, fullName, roles, phone, office, checkpost, vehicle, approver } = values;
    const user = findUserByCode(context.database, employeeCode);
    if (user?.roles.includes('admin') && !roles.includes('admin')) this.assertAdminRemains(context);
    const fields = {
      fullName,
      roles,
      phone,
      officeId: requireOfficeId(context, office, user?.officeId),
      checkpostId:
        checkpost && requireLink('checkpost', findCheckpostByName(context.database, checkpost), user?.checkpostId),
      vehicleId: vehicle && this.claimVehicle(context, vehicle, user),
      approverId: approver && this.resolveApprover(context, approver, employeeCode, user),
    };
    if (!user) {
      addUser(context, randomUUID(), { ...fields, employeeCode });
      return 'created';
    }
    const outcome = updateIfChanged(user, fields, (changes) => updateUser(context, user.id, changes));
    return approver && !fields.approverId ? 'updated' : outcome;
  }

  linkRow(context: OperationContext, values: UserValues): void {
    if (values.approver) this.applyRow(context, values);
  }

  private countDrivers(regNo: string): number {
    return this.driverCountsByRegistration.get(toRegistrationKey(regNo)) ?? 0;
  }

  /** A new administrator does not count, because an imported user has no password. */
  private assertAdminRemains({ database }: OperationContext): void {
    if (listActiveAdminCodes(database).some((code) => this.rolesByCode.get(code)?.includes('admin') ?? true)) return;
    throw new CellError('REFUSED', { field: 'roles', problemCode: 'LAST_ADMIN' });
  }

  /** Returns the vehicle's id, after releasing it from a driver whose own row does not name it. */
  private claimVehicle(context: OperationContext, regNo: string, user: User | undefined): string {
    const vehicle = findVehicleByRegNo(context.database, regNo);
    const vehicleId = requireLink('vehicle', vehicle, user?.vehicleId);
    if (this.countDrivers(regNo) > 1) throw new CellError('VEHICLE_TAKEN', { field: 'vehicle' });
    if (vehicleId === user?.vehicleId) return vehicleId;
    if (user && !user.active) throw new CellError('INACTIVE', { field: 'employeeCode' });
    if (vehicle?.driverId) {
      const driver = getUser(context, vehicle.driverId);
      if (!this.rolesByCode.has(driver.employeeCode)) throw new CellError('VEHICLE_TAKEN', { field: 'vehicle' });
      updateUser(context, driver.id, { vehicleId: null });
    }
    return vehicleId;
  }

  /** Returns the approver's id, or undefined until a later row has made them an official. */
  private resolveApprover(
    { database }: OperationContext,
    approverCode: string,
    employeeCode: string,
    user: User | undefined,
  ): string | undefined {
    const approver = findUserByCode(database, approverCode);
    if (approver && approver.id === user?.approverId) return approver.id;
    const finalRoles = this.rolesByCode.get(approverCode) ?? approver?.roles;
    if (!finalRoles) throw new CellError('NOT_FOUND', { field: 'approver' });
    if (approverCode === employeeCode || approver?.active === false || !finalRoles.includes('official')) {
      throw new CellError('INVALID_APPROVER', { field: 'approver' });
    }
    return approver?.roles.includes('official') ? approver.id : undefined;
  }
}
