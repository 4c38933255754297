package postgres_test

import (
	"errors"
	"testing"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/postgres"
	"foyer/internal/servertest"
)

func TestConcurrentMigrationsSucceed(t *testing.T) {
	pool, err := postgres.Connect(t.Context(), servertest.CreateUnmigratedDatabase(t))
	require.NoError(t, err)
	defer pool.Close()

	results := parallel.Times(3, func(int) error { return postgres.Migrate(t.Context(), pool) })

	assert.NoError(t, errors.Join(results...))
}
