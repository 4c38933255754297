-- name: NotifyInstances :exec
SELECT pg_notify(@channel::text, unnest(@payloads::text[]));
