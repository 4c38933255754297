package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"runtime"
	"time"

	"github.com/samber/lo"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for STORAGE_URL.

	"foyer/internal/app"
	"foyer/internal/config"
	"foyer/internal/media"
)

const heapBallastMegabytes = 20

// allocateHeapBallast raises the garbage collector's heap goal by a constant. The live heap of a busy
// server is about 12 MB, and a higher GOGC would also multiply the memory of open sockets. The runtime
// clears a whole block, which makes it resident, when any of its pages was used before. Hence one
// block per megabyte.
func allocateHeapBallast() [][]byte {
	return lo.Times(heapBallastMegabytes, func(int) []byte { return make([]byte, 1<<20) })
}

func runServe(ctx context.Context, _ []string) error {
	defer runtime.KeepAlive(allocateHeapBallast())

	configuration, err := config.LoadServer()
	if err != nil {
		return err
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	bucket, err := openBucket(ctx, configuration.StorageURL)
	if err != nil {
		return fmt.Errorf("open STORAGE_URL: %w", err)
	}
	defer bucket.Close()

	options := app.Options{Settings: configuration.Settings, Pool: pool, Bucket: bucket, Now: time.Now}
	if err := configureChannels(ctx, &options); err != nil {
		return err
	}
	instance, err := app.New(options)
	if err != nil {
		return err
	}
	if configuration.MetricsAddress != "" {
		metricsServer, err := startMetricsServer(ctx, configuration.MetricsAddress, instance.MetricsHandler)
		if err != nil {
			return err
		}
		defer metricsServer.Close()
	}
	listener, err := openListener(ctx, configuration)
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "serving", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}

func openBucket(ctx context.Context, storageURL string) (*blob.Bucket, error) {
	location, err := url.Parse(storageURL)
	if err != nil {
		return nil, err
	}
	if location.Scheme == fileblob.Scheme {
		return media.OpenDirectoryBucket(location.Host + location.Path)
	}
	bucket, err := blob.OpenBucket(ctx, storageURL)
	if err != nil {
		return nil, err
	}
	if exists, err := bucket.IsAccessible(ctx); !exists {
		return nil, errors.Join(errors.New("the bucket is not accessible"), err)
	}
	return bucket, nil
}

func startMetricsServer(ctx context.Context, address string, handler http.Handler) (*http.Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	server := &http.Server{Handler: handler, ReadHeaderTimeout: 10 * time.Second}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			slog.ErrorContext(ctx, "metrics server failed", "error", err)
		}
	}()
	return server, nil
}

func openListener(ctx context.Context, configuration config.Server) (net.Listener, error) {
	if configuration.TLSCertFile == "" {
		return new(net.ListenConfig).Listen(ctx, "tcp", configuration.HTTPAddress)
	}
	certificate, err := tls.LoadX509KeyPair(configuration.TLSCertFile, configuration.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", configuration.HTTPAddress, &tls.Config{
		Certificates: []tls.Certificate{certificate},
		MinVersion:   tls.VersionTLS12,
		NextProtos:   []string{"h2", "http/1.1"},
	})
}
