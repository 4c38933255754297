package push

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"foyer/internal/db"
)

const (
	maxConcurrentRequests = 16
	// Leaves time within the job timeout to store the receipts of a slow batch.
	batchTimeout = 25 * time.Second
)

// DirectGateway keeps devices in PostgreSQL and sends to each through its platform's provider.
type DirectGateway struct {
	Queries *db.Queries
	// Providers has no entry for a platform without credentials.
	Providers map[string]Provider
	Now       func() time.Time
}

// Register binds device.Token to device.SessionID. On a platform without a provider the device is
// stored as disabled, so that its user receives mail instead.
func (g *DirectGateway) Register(ctx context.Context, device Device) error {
	return g.Queries.SaveDeviceToken(ctx, db.SaveDeviceTokenParams{
		Token:     device.Token,
		SessionID: device.SessionID,
		UserID:    device.UserID,
		Platform:  device.Platform,
		TimeZone:  device.TimeZone,
		Disabled:  g.Providers[device.Platform] == nil,
		Now:       g.Now(),
	})
}

// Unregister deletes token.
func (g *DirectGateway) Unregister(ctx context.Context, token string) error {
	return g.Queries.DeleteDeviceToken(ctx, db.DeleteDeviceTokenParams{Token: token, RegisteredUntil: g.Now()})
}

// Send implements Gateway. It returns a *RetryError when a device failed temporarily.
func (g *DirectGateway) Send(ctx context.Context, userIDs []uuid.UUID, payload Payload) error {
	devices, err := g.Queries.ListDevicesWithoutReceipt(ctx, db.ListDevicesWithoutReceiptParams{
		UserIDs: userIDs, EventID: payload.EventID, Now: g.Now(),
	})
	if err != nil {
		return err
	}

	receipts := db.CreatePushReceiptsParams{EventID: payload.EventID, ExpiresAt: payload.ExpiresAt}
	var retry RetryError
	for index, result := range g.deliverToDevices(ctx, devices, payload) {
		logResult(ctx, devices[index].Platform, payload.EventID, result)
		if result.isRetryable() {
			retry.DeviceCount++
			retry.MinDelay = max(retry.MinDelay, result.RetryAfter)
			continue
		}
		receipts.Sessions = append(receipts.Sessions, devices[index].SessionID)
		err = errors.Join(err, g.updateToken(ctx, devices[index], result))
	}
	if len(receipts.Sessions) > 0 {
		err = errors.Join(err, g.Queries.CreatePushReceipts(ctx, receipts))
	}
	if err == nil && retry.DeviceCount > 0 {
		return &retry
	}
	return err
}

func (g *DirectGateway) deliverToDevices(ctx context.Context, devices []db.EnabledDevice, payload Payload) []Result {
	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()

	results := make([]Result, len(devices))
	var requests errgroup.Group
	requests.SetLimit(maxConcurrentRequests)
	for index, device := range devices {
		requests.Go(func() error {
			results[index] = g.deliverToDevice(ctx, device, payload)
			return nil
		})
	}
	// Failures are reported through results.
	_ = requests.Wait()
	return results
}

func (g *DirectGateway) deliverToDevice(ctx context.Context, device db.EnabledDevice, payload Payload) Result {
	provider := g.Providers[device.Platform]
	if provider == nil {
		return Result{Outcome: OutcomeTokenMismatch, Reason: "the platform has no credentials"}
	}
	return provider.Deliver(ctx, Message{
		Payload: payload, UserID: device.UserID, Token: device.Token, BadgeCount: payload.BadgeCounts[device.UserID],
	})
}

func (g *DirectGateway) updateToken(ctx context.Context, device db.EnabledDevice, result Result) error {
	switch result.Outcome {
	case OutcomeTokenUnregistered:
		// A token that was registered again in the meantime is kept.
		return g.Queries.DeleteDeviceToken(ctx, db.DeleteDeviceTokenParams{
			Token: device.Token, RegisteredUntil: cmp.Or(result.UnregisteredAt, device.UpdatedAt),
		})
	case OutcomeTokenMismatch:
		return g.Queries.DisableDeviceToken(ctx, device.Token)
	default:
		return nil
	}
}

// logResult uses the error level for the outcomes that need the operator's attention.
func logResult(ctx context.Context, platform string, eventID uuid.UUID, result Result) {
	level := slog.LevelError
	switch result.Outcome {
	case OutcomeAccepted, OutcomeTokenUnregistered:
		return
	case OutcomeUnavailable:
		level = slog.LevelWarn
	}
	slog.Log(ctx, level, "push failed", "platform", platform, "eventId", eventID, "outcome", result.Outcome, "reason", result.Reason)
}
