package privacy_test

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/app"
	"foyer/internal/servertest"
)

const (
	day = 24 * time.Hour

	surname     = "Quillfeather"
	displayName = "Zoë " + surname
	// privateText is in every text that an erasure must delete.
	privateText = "xylophone"
)

// fixture is a building with a resident named displayName, a neighbor and a property manager.
type fixture struct {
	*servertest.Server
	t                           *testing.T
	building                    *servertest.Building
	resident, neighbor, manager *servertest.Member
}

func createFixture(t *testing.T, overrides ...func(*app.Options)) *fixture {
	server := servertest.CreateServer(t, overrides...)
	building := server.CreateBuilding()
	return &fixture{
		Server: server, t: t, building: building,
		resident: building.CreateMember(displayName, api.RoleResident, "1A"),
		neighbor: building.CreateResident("2B"),
		manager:  building.CreatePropertyManager(),
	}
}

func requestDeletion(member *servertest.Member) {
	member.Post("/me/deletion", api.AccountDeletionRequest{Password: member.Password}).RequireSuccess()
}

func listRequests(manager *servertest.Member) []api.DeletionRequest {
	return servertest.Decode[api.DeletionRequestPage](manager.Get("/deletion-requests")).Items
}

// getProcessPath returns the path that processes the only open request.
func (f *fixture) getProcessPath() string {
	requests := listRequests(f.manager)
	require.Len(f.t, requests, 1)
	return "/deletion-requests/" + requests[0].ID.String() + "/process"
}

func (f *fixture) eraseMember(member *servertest.Member) {
	requestDeletion(member)
	f.manager.Post(f.getProcessPath(), nil).RequireSuccess()
	f.RunJobs()
}

func (f *fixture) queryStrings(query string, args ...any) []string {
	rows, err := f.Pool.Query(f.t.Context(), query, args...)
	require.NoError(f.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return values
}

// findTablesContaining searches every column of every table, River's included.
func (f *fixture) findTablesContaining(text string) []string {
	tables := f.queryStrings("SELECT table_name FROM information_schema.tables WHERE table_schema = 'public' AND table_type = 'BASE TABLE'")
	return lo.Filter(tables, func(table string, _ int) bool {
		query := "SELECT t::text FROM " + pgx.Identifier{table}.Sanitize() + " t WHERE t::text ILIKE $1"
		return len(f.queryStrings(query, "%"+text+"%")) > 0
	})
}

// listUserTables returns the tables with a foreign key to users. It omits deletion_requests, in
// which a signed-in user has no row.
func (f *fixture) listUserTables() []string {
	tables := f.queryStrings("SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass")
	return lo.Without(tables, "deletion_requests")
}
