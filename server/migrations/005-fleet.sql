ALTER TABLE vehicles ADD COLUMN last_lat REAL;
ALTER TABLE vehicles ADD COLUMN last_lng REAL;
ALTER TABLE vehicles ADD COLUMN position_at TEXT;
ALTER TABLE vehicles ADD COLUMN last_odometer INTEGER;
ALTER TABLE vehicles ADD COLUMN status_changed_at TEXT;
-- The order of the fleet board: by urgency of the status, then by registration.
ALTER TABLE vehicles ADD COLUMN board_key TEXT GENERATED ALWAYS AS (
  CASE status WHEN 'BrokenDown' THEN '1' WHEN 'OnDuty' THEN '2' WHEN 'Available' THEN '3' ELSE '4' END || reg_no_key
) VIRTUAL;
CREATE INDEX vehicles_on_board ON vehicles (board_key) WHERE active = 1;
CREATE INDEX vehicles_by_office ON vehicles (office_id, board_key) WHERE active = 1;

CREATE TABLE breakdowns (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  vehicle_id TEXT NOT NULL REFERENCES vehicles,
  driver_id TEXT NOT NULL REFERENCES users,
  -- The vehicle's office when the report arrived.
  office_id TEXT NOT NULL REFERENCES offices,
  issue_type TEXT NOT NULL,
  description TEXT NOT NULL,
  odometer INTEGER NOT NULL,
  lat REAL,
  lng REAL,
  location_text TEXT,
  status TEXT NOT NULL DEFAULT 'Reported'
    CHECK (status IN ('Reported', 'Acknowledged', 'Dispatched', 'Resolved', 'Closed')),
  is_open INTEGER NOT NULL GENERATED ALWAYS AS (status IN ('Reported', 'Acknowledged', 'Dispatched')) STORED,
  -- A withdrawal restores it.
  previous_vehicle_status TEXT NOT NULL,
  helper_name TEXT,
  helper_phone TEXT,
  eta_note TEXT,
  created_at TEXT NOT NULL,
  acknowledged_at TEXT,
  dispatched_at TEXT,
  -- NULL in a Closed report that the driver withdrew.
  resolved_at TEXT,
  closed_at TEXT,
  updated_at TEXT NOT NULL,
  CHECK ((lat IS NOT NULL AND lng IS NOT NULL) OR location_text IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX breakdowns_open_per_vehicle ON breakdowns (vehicle_id) WHERE is_open = 1;
CREATE INDEX breakdowns_open ON breakdowns (created_at) WHERE is_open = 1;
CREATE INDEX breakdowns_open_by_office ON breakdowns (office_id, created_at) WHERE is_open = 1;
CREATE INDEX breakdowns_by_time ON breakdowns (created_at);
CREATE INDEX breakdowns_by_status ON breakdowns (status, created_at);
CREATE INDEX breakdowns_by_office ON breakdowns (office_id, created_at);
CREATE INDEX breakdowns_by_driver ON breakdowns (driver_id, created_at);
CREATE INDEX breakdowns_by_vehicle ON breakdowns (vehicle_id, created_at);

CREATE TABLE breakdown_messages (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  breakdown_id TEXT NOT NULL REFERENCES breakdowns (id),
  author_id TEXT NOT NULL REFERENCES users,
  text TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX breakdown_messages_by_breakdown ON breakdown_messages (breakdown_id, at);
