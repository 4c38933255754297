package auth

import (
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"foyer/internal/apperr"
	"foyer/internal/db"
)

const (
	accessAudience      = "access"
	refreshAudience     = "refresh"
	accessTokenLifetime = 15 * time.Minute
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int64     `json:"gen"`
}

func (h *Handler) signToken(session db.Session, audience string, expiresAt time.Time) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   session.UserID.String(),
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SessionID:  session.ID,
		Generation: session.Generation,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(h.Settings.JWTSecret))
}

func (h *Handler) parseToken(token, audience string, options ...jwt.ParserOption) (tokenClaims, error) {
	getKey := func(*jwt.Token) (any, error) { return []byte(h.Settings.JWTSecret), nil }
	options = append(options, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithTimeFunc(h.Now))

	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, getKey, options...)
	if err != nil || !slices.Contains(claims.Audience, audience) {
		return tokenClaims{}, apperr.NewUnauthorized("invalid_token", "the "+audience+" token is missing, invalid or expired")
	}
	return claims, nil
}
