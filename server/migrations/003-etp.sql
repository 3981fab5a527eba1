CREATE TABLE api_keys (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  key_hash TEXT NOT NULL UNIQUE,
  key_prefix TEXT NOT NULL,
  created_at TEXT NOT NULL,
  last_used_at TEXT,
  revoked_at TEXT
) STRICT;

CREATE TABLE transit_passes (
  pass_no TEXT PRIMARY KEY,
  issued_at TEXT NOT NULL,
  valid_until TEXT NOT NULL,
  mineral TEXT NOT NULL,
  quantity_kg INTEGER NOT NULL CHECK (quantity_kg > 0),
  vehicle_reg_no TEXT NOT NULL,
  origin TEXT NOT NULL,
  destination TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Active', 'Used', 'Cancelled', 'Expired')),
  -- Copied from the Verified verification, so that a lookup reads one row.
  used_at TEXT,
  used_checkpost_id TEXT REFERENCES checkposts
) STRICT, WITHOUT ROWID;

-- One row, written by every batch of passes.
CREATE TABLE pass_intake (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  last_received_at TEXT NOT NULL
) STRICT;

-- Where an operator was posted until a transfer, so that a check queued before it is filed there.
CREATE TABLE past_postings (
  user_id TEXT NOT NULL REFERENCES users,
  ended_at TEXT NOT NULL,
  checkpost_id TEXT NOT NULL REFERENCES checkposts
) STRICT;
CREATE INDEX past_postings_by_user ON past_postings (user_id, ended_at);

CREATE TABLE verifications (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  office_id TEXT NOT NULL REFERENCES offices,
  checkpost_id TEXT NOT NULL REFERENCES checkposts,
  operator_id TEXT NOT NULL REFERENCES users,
  -- The capture time, and its date in the directorate's time zone.
  at TEXT NOT NULL,
  local_date TEXT NOT NULL,
  received_at TEXT NOT NULL,
  -- Not a foreign key: a NotFound result names a pass that does not exist.
  pass_no TEXT NOT NULL,
  seen_vehicle_reg_no TEXT NOT NULL,
  seen_vehicle_key TEXT NOT NULL,
  -- The pass number and the registration without separators.
  search_key TEXT NOT NULL,
  observed_quantity_kg INTEGER CHECK (observed_quantity_kg > 0),
  computed_verdict TEXT NOT NULL CHECK (computed_verdict IN ('Verified', 'Flagged', 'NotFound')),
  verdict TEXT NOT NULL CHECK (verdict = computed_verdict OR (computed_verdict = 'Verified' AND verdict = 'Flagged')),
  -- JSON arrays of codes.
  reasons TEXT NOT NULL,
  review_reasons TEXT NOT NULL,
  -- NULL when no review is needed.
  review_status TEXT CHECK (review_status IN ('Open', 'Closed')),
  reviewed_by TEXT REFERENCES users,
  reviewed_at TEXT,
  review_note TEXT,
  remark TEXT NOT NULL,
  -- JSON of the pass as it stood before this verification. NULL for NotFound.
  pass TEXT
) STRICT;
CREATE UNIQUE INDEX verifications_one_use_per_pass ON verifications (pass_no) WHERE verdict = 'Verified';
CREATE INDEX verifications_by_time ON verifications (at);
CREATE INDEX verifications_by_office ON verifications (office_id, at);
CREATE INDEX verifications_by_checkpost ON verifications (checkpost_id, at);
-- The remaining indexes are partial, so a clean truck writes to none of them.
CREATE INDEX verifications_flagged_by_pass ON verifications (pass_no) WHERE verdict = 'Flagged';
CREATE INDEX verifications_flagged_by_vehicle ON verifications (seen_vehicle_key, at) WHERE verdict = 'Flagged';
CREATE INDEX verifications_invalid_by_time ON verifications (at) WHERE verdict <> 'Verified';
CREATE INDEX verifications_invalid_by_office ON verifications (office_id, at) WHERE verdict <> 'Verified';
CREATE INDEX verifications_not_found_by_time ON verifications (at) WHERE verdict = 'NotFound';
CREATE INDEX verifications_review_by_time ON verifications (review_status, at) WHERE review_status IS NOT NULL;
CREATE INDEX verifications_review_by_office ON verifications (office_id, review_status, at)
  WHERE review_status IS NOT NULL;

CREATE VIRTUAL TABLE verification_search USING fts5 (search_key, content = '', columnsize = 0, tokenize = 'trigram');
CREATE VIRTUAL TABLE verification_search_terms USING fts5vocab (verification_search, instance);
-- One row: the last verification in the search index.
CREATE TABLE verification_search_progress (last_sequence INTEGER NOT NULL) STRICT;
INSERT INTO verification_search_progress VALUES (0);

-- Totals come from these two tables, which the triggers below maintain.
CREATE TABLE verification_daily_counts (
  local_date TEXT NOT NULL,
  office_id TEXT NOT NULL,
  checkpost_id TEXT NOT NULL,
  verdict TEXT NOT NULL,
  verification_count INTEGER NOT NULL,
  PRIMARY KEY (local_date, office_id, checkpost_id, verdict)
) STRICT, WITHOUT ROWID;
CREATE INDEX verification_daily_counts_by_office ON verification_daily_counts (office_id, local_date);
CREATE INDEX verification_daily_counts_by_checkpost ON verification_daily_counts (checkpost_id, local_date);

CREATE TABLE open_review_counts (
  office_id TEXT PRIMARY KEY,
  review_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER verifications_after_insert AFTER INSERT ON verifications BEGIN
  INSERT INTO verification_daily_counts VALUES (new.local_date, new.office_id, new.checkpost_id, new.verdict, 1)
    ON CONFLICT DO UPDATE SET verification_count = verification_count + 1;
  INSERT INTO open_review_counts SELECT new.office_id, 1 WHERE new.review_status = 'Open'
    ON CONFLICT DO UPDATE SET review_count = review_count + 1;
END;

CREATE TRIGGER verifications_after_review AFTER UPDATE OF review_status ON verifications
WHEN old.review_status = 'Open' AND new.review_status = 'Closed' BEGIN
  UPDATE open_review_counts SET review_count = review_count - 1 WHERE office_id = new.office_id;
END;

CREATE TRIGGER verifications_reject_update BEFORE UPDATE OF id, office_id, checkpost_id, operator_id, at, local_date,
  received_at, pass_no, seen_vehicle_reg_no, seen_vehicle_key, search_key, observed_quantity_kg, computed_verdict,
  verdict, reasons, review_reasons, remark, pass ON verifications
BEGIN SELECT RAISE(ABORT, 'A verification is immutable apart from its review'); END;
CREATE TRIGGER verifications_reject_delete BEFORE DELETE ON verifications
BEGIN SELECT RAISE(ABORT, 'A verification cannot be deleted'); END;
