package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
)

const (
	relayChannel = "foyer_events"
	// NOTIFY takes an instance-wide lock at commit, so deliveries are collected into batches.
	batchInterval = 5 * time.Millisecond
	maxBatchSize  = 512
	// Stays below the NOTIFY payload limit of 7,999 bytes after base64 encoding.
	maxChunkBytes  = 5800
	reconnectDelay = time.Second
)

// chunk is one NOTIFY payload. The chunks of a batch are sent in one transaction, so they arrive
// together and in order.
type chunk struct {
	InstanceID uuid.UUID `json:"instanceId"`
	// RemainingCount also keeps PostgreSQL from merging chunks with equal content.
	RemainingCount int    `json:"remainingCount"`
	Content        []byte `json:"content"`
}

// Run exchanges events with the other instances until ctx is done, and then closes all sockets.
func (h *Hub) Run(ctx context.Context) {
	var sender sync.WaitGroup
	sender.Go(func() { h.sendBatches(ctx) })

	for isReconnect := false; ctx.Err() == nil; isReconnect = true {
		if err := h.receiveBatches(ctx, isReconnect); ctx.Err() == nil {
			slog.WarnContext(ctx, "event listener disconnected", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
	sender.Wait()
	h.closeAllSockets()
}

func (h *Hub) sendBatches(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-h.relayQueue:
			others, _, _, _ := lo.BufferWithTimeout(h.relayQueue, maxBatchSize, batchInterval)
			payloads := h.encodeBatch(append([]delivery{first}, others...))
			err := h.store.NotifyInstances(ctx, db.NotifyInstancesParams{Channel: relayChannel, Payloads: payloads})
			if err != nil && ctx.Err() == nil {
				slog.WarnContext(ctx, "events were not sent to other instances", "error", err)
			}
		}
	}
}

func (h *Hub) encodeBatch(batch []delivery) []string {
	contents := slices.Collect(slices.Chunk(lo.Must(json.Marshal(batch)), maxChunkBytes))
	return lo.Map(contents, func(content []byte, index int) string {
		payload := chunk{InstanceID: h.instanceID, RemainingCount: len(contents) - index - 1, Content: content}
		return string(lo.Must(json.Marshal(payload)))
	})
}

func (h *Hub) receiveBatches(ctx context.Context, isReconnect bool) error {
	connection, err := pgx.ConnectConfig(ctx, h.store.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+relayChannel); err != nil {
		return err
	}
	if isReconnect {
		// Events were lost while the listener was down. "ready" makes each client catch up.
		for _, socket := range h.listSockets() {
			socket.Send("ready", api.EmptyEvent{})
		}
	}

	for {
		batch, err := h.readBatch(ctx, connection)
		if err != nil {
			return err
		}
		for _, incoming := range batch {
			h.deliverLocally(incoming)
		}
	}
}

// readBatch waits for the next complete batch of another instance.
func (h *Hub) readBatch(ctx context.Context, connection *pgx.Conn) ([]delivery, error) {
	var content []byte
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return nil, err
		}
		var received chunk
		if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
			return nil, err
		}
		if received.InstanceID == h.instanceID {
			continue
		}
		content = append(content, received.Content...)
		if received.RemainingCount == 0 {
			var batch []delivery
			err := json.Unmarshal(content, &batch)
			return batch, err
		}
	}
}
