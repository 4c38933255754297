//go:build faults

package faults_test

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/s3blob"

	"foyer/dev/process"
	"foyer/internal/app"
	"foyer/internal/config"
	"foyer/internal/db"
	"foyer/internal/mail"
	"foyer/internal/postgres"
	"foyer/internal/push"
)

const instanceApplicationName = "foyer_fault_instance"

// TestMain lets the test binary act as an instance. It is cmd/foyer's wiring, except that pushes go
// to the test's pushService, because the production hosts are not configurable.
func TestMain(m *testing.M) {
	if len(os.Args) != 2 || os.Args[1] != "serve" {
		m.Run()
		return
	}
	ctx := context.Background()
	configuration := lo.Must(config.LoadServer())
	pool := lo.Must(postgres.Connect(ctx, configuration.DatabaseURL))
	providers := map[string]push.Provider{push.PlatformIOS: forwardingProvider{os.Getenv("PUSH_SERVICE_URL")}}
	instance := lo.Must(app.New(app.Options{
		Settings: configuration.Settings, Pool: pool, Bucket: lo.Must(blob.OpenBucket(ctx, configuration.StorageURL)),
		Push: &push.DirectGateway{Queries: db.New(pool), Providers: providers, Now: time.Now}, Mail: mail.DisabledSender{}, Now: time.Now,
	}))
	lo.Must0(instance.Serve(ctx, lo.Must(net.Listen("tcp", configuration.HTTPAddress))))
}

type forwardingProvider struct{ serviceURL string }

func (p forwardingProvider) Deliver(_ context.Context, message push.Message) push.Result {
	response, err := http.Head(p.serviceURL + "/" + message.EventID.String() + "/" + message.UserID.String())
	if err != nil || response.StatusCode != http.StatusOK {
		return push.Result{Outcome: push.OutcomeUnavailable}
	}
	return push.Result{Outcome: push.OutcomeAccepted}
}

// pushService records the paths "/<event id>/<user id>" that it has accepted.
type pushService struct {
	isDown   atomic.Bool
	accepted sync.Map
}

func (s *pushService) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if s.isDown.Load() {
		w.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	s.accepted.Store(r.URL.Path, true)
}

// startInstances starts two processes on one database and one S3-compatible store.
func startInstances(t *testing.T, databaseURL string, pushes *pushService) []*process.Server {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("foyer"))
	storage, pushServer := httptest.NewServer(gofakes3.New(backend).Server()), httptest.NewServer(pushes)
	t.Cleanup(storage.Close)
	t.Cleanup(pushServer.Close)

	return lo.Times(2, func(int) *process.Server {
		instance := process.NewServer(lo.Must(os.Executable()), databaseURL, "s3://foyer?region=local&use_path_style=true&endpoint="+storage.URL)
		instance.Environment = append(instance.Environment,
			"AWS_ACCESS_KEY_ID=test", "AWS_SECRET_ACCESS_KEY=test", "AWS_EC2_METADATA_DISABLED=true",
			"PGAPPNAME="+instanceApplicationName, "PUSH_SERVICE_URL="+pushServer.URL,
		)
		require.NoError(t, instance.Start(t.Context()))
		t.Cleanup(instance.Kill)
		return instance
	})
}
