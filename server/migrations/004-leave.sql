-- Day counts are multiples of 0.5, which REAL holds and adds exactly.

CREATE TABLE leave_types (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  allow_half_day INTEGER NOT NULL,
  active INTEGER NOT NULL DEFAULT 1
) STRICT;

-- A row applies from from_year until the next row, so that an edit leaves earlier years as they were.
CREATE TABLE leave_quotas (
  leave_type_id TEXT NOT NULL REFERENCES leave_types,
  from_year INTEGER NOT NULL,
  quota REAL NOT NULL CHECK (quota >= 0),
  PRIMARY KEY (leave_type_id, from_year)
) STRICT, WITHOUT ROWID;

-- Holds only what an administrator set. Used and pending days are summed from leave_charges.
CREATE TABLE leave_balance_settings (
  user_id TEXT NOT NULL REFERENCES users,
  year INTEGER NOT NULL,
  leave_type_id TEXT NOT NULL REFERENCES leave_types,
  -- NULL follows leave_quotas.
  quota REAL CHECK (quota >= 0),
  opening_used_days REAL NOT NULL CHECK (opening_used_days >= 0),
  PRIMARY KEY (user_id, year, leave_type_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  -- NULL for a state-wide holiday.
  office_id TEXT REFERENCES offices,
  active INTEGER NOT NULL DEFAULT 1
) STRICT;
CREATE UNIQUE INDEX holidays_by_date ON holidays (date, name_key, ifnull(office_id, ''));

CREATE TABLE leave_requests (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users,
  -- The requester's office when applying. Its holidays apply to every recount.
  office_id TEXT NOT NULL REFERENCES offices,
  leave_type_id TEXT NOT NULL REFERENCES leave_types,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date >= start_date),
  half_day INTEGER NOT NULL CHECK (half_day = 0 OR end_date = start_date),
  reason TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('Pending', 'Approved', 'Rejected', 'Cancelled')),
  approver_id TEXT NOT NULL REFERENCES users CHECK (approver_id <> user_id),
  approver_remark TEXT,
  created_at TEXT NOT NULL,
  decided_at TEXT,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX leave_requests_by_user ON leave_requests (user_id, created_at);
CREATE INDEX leave_requests_pending ON leave_requests (approver_id, created_at) WHERE status = 'Pending';
CREATE INDEX leave_requests_decided ON leave_requests (approver_id, updated_at) WHERE status <> 'Pending';
CREATE INDEX leave_requests_active_by_user ON leave_requests (user_id, end_date, start_date)
  WHERE status IN ('Pending', 'Approved');
CREATE INDEX leave_requests_active_by_date ON leave_requests (end_date, start_date)
  WHERE status IN ('Pending', 'Approved');

-- The days of a request in each calendar year.
CREATE TABLE leave_charges (
  request_id TEXT NOT NULL REFERENCES leave_requests (id),
  year INTEGER NOT NULL,
  days REAL NOT NULL CHECK (days >= 0),
  PRIMARY KEY (request_id, year)
) STRICT, WITHOUT ROWID;

CREATE TABLE leave_events (
  sequence INTEGER PRIMARY KEY,
  request_id TEXT NOT NULL REFERENCES leave_requests (id),
  type TEXT NOT NULL,
  -- NULL for the command line.
  actor_id TEXT REFERENCES users,
  text TEXT NOT NULL,
  days REAL NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX leave_events_by_request ON leave_events (request_id);
