// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"net/http"
	"net/netip"
	"time"

	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// Rule allows Limit attempts per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// The limits on wrong passwords and codes.
var (
	AccountFailures = Rule{Name: "account_failures", Limit: 10, Window: 15 * time.Minute}
	AddressFailures = Rule{Name: "address_failures", Limit: 50, Window: 15 * time.Minute}
)

// Limiter enforces rules. Call it outside a transaction: it uses its own connection.
type Limiter struct {
	Queries *db.Queries
	Now     func() time.Time
}

// ConsumeAttempt counts one attempt of subject and returns a 429 error past the rule's limit.
func (l *Limiter) ConsumeAttempt(ctx context.Context, rule Rule, subject string) error {
	now := l.Now()
	attemptCount, err := l.Queries.IncrementAttemptCounter(ctx, db.IncrementAttemptCounterParams{
		KeyHash: hashKey(rule, subject), Now: now, ExpiresAt: now.Add(rule.Window),
	})
	if err != nil {
		return err
	}
	if attemptCount > rule.Limit {
		return apperr.NewTooManyRequests(rule.Limit)
	}
	return nil
}

// ConsumeAddressAttempt is ConsumeAttempt with the client's address as the subject.
func (l *Limiter) ConsumeAddressAttempt(ctx context.Context, rule Rule) error {
	return l.ConsumeAttempt(ctx, rule, getNetwork(authz.GetClient(ctx).Address))
}

// LimitAddressFailures runs verify unless the client's address has failed too often. Only a
// refusal by verify counts, so any number of members can succeed from one address.
func (l *Limiter) LimitAddressFailures(ctx context.Context, verify func() error) error {
	network := getNetwork(authz.GetClient(ctx).Address)
	failureCount, err := l.Queries.GetAttemptCount(ctx, db.GetAttemptCountParams{
		KeyHash: hashKey(AddressFailures, network), Now: l.Now(),
	})
	if err != nil {
		return err
	}
	if failureCount >= AddressFailures.Limit {
		return apperr.NewTooManyRequests(AddressFailures.Limit)
	}

	verifyErr := verify()
	if isFailedAttempt(verifyErr) {
		// A client that disconnects early must not escape the count.
		if err := l.ConsumeAttempt(context.WithoutCancel(ctx), AddressFailures, network); err != nil {
			return err
		}
	}
	return verifyErr
}

// LimitAccountFailures is LimitAddressFailures with a second limit for accountKey. That attempt is
// counted before verify runs and refunded afterwards, so parallel guesses cannot exceed the limit.
func (l *Limiter) LimitAccountFailures(ctx context.Context, accountKey string, verify func() error) error {
	return l.LimitAddressFailures(ctx, func() error {
		if err := l.ConsumeAttempt(ctx, AccountFailures, accountKey); err != nil {
			return err
		}
		verifyErr := verify()
		if isFailedAttempt(verifyErr) {
			return verifyErr
		}
		return errors.Join(verifyErr, l.Queries.DecrementAttemptCounter(ctx, hashKey(AccountFailures, accountKey)))
	})
}

// DeleteExpiredCounters is a scheduled task.
func (l *Limiter) DeleteExpiredCounters(ctx context.Context) error {
	return l.Queries.DeleteExpiredAttemptCounters(ctx, l.Now())
}

func isFailedAttempt(err error) bool {
	refusal, ok := errors.AsType[*apperr.Error](err)
	return ok && refusal.Status != http.StatusTooManyRequests
}

// getNetwork groups IPv6 addresses by /64, because one subscriber controls a whole prefix.
func getNetwork(address netip.Addr) string {
	return netip.PrefixFrom(address, min(address.BitLen(), 64)).Masked().String()
}

// hashKey keeps e-mail and IP addresses out of the table.
func hashKey(rule Rule, subject string) []byte {
	hash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return hash[:]
}
