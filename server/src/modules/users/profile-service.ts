import type { SessionContext } from '../../context.ts';
import { ProblemError } from '../../http/problems.ts';
import { getUtcOffsetMinutes } from '../../time-zone.ts';
import { hasConfidentialHandler } from '../grievances/access.ts';
import { getOffice } from '../offices/service.ts';
import type { Profile } from './schemas.ts';
import { getUser } from './service.ts';

export function getProfile(context: SessionContext): Profile {
  const { user, login, mustChangePassword } = context.session;
  if (!user) throw new ProblemError('PROFILE_NOT_FOUND', `Account ${login} has no profile.`);
  const office = getOffice(context, user.officeId);
  return {
    ...getUser(context, user.id),
    hasStatewideScope: user.hasStatewideScope,
    permissions: user.permissions,
    mustChangePassword,
    officeDistrict: office.district,
    officePhone: office.phone,
    canRaiseConfidentialGrievance: hasConfidentialHandler(context, user.id),
    utcOffsetMinutes: getUtcOffsetMinutes(context.now, context.config.timeZone),
  };
}
