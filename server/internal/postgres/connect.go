package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"
)

// pgx's default of one connection per CPU leaves them all waiting while commits are flushed.
const defaultPoolSize = 16

// At PostgreSQL's default random_page_cost of 4, which models a spinning disk, a prepared list query
// sorts all of a building's rows in place of reading one page from an ordered index.
var plannerSettings = map[string]string{"random_page_cost": "1.1"}

// Connect opens a connection pool and checks that the server answers.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	configuration, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		configuration.MaxConns = defaultPoolSize
	}
	configuration.ConnConfig.RuntimeParams = lo.Assign(plannerSettings, configuration.ConnConfig.RuntimeParams)
	configuration.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		registerUUIDCodec(connection.TypeMap())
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
