-- name: ExportUserTables :many
-- One row per table that references users; records is NULL when the user has no row in it. It omits
-- credentials, other members' flags and blocks, and staff content that the user can no longer read.
SELECT 'users'::text AS table_name,
  jsonb_agg(to_jsonb(t) - 'password_hash' - 'name_vector' - 'email_vector')::jsonb AS records
FROM users t WHERE t.id = @user_id::uuid
UNION ALL SELECT 'memberships',
  jsonb_agg(to_jsonb(t) || jsonb_build_object('building', b.name, 'street', b.street, 'unit', u.label))
FROM memberships t
JOIN buildings b ON b.id = t.building_id
LEFT JOIN units u ON u.id = t.unit_id
WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'invitations', jsonb_agg(to_jsonb(t) - 'code')
FROM invitations t WHERE t.used_by = @user_id::uuid
UNION ALL SELECT 'sessions', jsonb_agg(to_jsonb(t))
FROM sessions t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'device_tokens', jsonb_agg(to_jsonb(t) - 'token')
FROM device_tokens t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'email_codes', jsonb_agg(to_jsonb(t) - 'code_hash')
FROM email_codes t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'notifications', jsonb_agg(to_jsonb(t) ORDER BY t.created_at)
FROM notifications t WHERE t.user_id = @user_id::uuid
  AND can_read_record(@user_id::uuid, t.target_type, t.target_id, @now::timestamptz)
UNION ALL SELECT 'notification_settings', jsonb_agg(to_jsonb(t))
FROM notification_settings t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'notice_reads', jsonb_agg(to_jsonb(t))
FROM notice_reads t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'document_reads', jsonb_agg(to_jsonb(t))
FROM document_reads t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'article_reads', jsonb_agg(to_jsonb(t))
FROM article_reads t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'article_bookmarks', jsonb_agg(to_jsonb(t))
FROM article_bookmarks t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'reports', jsonb_agg(to_jsonb(t) - 'search_vector' ORDER BY t.created_at)
FROM reports t WHERE t.reporter_id = @user_id::uuid
  OR (t.assignee_id = @user_id::uuid AND can_read_record(@user_id::uuid, 'report', t.id, @now::timestamptz))
UNION ALL SELECT 'report_history', jsonb_agg(to_jsonb(t) ORDER BY t.created_at)
FROM report_history t WHERE t.author_id = @user_id::uuid
UNION ALL SELECT 'report_comments', jsonb_agg(to_jsonb(t) ORDER BY t.created_at)
FROM report_comments t WHERE t.author_id = @user_id::uuid
  AND (NOT t.internal OR can_read_record(@user_id::uuid, 'report_comment', t.id, @now::timestamptz))
UNION ALL SELECT 'report_subscriptions', jsonb_agg(to_jsonb(t))
FROM report_subscriptions t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'listings', jsonb_agg(to_jsonb(t) - 'search_vector' ORDER BY t.created_at)
FROM listings t WHERE t.author_id = @user_id::uuid
UNION ALL SELECT 'listing_subscriptions', jsonb_agg(to_jsonb(t))
FROM listing_subscriptions t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'conversations', jsonb_agg(to_jsonb(t) || jsonb_build_object('peer_name', peer.display_name))
FROM conversations t
LEFT JOIN active_users peer ON peer.id IN (t.first_user_id, t.second_user_id) AND peer.id <> @user_id::uuid
WHERE t.first_user_id = @user_id::uuid OR t.second_user_id = @user_id::uuid
UNION ALL SELECT 'conversation_members', jsonb_agg(to_jsonb(t))
FROM conversation_members t WHERE t.user_id = @user_id::uuid
UNION ALL SELECT 'messages', jsonb_agg(to_jsonb(t) ORDER BY t.conversation_id, t.sequence)
FROM messages t
JOIN conversation_members own ON own.conversation_id = t.conversation_id
WHERE own.user_id = @user_id::uuid
UNION ALL SELECT 'blocks', jsonb_agg(to_jsonb(t))
FROM blocks t WHERE t.blocker_id = @user_id::uuid
UNION ALL SELECT 'flags', jsonb_agg(to_jsonb(t))
FROM flags t WHERE t.reporter_id = @user_id::uuid
UNION ALL SELECT 'buildings', jsonb_agg(to_jsonb(t) - 'address_vector')
FROM buildings t WHERE t.creator_id = @user_id::uuid
  AND can_read_record(@user_id::uuid, 'building', t.id, @now::timestamptz)
UNION ALL SELECT 'notices', jsonb_agg(to_jsonb(t) - 'search_vector' ORDER BY t.created_at)
FROM notices t WHERE t.author_id = @user_id::uuid
  AND can_read_record(@user_id::uuid, 'notice', t.id, @now::timestamptz)
UNION ALL SELECT 'documents', jsonb_agg(to_jsonb(t) - 'search_vector')
FROM documents t WHERE t.uploader_id = @user_id::uuid
  AND can_read_record(@user_id::uuid, 'document', t.id, @now::timestamptz)
UNION ALL SELECT 'articles', jsonb_agg((to_jsonb(t) || to_jsonb(translated)) - 'search_vector')
FROM articles t
JOIN article_translations translated ON translated.article_id = t.id
WHERE (t.author_id = @user_id::uuid OR t.editor_id = @user_id::uuid)
  AND can_read_record(@user_id::uuid, 'article', t.id, @now::timestamptz)
UNION ALL SELECT 'media', jsonb_agg(to_jsonb(t) ORDER BY t.created_at)
FROM media t WHERE t.uploader_id = @user_id::uuid;

-- name: ListExportedPhotoKeys :many
-- The user's photos, except those of staff content that the user can no longer read.
SELECT DISTINCT m.key FROM media m
LEFT JOIN media_attachments a ON a.media_key = m.key
WHERE m.uploader_id = @user_id::uuid AND m.kind = 'photo' AND CASE
  WHEN a.record_id IS NULL OR a.record_type IN ('report', 'listing') THEN true
  WHEN (SELECT NOT c.internal FROM report_comments c WHERE c.id = a.record_id) THEN true
  ELSE can_read_record(@user_id::uuid, a.record_type, a.record_id, @now::timestamptz)
END;
