-- These cover the mean resolution time of a date range, and order its list.
CREATE INDEX grievances_by_resolution ON grievances (resolved_at, resolution_seconds) WHERE resolved_at IS NOT NULL;
CREATE INDEX grievances_by_office_resolution ON grievances (office_id, resolved_at, is_confidential, resolution_seconds)
  WHERE resolved_at IS NOT NULL;

-- verification_daily_counts has a row per checkpost and verdict, about six times as many to add up for a year.
CREATE TABLE office_daily_verification_counts (
  office_id TEXT NOT NULL,
  local_date TEXT NOT NULL,
  valid_count INTEGER NOT NULL,
  invalid_count INTEGER NOT NULL,
  PRIMARY KEY (office_id, local_date)
) STRICT, WITHOUT ROWID;

-- A verification is immutable, so an insert trigger keeps the counts current.
CREATE TRIGGER verifications_count_by_office AFTER INSERT ON verifications BEGIN
  INSERT INTO office_daily_verification_counts
    VALUES (new.office_id, new.local_date, new.verdict = 'Verified', new.verdict <> 'Verified')
    ON CONFLICT DO UPDATE SET
      valid_count = valid_count + excluded.valid_count, invalid_count = invalid_count + excluded.invalid_count;
END;
