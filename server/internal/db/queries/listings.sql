-- name: ListOpenListings :many
-- Reads one page from each of the user's buildings in index order, and merges the pages.
SELECT d.*
FROM (SELECT DISTINCT building_id FROM memberships WHERE user_id = @user_id) m
CROSS JOIN LATERAL (
  SELECT l.id FROM listings l
  JOIN active_users author ON author.id = l.author_id
  WHERE l.building_id = m.building_id AND l.status = 'open' AND l.expires_at > @now::timestamptz
    AND coalesce(l.kind = sqlc.narg(kind)::text, true)
    AND coalesce(l.category = sqlc.narg(category)::text, true)
    AND (@search_text::text = '' OR l.search_vector @@ (SELECT to_search_query(@search_text::text)))
    AND (l.created_at, l.id) < (@after_time::timestamptz, @after_id::uuid)
  ORDER BY l.created_at DESC, l.id DESC
  LIMIT @row_limit::int
) page
JOIN listing_details d ON d.id = page.id
WHERE coalesce(m.building_id = sqlc.narg(building_id)::uuid, true)
ORDER BY d.created_at DESC, d.id DESC
LIMIT @row_limit::int;

-- name: ListOwnListings :many
SELECT d.* FROM listings l
JOIN listing_details d ON d.id = l.id
WHERE l.author_id = @user_id
  AND l.building_id IN (SELECT m.building_id FROM memberships m WHERE m.user_id = @user_id)
  AND coalesce(l.building_id = sqlc.narg(building_id)::uuid, true)
  AND coalesce(l.kind = sqlc.narg(kind)::text, true)
  AND coalesce(l.category = sqlc.narg(category)::text, true)
  AND (@search_text::text = '' OR l.search_vector @@ (SELECT to_search_query(@search_text::text)))
  AND (l.created_at, l.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY l.created_at DESC, l.id DESC
LIMIT @row_limit::int;

-- name: GetListing :one
SELECT d.* FROM listing_details d
WHERE d.id = @id
  AND EXISTS (SELECT FROM listing_readers r WHERE r.listing_id = @id AND r.user_id = @user_id);

-- name: LockListing :exec
SELECT FROM listings WHERE id = @id FOR NO KEY UPDATE;

-- name: CreateListing :one
-- Returns no row for a repeated client_id.
INSERT INTO listings (
  building_id, author_id, client_id, kind, category, title, body, price, photo_keys,
  created_at, expires_at
)
VALUES (
  @building_id, @author_id, @client_id, @kind, @category, @title, @body, @price,
  coalesce(@photo_keys::uuid[], '{}'), @now, @expires_at
)
ON CONFLICT (author_id, client_id) DO NOTHING
RETURNING id;

-- name: GetListingIDByClientID :one
SELECT id FROM listings WHERE author_id = @author_id AND client_id = @client_id;

-- name: UpdateListing :exec
UPDATE listings
SET kind = @kind, category = @category, title = @title, body = @body, price = @price,
  photo_keys = coalesce(@photo_keys::uuid[], '{}')
WHERE id = @id;

-- name: ReserveListing :exec
UPDATE listings SET reserved = @reserved WHERE id = @id;

-- name: CloseListing :exec
UPDATE listings SET status = 'closed' WHERE id = @id;

-- name: ReopenListing :exec
UPDATE listings
SET status = 'open', reopened = true, reserved = false, expiry_reminder_sent = false,
  expires_at = @expires_at
WHERE id = @id;

-- name: RemoveListing :exec
UPDATE listings SET status = 'removed', removal_reason = @reason::text WHERE id = @id;

-- name: DeleteListing :exec
DELETE FROM listings WHERE id = @id;

-- name: ListListingReaderIDs :many
SELECT DISTINCT user_id FROM listing_readers WHERE listing_id = @listing_id;

-- name: ClaimListingExpiryReminders :many
UPDATE listings l SET expiry_reminder_sent = true
FROM buildings b
WHERE b.id = l.building_id AND l.id = ANY (ARRAY(
  SELECT due.id FROM listings due
  WHERE due.status = 'open' AND NOT due.expiry_reminder_sent
    AND due.expires_at > @now::timestamptz AND due.expires_at <= @expires_before::timestamptz
  LIMIT @row_limit::int FOR NO KEY UPDATE SKIP LOCKED
))
RETURNING l.id, l.building_id, l.author_id, l.title, l.expires_at, b.time_zone;

-- name: CloseExpiredListings :many
UPDATE listings l SET status = 'closed'
WHERE l.id = ANY (ARRAY(
  SELECT due.id FROM listings due
  WHERE due.status = 'open' AND due.expires_at <= @now::timestamptz
  LIMIT @row_limit::int FOR NO KEY UPDATE SKIP LOCKED
))
RETURNING l.id, l.building_id, l.author_id, l.title, l.reopened;

-- name: ListListingSubscriptions :many
SELECT kind, category FROM listing_subscriptions WHERE user_id = @user_id ORDER BY kind, category;

-- name: CreateListingSubscription :exec
INSERT INTO listing_subscriptions (user_id, kind, category) VALUES (@user_id, @kind, @category)
ON CONFLICT DO NOTHING;

-- name: DeleteListingSubscription :exec
DELETE FROM listing_subscriptions WHERE user_id = @user_id AND kind = @kind AND category = @category;

-- name: ListListingSubscriberIDs :many
SELECT DISTINCT s.user_id FROM memberships m
JOIN listing_subscriptions s ON s.user_id = m.user_id
WHERE m.building_id = @building_id AND s.kind = @kind AND s.category = @category;
