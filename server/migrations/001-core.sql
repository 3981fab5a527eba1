-- Instants are ISO 8601 UTC text with milliseconds, so they sort as text. Dates are YYYY-MM-DD.
-- A *_key column holds the normalized form of a name or code and carries its uniqueness.

CREATE TABLE offices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  district TEXT NOT NULL,
  phone TEXT,
  lat REAL,
  lng REAL,
  active INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE checkposts (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  district TEXT NOT NULL,
  office_id TEXT NOT NULL REFERENCES offices,
  lat REAL,
  lng REAL,
  active INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  reg_no TEXT NOT NULL,
  reg_no_key TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  office_id TEXT NOT NULL REFERENCES offices,
  status TEXT NOT NULL DEFAULT 'Available' CHECK (status IN ('Available', 'OnDuty', 'BrokenDown', 'UnderRepair')),
  updated_at TEXT NOT NULL,
  active INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  login TEXT NOT NULL UNIQUE,
  -- NULL until a password is issued.
  password_hash TEXT,
  -- Set while the password is a temporary one.
  password_expires_at TEXT,
  last_signed_in_at TEXT
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  auth_subject TEXT NOT NULL UNIQUE REFERENCES accounts,
  employee_code TEXT NOT NULL UNIQUE,
  full_name TEXT NOT NULL,
  phone TEXT,
  -- JSON array of role names.
  roles TEXT NOT NULL,
  is_official INTEGER NOT NULL GENERATED ALWAYS AS (instr(roles, '"official"') > 0) STORED,
  has_statewide_scope INTEGER NOT NULL DEFAULT 0,
  office_id TEXT NOT NULL REFERENCES offices,
  checkpost_id TEXT REFERENCES checkposts,
  -- The only link between a driver and a vehicle.
  vehicle_id TEXT UNIQUE REFERENCES vehicles,
  approver_id TEXT REFERENCES users,
  active INTEGER NOT NULL DEFAULT 1
) STRICT;
CREATE INDEX users_by_name ON users (full_name);
CREATE INDEX users_by_office ON users (office_id, full_name);
CREATE INDEX users_by_approver ON users (approver_id);
CREATE INDEX users_statewide ON users (id) WHERE has_statewide_scope = 1;

-- A session is one refresh token family.
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  account_id TEXT NOT NULL REFERENCES accounts,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE refresh_tokens (
  token_hash TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at TEXT NOT NULL,
  is_revoked INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id, is_revoked);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

CREATE TABLE client_requests (
  client_id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  request_hash TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  uploaded_by TEXT NOT NULL REFERENCES users,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX photos_by_record ON photos (record_id);

CREATE TABLE notifications (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users,
  module TEXT NOT NULL,
  type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  -- JSON object that the app interpolates into the translated text.
  parameters TEXT NOT NULL,
  -- 0 when the user received it as an official, so it is removed when their scope changes.
  is_own_record INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  read_at TEXT
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, created_at);
CREATE INDEX notifications_by_module ON notifications (user_id, module, created_at);
CREATE INDEX notifications_unread_by_time ON notifications (user_id, created_at) WHERE read_at IS NULL;
CREATE INDEX notifications_unread ON notifications (user_id, module, record_id) WHERE read_at IS NULL;

CREATE TABLE audit_events (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  -- NULL for the command line and for a failed sign-in.
  actor_id TEXT REFERENCES users,
  action TEXT NOT NULL,
  target_id TEXT,
  target_label TEXT NOT NULL,
  details TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE TRIGGER audit_events_reject_update BEFORE UPDATE ON audit_events
BEGIN SELECT RAISE(ABORT, 'audit_events is append-only'); END;
CREATE TRIGGER audit_events_reject_delete BEFORE DELETE ON audit_events
BEGIN SELECT RAISE(ABORT, 'audit_events is append-only'); END;
