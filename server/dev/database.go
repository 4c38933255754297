package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"foyer/dev/fixture"
	"foyer/internal/postgres"
)

// selectDatabase returns the database of DATABASE_URL, or one with a random name on its server.
func selectDatabase(isTemporary bool) (fixture.Database, error) {
	if isTemporary {
		return fixture.Database("foyer_temporary_" + strings.ToLower(rand.Text())), nil
	}
	configuration, err := pgx.ParseConfig(fixture.GetDatabaseURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return fixture.Database(configuration.Database), nil
}

// openDatabase creates the database if necessary and migrates it.
func openDatabase(ctx context.Context, database fixture.Database) (*pgxpool.Pool, error) {
	pool, err := postgres.Connect(ctx, database.GetURL())
	if err != nil {
		if err := database.Create(ctx); err != nil {
			return nil, err
		}
		if pool, err = postgres.Connect(ctx, database.GetURL()); err != nil {
			return nil, err
		}
	}
	return pool, postgres.Migrate(ctx, pool)
}

func isDatabaseEmpty(ctx context.Context, pool *pgxpool.Pool) (isEmpty bool, err error) {
	err = pool.QueryRow(ctx, "SELECT NOT EXISTS (SELECT FROM buildings)").Scan(&isEmpty)
	return isEmpty, err
}
