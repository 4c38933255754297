//go:build faults

package faults_test

import (
	"context"
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"foyer/dev/fixture"
	"foyer/dev/process"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

const (
	randomSeed      = 20270108
	writerCount     = 20
	writesPerWriter = 50
	writeInterval   = 400 * time.Millisecond
	faultInterval   = 700 * time.Millisecond
	// Covers the rescue of the jobs that a killed instance left running.
	deliveryTimeout = 6 * time.Minute
)

// writer is a resident who sends reports with a photo, and messages to the manager.
type writer struct {
	retryingClient
	buildingID, conversationID uuid.UUID
	reports                    []api.Report
	messages                   []api.Message
}

func (w *writer) sendReportAndMessage(ctx context.Context) error {
	form, contentType := fixture.EncodeFileForm("photo.jpg", fixture.CreateJPEG(320, 240))
	photo, err := decodeReply[api.MediaFile](w.sendRequest(ctx, http.MethodPost, "/media?clientId="+uuid.NewString(), contentType, form))
	if err != nil {
		return err
	}
	report, err := decodeReply[api.Report](w.sendRequest(ctx, http.MethodPost, "/reports", "application/json", lo.Must(json.Marshal(api.CreateReportRequest{
		ClientID: uuid.New(), BuildingID: w.buildingID, Category: api.ReportCategoryWater,
		Location: "Cellar", Description: "The pipe is dripping.", PhotoKeys: []uuid.UUID{photo.Key},
	}))))
	if err != nil {
		return err
	}
	message, err := decodeReply[api.Message](w.sendMessage(ctx, api.SendMessageEvent{ClientID: uuid.New(), ConversationID: w.conversationID, Text: "Hello"}))
	w.reports, w.messages = append(w.reports, report), append(w.messages, message)
	return err
}

func decodeReply[Body any](reply []byte, err error) (body Body, _ error) {
	if err == nil {
		err = json.Unmarshal(reply, &body)
	}
	return body, err
}

func queryColumn[Value any](t *testing.T, server *servertest.Server, query string) []Value {
	return lo.Must(pgx.CollectRows(lo.Must(server.Pool.Query(t.Context(), query)), pgx.RowTo[Value]))
}

// runWritersUnderFaults injects a random fault at each faultInterval until every writer is done.
func runWritersUnderFaults(t *testing.T, writers []*writer, faults map[string]func()) {
	var group errgroup.Group
	for _, current := range writers {
		group.Go(func() (err error) {
			for index := 0; index < writesPerWriter && err == nil; index++ {
				err = current.sendReportAndMessage(t.Context())
				time.Sleep(writeInterval)
			}
			return err
		})
	}

	names, counts := slices.Sorted(slices.Values(lo.Keys(faults))), map[string]int{}
	random, result := rand.New(rand.NewPCG(randomSeed, 0)), lo.Async(group.Wait)
	for {
		select {
		case err := <-result:
			t.Logf("injected faults: %v", counts)
			require.NoError(t, err)
			return
		case <-time.After(faultInterval):
			name := names[random.IntN(len(names))]
			counts[name]++
			faults[name]()
		}
	}
}

func TestWritesAndNotificationsSurviveFaults(t *testing.T) {
	server, pushes := servertest.CreateServer(t), &pushService{}
	instances := startInstances(t, server.Pool.Config().ConnString(), pushes)
	building := server.CreateBuilding()
	manager := building.CreateBuildingManager()
	manager.Put("/me/device", api.RegisterDeviceRequest{Token: "abcdef", Platform: api.DevicePlatformIos, TimeZone: "UTC"}).RequireSuccess()
	writers := lo.Times(writerCount, func(index int) *writer {
		resident := building.CreateResident(uuid.NewString())
		return &writer{
			retryingClient: retryingClient{instances, resident.GetSession().AccessToken, rand.New(rand.NewPCG(randomSeed, uint64(index+1)))},
			buildingID:     building.ID,
			conversationID: servertest.Decode[api.Conversation](resident.Post("/conversations", api.CreateConversationRequest{RecipientID: manager.ID})).ID,
		}
	})
	restartInstance := func(instance *process.Server) {
		instance.Kill()
		require.NoError(t, instance.Start(t.Context()))
	}

	runWritersUnderFaults(t, writers, map[string]func(){
		"kill first instance":  func() { restartInstance(instances[0]) },
		"kill second instance": func() { restartInstance(instances[1]) },
		"toggle push outage":   func() { pushes.isDown.Store(!pushes.isDown.Load()) },
		"cut database connections": func() {
			queryColumn[bool](t, server, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = '"+instanceApplicationName+"'")
		},
	})
	pushes.isDown.Store(false)

	reports := lo.FlatMap(writers, func(current *writer, _ int) []api.Report { return current.reports })
	reportIDs := lo.Map(reports, func(report api.Report, _ int) uuid.UUID { return report.ID })
	t.Run("each report exists once", func(t *testing.T) {
		require.Len(t, reportIDs, writerCount*writesPerWriter)
		assert.ElementsMatch(t, reportIDs, queryColumn[uuid.UUID](t, server, "SELECT id FROM reports"))
	})
	t.Run("each message exists once", func(t *testing.T) {
		messages := lo.FlatMap(writers, func(current *writer, _ int) []api.Message { return current.messages })
		expected := lo.Map(messages, func(message api.Message, _ int) uuid.UUID { return message.ID })
		assert.ElementsMatch(t, expected, queryColumn[uuid.UUID](t, server, "SELECT id FROM messages"))
	})
	t.Run("each photo is readable", func(t *testing.T) {
		reader := retryingClient{instances, manager.GetSession().AccessToken, writers[0].random}
		for _, report := range reports {
			_, err := reader.sendRequest(t.Context(), http.MethodGet, "/media/"+report.PhotoKeys[0].String(), "", nil)
			require.NoError(t, err)
		}
	})
	t.Run("each report has one notification", func(t *testing.T) {
		assert.ElementsMatch(t, reportIDs, queryColumn[uuid.UUID](t, server, "SELECT target_id FROM notifications WHERE target_type = 'report'"))
	})
	t.Run("each notification is pushed", func(t *testing.T) {
		paths := queryColumn[string](t, server, "SELECT format('/%s/%s', event_id, user_id) FROM notifications")
		assert.Eventually(t, func() bool {
			return lo.EveryBy(paths, func(path string) bool { return lo.T2(pushes.accepted.Load(path)).B })
		}, deliveryTimeout, time.Second)
	})
}
