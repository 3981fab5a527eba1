import type { RequestContext } from '../../context.ts';
import { toNameKey } from '../../domain/text.ts';
import { isOfficeInScope } from '../auth/permissions.ts';
import type { InspectionSummaryRow } from './queries.ts';
import type { InspectionSite, SiteScore } from './schemas.ts';

const MAX_EARLIER_SCORE_COUNT = 5;
const MAX_SITE_COUNT = 300;

/** A site is identified by its office and its name, without regard to letter case or repeated white space. */
export function listEarlierScores({ database, user }: RequestContext, inspection: InspectionSummaryRow): SiteScore[] {
  return database.listRows(
    `SELECT id, completed_at AS completedAt, compliance_score AS complianceScore,
       (SELECT full_name FROM users WHERE users.id = inspector_id) AS inspectorName
     FROM inspections
     WHERE office_id = @officeId AND site_key = @siteKey AND completed_at < coalesce(@completedAt, '9999')
       AND (@isOfficeInScope OR inspector_id = @userId)
     ORDER BY completed_at DESC LIMIT ${MAX_EARLIER_SCORE_COUNT}`,
    {
      ...inspection,
      siteKey: toNameKey(inspection.siteName),
      isOfficeInScope: isOfficeInScope(user, inspection.officeId),
      userId: user.id,
    },
  );
}

/** Returns the sites of the caller's office, the most recently scheduled first. */
export function listOfficeSites({ database, user }: RequestContext): InspectionSite[] {
  return database.listRows(
    `SELECT site_name AS siteName, site_type AS siteType FROM inspections
     WHERE sequence IN (SELECT max(sequence) FROM inspections WHERE office_id = @officeId GROUP BY site_key)
     ORDER BY sequence DESC LIMIT ${MAX_SITE_COUNT}`,
    { officeId: user.officeId },
  );
}
