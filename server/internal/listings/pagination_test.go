package listings_test

import (
	"fmt"
	"math/rand/v2"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const paginationSeedCount = 30

// insertRandomListings writes rows directly, because the API cannot produce equal or past creation
// times. The times come from a range of five seconds, so most rows tie and new rows fall on both
// sides of a cursor.
func insertRandomListings(t *testing.T, server *servertest.Server, random *rand.Rand, authors []*servertest.Member, rowCount int) []uuid.UUID {
	baseTime := server.Clock.Now().Truncate(day)
	var batch pgx.Batch
	listingIDs := lo.Times(rowCount, func(int) uuid.UUID {
		listingID := uuid.NewSHA1(uuid.Nil, fmt.Append(nil, random.Uint64()))
		author := authors[random.IntN(len(authors))]
		createdAt := baseTime.Add(time.Duration(random.IntN(5)) * time.Second)
		batch.Queue(`
			INSERT INTO listings (id, client_id, building_id, author_id, kind, category, title, body, created_at, expires_at)
			VALUES ($1, $1, $2, $3, 'offered', 'items', 'Lamp', '', $4, $5)`,
			listingID, author.Membership.BuildingID, author.ID, createdAt, createdAt.Add(60*day))
		return listingID
	})
	assert.NoError(t, server.Pool.SendBatch(t.Context(), &batch).Close())
	return listingIDs
}

func TestListListingsReturnsEveryExistingRowOnceUnderConcurrentInserts(t *testing.T) {
	env := createEnvironment(t)
	secondBuilding := env.server.CreateBuilding()
	secondBuilding.AddMembership(env.author, api.RoleOwner, "1")
	authorsByScope := map[string][]*servertest.Member{
		"mine=false": {env.neighbor, secondBuilding.CreateResident("1")},
		"mine=true":  {env.author},
	}

	for scope, authors := range authorsByScope {
		for seed := range uint64(paginationSeedCount) {
			random := rand.New(rand.NewPCG(seed, 0))
			env.server.ExecuteSQL("DELETE FROM listings")
			existingIDs := insertRandomListings(t, env.server, random, authors, 1+random.IntN(40))

			var returnedIDs []uuid.UUID
			for cursor := new(""); cursor != nil; {
				path := fmt.Sprintf("/listings?%s&limit=%d", scope, 1+random.IntN(9))
				if *cursor != "" {
					path += "&cursor=" + *cursor
				}
				var writers sync.WaitGroup
				writers.Go(func() { insertRandomListings(t, env.server, random, authors, random.IntN(4)) })
				writers.Go(func() { postListing(authors[0]) })
				page := servertest.Decode[api.ListingPage](env.author.Get(path))
				writers.Wait()

				for _, listing := range page.Items {
					require.NotContains(t, returnedIDs, listing.ID, "duplicate row with %s and seed %d", scope, seed)
					returnedIDs = append(returnedIDs, listing.ID)
				}
				cursor = page.NextCursor
			}
			require.Subset(t, returnedIDs, existingIDs, "missing row with %s and seed %d", scope, seed)
		}
	}
}

func TestListListingsRejectsMalformedCursor(t *testing.T) {
	env := createEnvironment(t)

	assert.Equal(t, map[string]string{"cursor": "invalid"}, env.author.Get("/listings?cursor=abc").GetFieldErrors())
}
