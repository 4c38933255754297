package main

import (
	"cmp"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/rs/cors"

	"foyer/dev/fake"
	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/auth"
)

// devTools serves the /dev routes for developers and end-to-end tests.
type devTools struct {
	factory  fixture.Factory
	push     *fake.PushGateway
	mail     *fake.MailSender
	password string
}

// wrapHandler also lets the browser preview, which has its own origin, call the API.
func (d devTools) wrapHandler(apiHandler http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.Handle("GET /dev/pushes", serveJSON(d.listPushes))
	mux.Handle("GET /dev/mail", serveJSON(d.listMail))
	mux.Handle("POST /dev/buildings", serveJSON(d.createBuilding))
	return cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         3600,
	}).Handler(mux)
}

func (d devTools) listPushes(r *http.Request) any {
	// An absent userId parses to uuid.Nil, which selects all pushes.
	userID, _ := uuid.Parse(r.URL.Query().Get("userId"))
	return d.push.ListPushes(userID)
}

func (d devTools) listMail(r *http.Request) any {
	return d.mail.ListMessages(r.URL.Query().Get("to"))
}

// createBuilding gives one end-to-end test its own empty building, accounts and codes.
func (d devTools) createBuilding(r *http.Request) any {
	ctx := r.Context()
	name := cmp.Or(r.URL.Query().Get("name"), "Maple House")
	buildingID := d.factory.CreateBuilding(ctx, name, "Ahornweg 3, 10115 Berlin")

	createMember := func(displayName string, role api.Role, unitLabel string) api.Session {
		user := d.factory.CreateUser(ctx, displayName, uuid.NewString()+"@foyer.test", d.password)
		d.factory.CreateMembership(ctx, user.ID, buildingID, role, unitLabel)
		return d.factory.StartSession(ctx, user)
	}
	createCode := func(unitLabel string, lifetime time.Duration) string {
		code := auth.GenerateCode()
		d.factory.CreateInvitation(ctx, code, buildingID, api.RoleResident, unitLabel, lifetime)
		return code
	}
	return map[string]any{
		"id":              buildingID,
		"name":            name,
		"resident":        createMember("Rita Resident", api.RoleResident, "Flat 1"),
		"neighbor":        createMember("Nick Neighbor", api.RoleResident, "Flat 2"),
		"owner":           createMember("Olga Owner", api.RoleOwner, "Flat 3"),
		"buildingManager": createMember("Ben Caretaker", api.RoleBuildingManager, ""),
		"propertyManager": createMember("Pia Office", api.RolePropertyManager, ""),
		"validCode":       createCode("Flat 4", time.Hour),
		"expiredCode":     createCode("Flat 5", -time.Hour),
	}
}

func serveJSON(getBody func(*http.Request) any) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		// A write error means that the client has disconnected.
		_ = json.NewEncoder(w).Encode(getBody(r))
	}
}
