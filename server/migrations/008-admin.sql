CREATE INDEX audit_events_by_time ON audit_events (at);
CREATE INDEX audit_events_by_action ON audit_events (action, at);
CREATE INDEX audit_events_by_actor ON audit_events (actor_id, at);
CREATE INDEX audit_events_by_target ON audit_events (target_id, at);
CREATE INDEX audit_events_by_actor_action ON audit_events (actor_id, action, at);
CREATE INDEX audit_events_by_target_action ON audit_events (target_id, action, at);

-- The setup checklist runs with each Home request of an administrator.
CREATE INDEX accounts_without_password ON accounts (id) WHERE password_hash IS NULL;
CREATE INDEX users_active_officials ON users (id) WHERE is_official = 1 AND active = 1;
