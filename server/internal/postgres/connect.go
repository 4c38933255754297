package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// pgx's default of one connection per CPU leaves them all waiting while commits are flushed.
const defaultPoolSize = 16

// Connect opens a connection pool and checks that the server answers.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	configuration, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		configuration.MaxConns = defaultPoolSize
	}
	configuration.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		// Without this codec, every UUID is converted to text and parsed again.
		pgxuuid.Register(connection.TypeMap())
		return nil
	}

	pool, err := pgxpool.NewWithConfig(ctx, configuration)
	if err != nil {
		return nil, err
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}
