CREATE TABLE grievances (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  ref_no TEXT NOT NULL UNIQUE,
  raised_by TEXT NOT NULL REFERENCES users,
  office_id TEXT NOT NULL REFERENCES offices,
  category TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Submitted', 'Assigned', 'InProgress', 'Resolved', 'Closed', 'Reopened')),
  is_open INTEGER NOT NULL GENERATED ALWAYS AS (status NOT IN ('Resolved', 'Closed')) STORED,
  is_confidential INTEGER NOT NULL,
  is_overdue_notified INTEGER NOT NULL DEFAULT 0,
  assigned_to TEXT REFERENCES users,
  created_at TEXT NOT NULL,
  resolved_at TEXT,
  resolution_seconds INTEGER GENERATED ALWAYS AS (unixepoch(resolved_at) - unixepoch(created_at)) STORED,
  updated_at TEXT NOT NULL,
  subject TEXT NOT NULL,
  description TEXT NOT NULL,
  resolution_note TEXT
) STRICT;
-- Lists sort by (created_at, sequence). The columns after those let a filter or a count skip the table.
CREATE INDEX grievances_by_time ON grievances (created_at);
CREATE INDEX grievances_by_status ON grievances (status, created_at);
CREATE INDEX grievances_by_open ON grievances (is_open, created_at, sequence, status, category, raised_by, is_overdue_notified);
CREATE INDEX grievances_by_office ON grievances (office_id, created_at, sequence, is_confidential, category);
CREATE INDEX grievances_by_office_status ON grievances (office_id, status, created_at, sequence, is_confidential);
CREATE INDEX grievances_by_office_open ON grievances (office_id, is_open, created_at, sequence, is_confidential, status, category);
CREATE INDEX grievances_by_complainant ON grievances (raised_by, created_at, sequence, office_id, is_confidential, is_open);
CREATE INDEX grievances_by_assignee ON grievances (assigned_to, office_id, is_open);

CREATE TABLE grievance_counters (
  year INTEGER PRIMARY KEY,
  last_number INTEGER NOT NULL
) STRICT;

CREATE TABLE grievance_events (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  grievance_id TEXT NOT NULL REFERENCES grievances (id),
  -- NULL for the automatic close.
  actor_id TEXT REFERENCES users,
  type TEXT NOT NULL CHECK (type IN ('status', 'comment', 'assign')),
  text TEXT NOT NULL,
  from_status TEXT,
  to_status TEXT,
  assigned_to TEXT REFERENCES users,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX grievance_events_by_grievance ON grievance_events (grievance_id, at);

-- The subject and the reference never change, so an insert trigger keeps the index current.
CREATE VIRTUAL TABLE grievance_search USING fts5 (text, content = '', columnsize = 0, tokenize = 'trigram');
CREATE VIRTUAL TABLE grievance_search_terms USING fts5vocab (grievance_search, instance);
CREATE TRIGGER grievances_index_search AFTER INSERT ON grievances
BEGIN INSERT INTO grievance_search (rowid, text) VALUES (new.sequence, new.ref_no || ' ' || new.subject || '  '); END;
