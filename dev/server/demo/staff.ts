import { randomUUID } from 'node:crypto';
import { createOperationContext, type RequestContext, type Services } from '../../../server/src/context.ts';
import { addDuration, DAY_MS } from '../../../server/src/domain/time.ts';
import { markSignedIn, updatePassword } from '../../../server/src/modules/auth/account-queries.ts';
import { hashPassword } from '../../../server/src/modules/auth/passwords.ts';
import { getPermissions, type Role } from '../../../server/src/modules/auth/permissions.ts';
import { ensureOffice } from '../../../server/src/modules/offices/service.ts';
import { addUser, getUser } from '../../../server/src/modules/users/service.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';

const STAFF_AGE_DAYS = 400;

const OFFICES = {
  headquarters: { name: 'Directorate headquarters, Bhopal', district: 'Bhopal', lat: 23.25, lng: 77.4 },
  jabalpur: {
    name: 'District Mining Office, Jabalpur',
    district: 'Jabalpur',
    phone: '0761 000 0101',
    lat: 23.17,
    lng: 79.95,
  },
  katni: { name: 'District Mining Office, Katni', district: 'Katni', phone: '07622 000 102', lat: 23.83, lng: 80.39 },
};

export type OfficeName = keyof typeof OFFICES;

interface StaffMember {
  code: string;
  name: string;
  roles: Role[];
  office: OfficeName;
  approver?: string;
  hasStatewideScope?: boolean;
}

// An approver precedes their staff.
const STAFF = {
  statewideOfficial: {
    ...TEST_LOGINS.statewideOfficial,
    roles: ['employee', 'official'],
    office: 'headquarters',
    hasStatewideScope: true,
  },
  admin: {
    ...TEST_LOGINS.admin,
    roles: ['employee', 'official', 'admin'],
    office: 'headquarters',
    approver: 'statewideOfficial',
  },
  official: {
    ...TEST_LOGINS.official,
    roles: ['employee', 'official'],
    office: 'jabalpur',
    approver: 'statewideOfficial',
  },
  otherOfficial: {
    ...TEST_LOGINS.otherOfficial,
    roles: ['employee', 'official'],
    office: 'katni',
    approver: 'statewideOfficial',
  },
  vikram: {
    code: 'DGM-10440',
    name: 'Vikram Thakur',
    roles: ['employee', 'official'],
    office: 'jabalpur',
    approver: 'official',
  },
  employee: { ...TEST_LOGINS.employee, roles: ['employee'], office: 'jabalpur', approver: 'official' },
  newEmployee: { ...TEST_LOGINS.newEmployee, roles: ['employee'], office: 'jabalpur', approver: 'official' },
  meena: { code: 'DGM-10533', name: 'Meena Gond', roles: ['employee'], office: 'jabalpur', approver: 'official' },
  imran: { code: 'DGM-10548', name: 'Imran Khan', roles: ['employee'], office: 'jabalpur', approver: 'official' },
  kavita: { code: 'DGM-10561', name: 'Kavita Dubey', roles: ['employee'], office: 'jabalpur', approver: 'official' },
  deepak: { code: 'DGM-10702', name: 'Deepak Barman', roles: ['employee'], office: 'katni', approver: 'otherOfficial' },
  operator: { ...TEST_LOGINS.operator, roles: ['employee', 'checkpost'], office: 'jabalpur', approver: 'official' },
  driver: { ...TEST_LOGINS.driver, roles: ['driver'], office: 'jabalpur' },
  suresh: {
    code: 'DGM-20127',
    name: 'Suresh Patel',
    roles: ['employee', 'driver'],
    office: 'jabalpur',
    approver: 'official',
  },
  dinesh: { code: 'DGM-20133', name: 'Dinesh Kol', roles: ['driver'], office: 'jabalpur' },
  arif: { code: 'DGM-20148', name: 'Arif Ali', roles: ['driver'], office: 'jabalpur' },
} satisfies Record<string, StaffMember>;

export type StaffName = keyof typeof STAFF;

// Issuing an office's temporary passwords needs someone who has never signed in.
const NEVER_SIGNED_IN: string[] = ['newEmployee', 'deepak'] satisfies StaffName[];

export interface Directorate {
  officeIds: Record<OfficeName, string>;
  userIds: Record<StaffName, string>;
  /** Returns the context of a request that the user made `ageInDays` ago, which may be a fraction. */
  actAs(name: StaffName, ageInDays?: number): RequestContext;
}

function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  return Object.fromEntries(Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value)])) as Record<
    Key,
    Result
  >;
}

export async function seedStaff(services: Services): Promise<Directorate> {
  const context = createOperationContext(services);
  // The staff predate every other demo record, so the audit log opens on recent work.
  const setupContext = { ...context, now: addDuration(context.now, -STAFF_AGE_DAYS * DAY_MS) };
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const officeIds = mapValues(OFFICES, (office) => ensureOffice(setupContext, office));
  const userIds = mapValues(STAFF, (): string => randomUUID());

  for (const [
    name,
    { code, name: fullName, roles, office, approver, hasStatewideScope },
  ] of Object.entries<StaffMember>(STAFF)) {
    const id = userIds[name as StaffName];
    const phone = `00000 ${code.slice(-5)}`;
    addUser(setupContext, id, {
      employeeCode: code,
      fullName,
      phone,
      roles,
      hasStatewideScope,
      officeId: officeIds[office],
      approverId: userIds[approver as StaffName],
    });
    const accountId = getUser(context, id).authSubject;
    updatePassword(context.database, { id: accountId, passwordHash, passwordExpiresAt: null });
    if (!NEVER_SIGNED_IN.includes(name)) markSignedIn(context.database, accountId, addDuration(context.now, -DAY_MS));
  }

  function actAs(name: StaffName, ageInDays = 0): RequestContext {
    const user = getUser(context, userIds[name]);
    return {
      ...context,
      now: addDuration(context.now, -Math.round(ageInDays * DAY_MS)),
      user: { ...user, permissions: getPermissions(user.roles) },
    };
  }

  return { officeIds, userIds, actAs };
}
