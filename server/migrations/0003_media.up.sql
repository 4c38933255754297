CREATE TABLE media (
  key uuid PRIMARY KEY,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  kind text NOT NULL CHECK (kind IN ('photo', 'document')),
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL CHECK (size_bytes > 0),
  created_at timestamptz NOT NULL,
  UNIQUE (uploader_id, client_id)
);

-- A file is readable by whoever can read a record that it is attached to.
CREATE TABLE media_attachments (
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  media_key uuid NOT NULL REFERENCES media,
  PRIMARY KEY (record_id, media_key)
);
CREATE INDEX ON media_attachments (media_key);
