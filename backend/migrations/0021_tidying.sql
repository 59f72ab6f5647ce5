-- Up Migration

-- These let the clean-up read only the batch that it deletes. A BRIN index cannot do that for pings:
-- it goes on matching the pages of deleted ones after new pings have filled them.
CREATE INDEX oldest_pings ON pings (at);
DROP INDEX pings_by_age;
CREATE INDEX oldest_notifications ON notifications (created_at);
CREATE INDEX oldest_idempotency_keys ON idempotency_keys (created_at);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
