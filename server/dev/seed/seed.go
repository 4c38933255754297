// Package seed fills an empty dev database with lived-in buildings. Content is created through the
// API, with the clock set back, so it is consistent with what members can create.
package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/dev/fake"
	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/app"
)

const day = 24 * time.Hour

// Logins is the content of dev/logins.json.
type Logins struct {
	Password string
	Accounts struct {
		Resident, Neighbor, Owner, BuildingManager, PropertyManager string
		EmptyBuildingResident, EmptyBuildingManager                 string
	}
	Codes struct{ Valid, Used, Expired string }
}

type seeder struct {
	factory   fixture.Factory
	handler   http.Handler
	clock     *fake.Clock
	logins    Logins
	startedAt time.Time

	lindenCourt, elmHouse uuid.UUID
	// Members of Linden Court. Omar, Jonas and Anna also belong to Elm House.
	maria, lena, sofia, david, omar, jonas, anna api.Session
	// A resident of Elm House.
	yusuf api.Session
}

// Run creates the demo data. It panics when the API refuses a request.
func Run(ctx context.Context, instance *app.App, clock *fake.Clock, logins Logins) {
	s := &seeder{
		factory:   fixture.Factory{Services: instance.Services},
		handler:   instance.Handler,
		clock:     clock,
		logins:    logins,
		startedAt: time.Now(),
	}
	steps := []func(context.Context){
		s.createMembers, s.createBuildingDetails, s.createDocuments, s.createArticles, s.createListings,
		s.createNotices, s.createReports, s.createConversations, s.createDeletionRequests, s.markOldNotificationsRead,
	}
	for _, step := range steps {
		step(ctx)
		clock.Set(time.Now())
	}
}

// setAge makes the following requests happen this long before now.
func (s *seeder) setAge(age time.Duration) {
	s.clock.Set(s.startedAt.Add(-age))
}

// sendJSON makes a JSON request as the user of session and decodes the response into result. body and
// result may be nil.
func (s *seeder) sendJSON(ctx context.Context, session api.Session, method, path string, body, result any) {
	request := httptest.NewRequestWithContext(ctx, method, path, bytes.NewReader(lo.Must(json.Marshal(body))))
	request.Header.Set("Content-Type", "application/json")
	s.serveRequest(session, request, result)
}

// uploadFile returns the key of a new upload by the user of session.
func (s *seeder) uploadFile(ctx context.Context, session api.Session, fileName string, content []byte) uuid.UUID {
	body, contentType := fixture.EncodeFileForm(fileName, content)
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/media", bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	var file api.MediaFile
	s.serveRequest(session, request, &file)
	return file.Key
}

func (s *seeder) serveRequest(session api.Session, request *http.Request, result any) {
	request.Header.Set("Authorization", "Bearer "+session.AccessToken)
	response := httptest.NewRecorder()
	s.handler.ServeHTTP(response, request)
	if response.Code >= http.StatusBadRequest {
		panic(fmt.Errorf("seed request %s %s: status %d: %s", request.Method, request.URL, response.Code, response.Body))
	}
	if result != nil {
		lo.Must0(json.Unmarshal(response.Body.Bytes(), result))
	}
}
