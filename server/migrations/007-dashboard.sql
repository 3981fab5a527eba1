-- NULL while the grievance is open. Reopening clears resolved_at, so this runs to the latest resolution.
ALTER TABLE grievances ADD COLUMN resolution_seconds INTEGER
  GENERATED ALWAYS AS (unixepoch(resolved_at) - unixepoch(created_at)) VIRTUAL;

-- These cover the mean resolution time of a date range, and order its list.
CREATE INDEX grievances_by_resolution ON grievances (resolved_at, resolution_seconds) WHERE resolved_at IS NOT NULL;
CREATE INDEX grievances_by_office_resolution ON grievances (office_id, resolved_at, is_confidential, resolution_seconds)
  WHERE resolved_at IS NOT NULL;
