package servertest

import (
	"context"
	"database/sql"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"foyer/dev/fixture"
	"foyer/internal/postgres"
	"foyer/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	return createDatabase(t, schemaMigrator{})
}

// CreateUnmigratedDatabase is CreateDatabase without any table.
func CreateUnmigratedDatabase(t testing.TB) string {
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	server, err := pgx.ParseConfig(fixture.GetDatabaseURL())
	require.NoError(t, err)
	server.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), server)
	if err != nil {
		t.Fatalf("set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/foyer_dev, with a superuser: %v", err)
	}
	require.NoError(t, connection.Close(t.Context()))

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// schemaMigrator builds the template that pgtestdb copies for each test.
type schemaMigrator struct{}

func (schemaMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (schemaMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	pool, err := postgres.Connect(ctx, template.URL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.Migrate(ctx, pool)
}
