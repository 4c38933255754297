//go:build faults

package faults_test

import (
	"encoding/json"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/dev/process"
	"foyer/dev/seed"
	"foyer/internal/app"
	"foyer/internal/media"
	"foyer/internal/servertest"
)

// Selects the path of every record and file, with one user who can read it.
const readablePathsQuery = `
	SELECT path, (SELECT u.id FROM users u WHERE can_read_record(u.id, record_type, record_id, now()) LIMIT 1)
	FROM (
		SELECT '/buildings/' || id, 'building', id FROM buildings
		UNION SELECT '/notices/' || id, 'notice', id FROM notices
		UNION SELECT '/reports/' || id || unnest(ARRAY['', '/comments']), 'report', id FROM reports
		UNION SELECT '/listings/' || id, 'listing', id FROM listing_details
		UNION SELECT '/articles/' || id, 'article', id FROM articles
		UNION SELECT '/conversations/' || id || '/messages', 'conversation', id FROM conversations
		UNION SELECT '/documents/' || id || unnest(ARRAY['', '/file']), 'document', id FROM documents
		UNION SELECT '/media/' || media_key || unnest(ARRAY['', '?thumbnail=true']), record_type, record_id FROM media_attachments
	) records (path, record_type, record_id)`

// runDocumentedCommands runs the first shell block under a heading of the operator's manual.
func runDocumentedCommands(t *testing.T, heading, databaseURL, storageDirectory, backupDirectory string) {
	manual := lo.Must(os.ReadFile("../../docs/operations.md"))
	script := regexp.MustCompile("(?s)# " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(manual)[1]
	command := exec.CommandContext(t.Context(), "sh", "-ec", string(script))
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL, "STORAGE="+storageDirectory, "BACKUP="+backupDirectory)
	output, err := command.CombinedOutput()
	require.NoError(t, err, string(output))
}

func TestRestoredInstallationServesEveryRecordAndFile(t *testing.T) {
	ctx := t.Context()
	storage, restoredStorage, backup := t.TempDir(), filepath.Join(t.TempDir(), "files"), filepath.Join(t.TempDir(), "backup")
	original := servertest.CreateServer(t, func(options *app.Options) { options.Bucket = lo.Must(media.OpenDirectoryBucket(storage)) })
	var logins seed.Logins
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("../../dev/logins.json")), &logins))
	seed.Run(ctx, original.App, original.Clock, logins)
	readers := map[string]*servertest.Client{}
	var path string
	var readerID uuid.UUID
	lo.Must(pgx.ForEachRow(lo.Must(original.Pool.Query(ctx, readablePathsQuery)), []any{&path, &readerID}, func() error {
		readers[path] = original.CreateClient(original.Factory.StartSession(ctx, lo.Must(original.Factory.Store.GetUser(ctx, readerID))))
		return nil
	}))

	restoredDatabaseURL := servertest.CreateUnmigratedDatabase(t)
	runDocumentedCommands(t, "Backup", original.Pool.Config().ConnString(), storage, backup)
	runDocumentedCommands(t, "Restore", restoredDatabaseURL, restoredStorage, backup)
	restored := process.NewServer(lo.Must(process.BuildBinary(ctx, t.TempDir())), restoredDatabaseURL, "file://"+restoredStorage)
	require.NoError(t, restored.Start(ctx))
	defer restored.Kill()

	require.NotEmpty(t, readers)
	t.Logf("comparing %d records and files", len(readers))
	for path, reader := range readers {
		request := lo.Must(http.NewRequestWithContext(ctx, http.MethodGet, "http://"+restored.Address+path, nil))
		actual, err := readSuccessfulResponse(request, reader.GetSession().AccessToken)
		require.NoError(t, err)
		assert.Equal(t, reader.Get(path).Body, actual, path)
	}
}
