-- Whether viewer can read a record at the time as_of. Files and notifications follow the record
-- that they refer to; each record type's rule is its *_readers view.
CREATE FUNCTION can_read_record(viewer uuid, target_type text, target uuid, as_of timestamptz)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  CASE target_type
  WHEN 'account' THEN
    RETURN viewer = target;
  WHEN 'building' THEN
    RETURN EXISTS (SELECT FROM memberships WHERE building_id = target AND user_id = viewer);
  WHEN 'notice' THEN
    RETURN EXISTS (
      SELECT FROM notice_readers
      WHERE notice_id = target AND user_id = viewer AND readable_from <= as_of
    );
  WHEN 'report' THEN
    RETURN EXISTS (SELECT FROM report_readers WHERE report_id = target AND user_id = viewer);
  WHEN 'report_comment' THEN
    RETURN EXISTS (
      SELECT FROM report_comment_readers WHERE comment_id = target AND user_id = viewer
    );
  WHEN 'shared_report' THEN
    RETURN EXISTS (SELECT FROM shared_report_readers WHERE report_id = target AND user_id = viewer);
  WHEN 'listing' THEN
    RETURN EXISTS (SELECT FROM listing_readers WHERE listing_id = target AND user_id = viewer);
  WHEN 'article' THEN
    RETURN EXISTS (
      SELECT FROM article_readers
      WHERE article_id = target AND user_id = viewer AND readable_from <= as_of
    );
  WHEN 'conversation' THEN
    RETURN EXISTS (
      SELECT FROM conversation_members WHERE conversation_id = target AND user_id = viewer
    );
  WHEN 'message' THEN
    RETURN EXISTS (
      SELECT FROM messages JOIN conversation_members USING (conversation_id)
      WHERE id = target AND user_id = viewer
    ) OR EXISTS (SELECT FROM flag_readers WHERE message_id = target AND user_id = viewer);
  WHEN 'document' THEN
    RETURN EXISTS (SELECT FROM document_readers WHERE document_id = target AND user_id = viewer);
  WHEN 'flag' THEN
    RETURN EXISTS (SELECT FROM flag_readers WHERE flag_id = target AND user_id = viewer);
  WHEN 'deletion_request' THEN
    RETURN EXISTS (
      SELECT FROM deletion_request_readers WHERE request_id = target AND user_id = viewer
    );
  END CASE;
END
$$;
