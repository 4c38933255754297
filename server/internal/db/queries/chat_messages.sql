-- name: CreateMessage :one
-- Requires LockConversation. Returns no row, and changes nothing, for a repeated client_id.
WITH message AS (
  INSERT INTO messages (conversation_id, sequence, sender_id, client_id, text, photo_keys, created_at)
  SELECT c.id, c.last_sequence + 1, @sender_id, @client_id, @text, coalesce(@photo_keys::uuid[], '{}'),
    greatest(@now::timestamptz, c.last_message_at)
  FROM conversations c WHERE c.id = @conversation_id
  ON CONFLICT (sender_id, client_id) DO NOTHING
  RETURNING *
), conversation AS (
  UPDATE conversations c SET last_sequence = message.sequence, last_message_at = message.created_at
  FROM message WHERE c.id = message.conversation_id
), members AS (
  UPDATE conversation_members m
  SET last_message_at = message.created_at,
    unread_count = m.unread_count + (m.user_id <> message.sender_id)::integer
  FROM message WHERE m.conversation_id = message.conversation_id
)
SELECT * FROM message;

-- name: GetMessageByClientID :one
SELECT * FROM messages WHERE sender_id = @sender_id AND client_id = @client_id;

-- name: ListMessagesBefore :many
SELECT m.* FROM messages m
JOIN conversation_members own ON own.conversation_id = m.conversation_id AND own.user_id = @user_id
WHERE m.conversation_id = @conversation_id AND m.sequence < @sequence
ORDER BY m.sequence DESC
LIMIT @row_limit::integer;

-- name: ListMessagesAfter :many
SELECT m.* FROM messages m
JOIN conversation_members own ON own.conversation_id = m.conversation_id AND own.user_id = @user_id
WHERE m.conversation_id = @conversation_id AND m.sequence > @sequence
ORDER BY m.sequence
LIMIT @row_limit::integer;
