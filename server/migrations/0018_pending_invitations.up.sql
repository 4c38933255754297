-- Until the next ANALYZE after many codes were issued, a lookup by occupancy would otherwise scan
-- the index of every building's pending codes.
CREATE INDEX ON invitations (occupancy_id, expires_at) WHERE used_at IS NULL AND NOT revoked;
