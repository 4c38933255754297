package seed

import (
	"context"
	"net/http"

	"foyer/internal/api"
)

func (s *seeder) createDeletionRequests(ctx context.Context) {
	peter := s.createMember(ctx, "Peter Lindqvist", "peter@foyer.test", s.elmHouse, api.RoleResident, "Garden flat")
	s.setAge(6 * day)
	s.sendJSON(ctx, peter, http.MethodPost, "/me/deletion", api.AccountDeletionRequest{Password: s.logins.Password}, nil)
}
