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

// openDatabase creates the dev database if necessary and migrates it. A temporary database has a
// random name on the same server.
func openDatabase(ctx context.Context, isTemporary bool) (*pgxpool.Pool, error) {
	configuration, err := pgxpool.ParseConfig(fixture.GetDatabaseURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if isTemporary {
		configuration.ConnConfig.Database = "foyer_temporary_" + strings.ToLower(rand.Text())
	}
	pool, err := pgxpool.NewWithConfig(ctx, configuration)
	if err != nil {
		return nil, err
	}
	if pool.Ping(ctx) != nil {
		if err := executeDatabaseStatement(ctx, pool, "CREATE DATABASE %s"); err != nil {
			cause := strings.Join(strings.Fields(err.Error()), " ")
			return nil, fmt.Errorf("set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/foyer_dev, with a user who may create databases (%s)", cause)
		}
	}
	return pool, postgres.Migrate(ctx, pool)
}

func dropDatabase(ctx context.Context, pool *pgxpool.Pool) error {
	return executeDatabaseStatement(ctx, pool, "DROP DATABASE %s WITH (FORCE)")
}

// executeDatabaseStatement runs format, with the name of the pool's database, from the maintenance
// database.
func executeDatabaseStatement(ctx context.Context, pool *pgxpool.Pool, format string) error {
	configuration := pool.Config().ConnConfig
	statement := fmt.Sprintf(format, pgx.Identifier{configuration.Database}.Sanitize())
	configuration.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, configuration)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func isDatabaseEmpty(ctx context.Context, pool *pgxpool.Pool) (isEmpty bool, err error) {
	err = pool.QueryRow(ctx, "SELECT NOT EXISTS (SELECT FROM buildings)").Scan(&isEmpty)
	return isEmpty, err
}
