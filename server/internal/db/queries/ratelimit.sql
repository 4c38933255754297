-- name: IncrementAttemptCounter :one
INSERT INTO attempt_counters AS c (key_hash, attempt_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
  attempt_count = CASE WHEN c.expires_at > @now THEN c.attempt_count + 1 ELSE 1 END,
  expires_at = CASE WHEN c.expires_at > @now THEN c.expires_at ELSE excluded.expires_at END
RETURNING attempt_count;

-- name: DecrementAttemptCounter :exec
UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = @key_hash;

-- name: GetAttemptCount :one
SELECT coalesce(max(attempt_count), 0)::integer FROM attempt_counters
WHERE key_hash = @key_hash AND expires_at > @now;

-- name: DeleteExpiredAttemptCounters :exec
DELETE FROM attempt_counters WHERE expires_at <= @now;
