package app

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"foyer/internal/api"
	"foyer/internal/apperr"
)

type healthHandler struct {
	pool *pgxpool.Pool
}

func (*healthHandler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

func (h *healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.pool.Ping(ctx); err != nil {
		return nil, apperr.New(http.StatusServiceUnavailable, "database_unreachable", "PostgreSQL does not answer")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
