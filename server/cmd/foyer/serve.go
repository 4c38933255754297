package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"time"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// for STORAGE_URL.
	_ "gocloud.dev/blob/s3blob"   // Registers s3:// for STORAGE_URL.

	"foyer/internal/app"
	"foyer/internal/config"
)

func runServe(ctx context.Context, _ []string) error {
	configuration, err := config.LoadServer()
	if err != nil {
		return err
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	bucket, err := blob.OpenBucket(ctx, configuration.StorageURL)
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
	listener, err := openListener(ctx, configuration)
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "serving", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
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
