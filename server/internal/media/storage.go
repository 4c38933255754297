package media

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"runtime"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
)

// OpenDirectoryBucket returns a bucket that keeps its objects as files in directory.
func OpenDirectoryBucket(directory string) (*blob.Bucket, error) {
	return fileblob.OpenBucket(directory, &fileblob.Options{
		CreateDir:   true,
		DirFileMode: 0o700,
		// A temporary file outside the directory could not be renamed across file systems.
		NoTempDir: true,
		// The table media has the metadata. A sidecar file that a power loss truncated would make
		// its object unreadable.
		Metadata: fileblob.MetadataDontWrite,
	})
}

// writeObject streams content to path and returns once it is durable, because the app deletes its
// copy of an acknowledged upload. An S3 store guarantees that; a directory bucket needs fsync.
func (s *Service) writeObject(ctx context.Context, path, mimeType string, content io.Reader) (sizeBytes int64, err error) {
	ctx, abortWrite := context.WithCancel(ctx)
	defer abortWrite()

	// file stays nil unless the bucket is a directory.
	var file *os.File
	writer, err := s.bucket.NewWriter(ctx, path, &blob.WriterOptions{
		ContentType: mimeType,
		BeforeWrite: func(convertWriter func(any) bool) error {
			convertWriter(&file)
			return nil
		},
	})
	if err != nil {
		return 0, err
	}
	sizeBytes, err = writer.ReadFrom(content)
	if err == nil && file != nil {
		err = file.Sync()
	}
	if err != nil {
		abortWrite()
		// Close discards the partial object, and reports only the cancellation.
		_ = writer.Close()
		return 0, err
	}
	if err := writer.Close(); err != nil || file == nil {
		return sizeBytes, err
	}
	return sizeBytes, syncDirectory(filepath.Dir(file.Name()))
}

// syncDirectory makes a rename in path durable. Windows cannot sync a directory.
func syncDirectory(path string) error {
	if runtime.GOOS == "windows" {
		return nil
	}
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
