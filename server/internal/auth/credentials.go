package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"net/mail"
	"strings"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// bcrypt ignores the bytes after this limit.
const maxPasswordBytes = 72

// getUnknownUserHash makes the check of an unknown address as slow as that of a wrong password.
var getUnknownUserHash = sync.OnceValue(func() []byte {
	return lo.Must(bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost))
})

// NormalizeEmail returns the form in which an address is stored.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// ParseEmail normalizes a new address, or returns an error for the field "email".
func ParseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", apperr.NewInvalidField("email", "email_invalid")
	}
	return email, nil
}

// HashPassword hashes a new password. field names it in an error.
func HashPassword(field, password string) ([]byte, error) {
	if len(password) > maxPasswordBytes {
		return nil, apperr.NewInvalidField(field, "password_too_long").WithLimit(maxPasswordBytes)
	}
	return bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
}

// VerifyCredentials returns the user with this address and password, or the 401 error
// "invalid_credentials". Failures are rate-limited. Call it outside a transaction.
func (h *Handler) VerifyCredentials(ctx context.Context, email, password string) (db.User, error) {
	email = NormalizeEmail(email)
	var user db.User
	err := h.Limiter.LimitAccountFailures(ctx, email, func() (err error) {
		user, err = h.Store.GetActiveUserByEmail(ctx, email)
		if errors.Is(err, pgx.ErrNoRows) {
			user.PasswordHash = getUnknownUserHash()
		} else if err != nil {
			return err
		}
		if !isPasswordCorrect(user.PasswordHash, password) {
			return newCredentialsError()
		}
		return nil
	})
	return user, err
}

// VerifyCurrentPassword returns the signed-in user when password is theirs. A wrong password is a
// 422 error for field, because the app treats a 401 as an expired token.
func (h *Handler) VerifyCurrentPassword(ctx context.Context, field, password string) (db.User, error) {
	user, err := h.Store.GetUser(ctx, authz.GetActor(ctx).UserID)
	if err != nil {
		return db.User{}, err
	}
	return user, h.Limiter.LimitAccountFailures(ctx, user.Email, func() error {
		if !isPasswordCorrect(user.PasswordHash, password) {
			return apperr.NewInvalidField(field, "password_wrong")
		}
		return nil
	})
}

func isPasswordCorrect(hash []byte, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}

func newCredentialsError() error {
	return apperr.NewUnauthorized("invalid_credentials", "email or password is wrong")
}
