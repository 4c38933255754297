package auth

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// A session ends after this time without a refresh.
const sessionLifetime = 180 * 24 * time.Hour

// Authenticate returns the user of an access token.
func (h *Handler) Authenticate(ctx context.Context, accessToken string) (*authz.Actor, error) {
	sessionID, err := h.verifyAccessToken(accessToken)
	if err != nil {
		return nil, err
	}
	return authz.LoadActor(ctx, h.Store.Queries, sessionID, h.Now())
}

// CreateSession signs a user in.
func (h *Handler) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	user, err := h.VerifyCredentials(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := h.StartSession(ctx, h.Store.Queries, user)
	return api.CreateSession200JSONResponse(session), err
}

// StartSession issues the tokens of a new session. It refuses when user.PasswordHash is outdated.
func (h *Handler) StartSession(ctx context.Context, queries *db.Queries, user db.User) (api.Session, error) {
	now := h.Now()
	session, err := queries.CreateSession(ctx, db.CreateSessionParams{
		UserID: user.ID, PasswordHash: user.PasswordHash, Now: now, ExpiresAt: now.Add(sessionLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, newCredentialsError()
	}
	if err != nil {
		return api.Session{}, err
	}
	return h.issueTokens(ctx, queries, session)
}

// RefreshSession rotates the tokens. A refresh token stays valid until its successor is used, so
// neither parallel refreshes nor a lost response end the session.
func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	claims, err := h.parseToken(request.Body.RefreshToken, refreshAudience)
	if err != nil {
		return nil, err
	}
	now := h.Now()
	rotated, err := h.Store.RotateSession(ctx, db.RotateSessionParams{
		ID: claims.SessionID, Generation: claims.Generation, Now: now, ExpiresAt: now.Add(sessionLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperr.NewUnauthorized("session_expired", "the session has ended or refreshToken was replaced")
	}
	if err != nil {
		return nil, err
	}
	session, err := h.issueTokens(ctx, h.Store.Queries, rotated)
	return api.RefreshSession200JSONResponse(session), err
}

// RevokeSession signs out. It accepts an expired access token and a session that has already ended.
func (h *Handler) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	claims, err := h.parseToken(authz.GetClient(ctx).BearerToken, accessAudience, jwt.WithoutClaimsValidation())
	if err != nil {
		return nil, err
	}
	userID, err := h.Store.DeleteSession(ctx, claims.SessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.RevokeSession204Response{}, nil
	}
	if err != nil {
		return nil, err
	}
	h.Hub.DisconnectSession(userID, claims.SessionID)
	return api.RevokeSession204Response{}, nil
}

func (h *Handler) issueTokens(ctx context.Context, queries *db.Queries, session db.Session) (api.Session, error) {
	accessToken, err := h.signToken(session, accessAudience, h.Now().Add(accessTokenLifetime))
	if err != nil {
		return api.Session{}, err
	}
	refreshToken, err := h.signToken(session, refreshAudience, session.ExpiresAt)
	if err != nil {
		return api.Session{}, err
	}
	user, err := LoadUser(ctx, queries, session.UserID)
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, err
}
