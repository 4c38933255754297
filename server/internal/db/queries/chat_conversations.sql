-- name: ListConversations :many
-- A conversation without messages has no last_message_at and is not listed.
SELECT * FROM conversation_summaries
WHERE user_id = @user_id
  AND (last_message_at, conversation_id) < (@after_time::timestamptz, @after_id::uuid)
  AND (
    @search_text::text = ''
    OR to_search_vector(peer_name) @@ (SELECT to_search_query(@search_text::text))
  )
ORDER BY last_message_at DESC, conversation_id DESC
LIMIT @row_limit::integer;

-- name: GetConversation :one
SELECT * FROM conversation_summaries WHERE conversation_id = @conversation_id AND user_id = @user_id;

-- name: GetConversationState :one
SELECT peer_id, state FROM conversation_states
WHERE conversation_id = @conversation_id AND user_id = @user_id;

-- name: LockConversation :one
-- Serializes the writes of a conversation, so that its messages commit in sequence order.
SELECT s.peer_id, s.state, s.building_id
FROM conversations c
JOIN conversation_states s ON s.conversation_id = c.id
WHERE c.id = @conversation_id AND s.user_id = @user_id
FOR NO KEY UPDATE OF c;

-- name: EnsureConversation :one
-- Returns no row unless the two users share a building.
WITH conversation AS (
  INSERT INTO conversations (first_user_id, second_user_id)
  SELECT least(@user_id::uuid, u.id), greatest(@user_id::uuid, u.id)
  FROM active_users u
  WHERE u.id = @recipient_id::uuid AND EXISTS (
    SELECT FROM memberships own JOIN memberships peer USING (building_id)
    WHERE own.user_id = @user_id::uuid AND peer.user_id = u.id
  )
  ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET listing_id = conversations.listing_id
  RETURNING id, first_user_id, second_user_id
), members AS (
  INSERT INTO conversation_members (conversation_id, user_id)
  SELECT id, unnest(ARRAY[first_user_id, second_user_id]) FROM conversation
  ON CONFLICT DO NOTHING
)
SELECT id FROM conversation;

-- name: SetConversationListing :one
-- Returns no row unless a member of the conversation posted the listing and user_id can read it.
UPDATE conversations c SET listing_id = l.id
FROM listings l
WHERE c.id = @conversation_id AND l.id = @listing_id
  AND l.author_id IN (c.first_user_id, c.second_user_id)
  AND EXISTS (SELECT FROM listing_readers r WHERE r.listing_id = l.id AND r.user_id = @user_id)
RETURNING c.id;

-- name: MarkConversationDelivered :one
-- Returns no row unless the marker advances.
UPDATE conversation_members own
SET delivered_sequence = least(@sequence::bigint, c.last_sequence)
FROM conversations c
WHERE c.id = own.conversation_id AND own.conversation_id = @conversation_id AND own.user_id = @user_id
  AND own.delivered_sequence < least(@sequence::bigint, c.last_sequence)
RETURNING own.delivered_sequence;

-- name: MarkConversationRead :one
-- Returns no row unless the marker advances. unread_count is exact only after LockConversation.
UPDATE conversation_members own
SET read_sequence = least(@sequence::bigint, c.last_sequence),
  delivered_sequence = greatest(own.delivered_sequence, least(@sequence::bigint, c.last_sequence)),
  unread_count = (
    SELECT count(*) FROM messages m
    WHERE m.conversation_id = c.id AND m.sequence > @sequence::bigint AND m.sender_id <> own.user_id
  )
FROM conversations c
WHERE c.id = own.conversation_id AND own.conversation_id = @conversation_id AND own.user_id = @user_id
  AND own.read_sequence < least(@sequence::bigint, c.last_sequence)
RETURNING own.read_sequence, own.unread_count;

-- name: MarkConversationNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE user_id = @user_id AND target_id = @conversation_id AND read_at IS NULL;
