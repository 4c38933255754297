package app

import (
	"log/slog"
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"foyer/internal/services"
)

// observer logs and measures requests.
type observer struct {
	metricsHandler  http.Handler
	requestDuration *prometheus.HistogramVec
}

func newObserver(shared *services.Services) *observer {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "foyer_open_sockets", Help: "WebSockets on this instance."},
		func() float64 { return float64(shared.Hub.CountSockets()) },
	)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "foyer_database_connections_in_use", Help: "Acquired connections of the pool."},
		func() float64 { return float64(shared.Store.Pool.Stat().AcquiredConns()) },
	)
	return &observer{
		metricsHandler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "foyer_http_request_duration_seconds", Help: "Duration of HTTP requests."},
			[]string{"route", "status"},
		),
	}
}

// observeRequests records the route pattern only. The path, query, headers and client address can
// hold codes, search text and tokens.
func (o *observer) observeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		result := httpsnoop.CaptureMetrics(next, w, r)
		o.requestDuration.WithLabelValues(r.Pattern, strconv.Itoa(result.Code)).Observe(result.Duration.Seconds())
		slog.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("route", r.Pattern),
			slog.Int("status", result.Code),
			slog.Int64("bytes", result.Written),
			slog.Int64("durationMs", result.Duration.Milliseconds()),
		)
	})
}
