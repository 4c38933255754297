package auth

import (
	"crypto/sha256"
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

// tokenDigest keeps the tokens themselves out of the cache.
type tokenDigest = [sha256.Size]byte

// verifiedToken is what a request needs of an access token whose signature has been checked.
type verifiedToken struct {
	sessionID uuid.UUID
	expiresAt time.Time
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

// verifyAccessToken returns the session id of token. It parses a token once for all its requests.
// Whether the session has ended is not cached.
func (h *Handler) verifyAccessToken(token string) (uuid.UUID, error) {
	digest := sha256.Sum256([]byte(token))
	if cached, isCached := h.verifiedTokens.Get(digest); isCached && h.Now().Before(cached.expiresAt) {
		return cached.sessionID, nil
	}
	claims, err := h.parseToken(token, accessAudience, jwt.WithExpirationRequired())
	if err != nil {
		return uuid.Nil, err
	}
	h.verifiedTokens.Add(digest, verifiedToken{sessionID: claims.SessionID, expiresAt: claims.ExpiresAt.Time})
	return claims.SessionID, nil
}
