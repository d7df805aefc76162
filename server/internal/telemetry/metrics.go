package telemetry

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics are the Prometheus metrics of one server.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// NewMetrics returns metrics that read pool and call countLiveClients at each scrape.
func NewMetrics(pool *pgxpool.Pool, countLiveClients func() int) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)

	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "nightpin_live_clients", Help: "Open WebSocket connections."},
		func() float64 { return float64(countLiveClients()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "nightpin_database_connections_in_use", Help: "PostgreSQL connections taken from the pool."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "nightpin_database_wait_seconds_total", Help: "Time spent waiting for a PostgreSQL connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })

	return &Metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "nightpin_http_request_duration_seconds",
			Help:    "Duration of HTTP requests.",
			Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10},
		}, []string{"route", "status"}),
		jobRuns: factory.NewCounterVec(
			prometheus.CounterOpts{Name: "nightpin_job_runs_total", Help: "Runs of background jobs, retries included."},
			[]string{"name", "result"}),
	}
}

// NewHandler returns a handler that serves /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveJob counts one run of a job, which failed if err is not nil.
func (m *Metrics) ObserveJob(name string, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	m.jobRuns.WithLabelValues(name, result).Inc()
}

func (m *Metrics) observeRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}
