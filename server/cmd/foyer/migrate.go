package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"foyer/internal/config"
	"foyer/internal/postgres"
)

func runMigrate(ctx context.Context, _ []string) error {
	pool, err := openMigratedDatabase(ctx)
	if err == nil {
		pool.Close()
	}
	return err
}

func openMigratedDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	database, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	pool, err := postgres.Connect(ctx, database.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := postgres.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}
