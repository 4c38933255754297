package app

import (
	"net/http"

	"foyer/internal/account"
	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/articles"
	"foyer/internal/auth"
	"foyer/internal/buildings"
	"foyer/internal/chat"
	"foyer/internal/documents"
	"foyer/internal/jobs"
	"foyer/internal/listings"
	"foyer/internal/media"
	"foyer/internal/moderation"
	"foyer/internal/notices"
	"foyer/internal/notifications"
	"foyer/internal/privacy"
	"foyer/internal/reports"
	"foyer/internal/routing"
	"foyer/internal/services"
)

// The aliases give the embedded fields of features distinct names.
type (
	accountHandler       = account.Handler
	articlesHandler      = articles.Handler
	authHandler          = auth.Handler
	buildingsHandler     = buildings.Handler
	chatHandler          = chat.Handler
	documentsHandler     = documents.Handler
	listingsHandler      = listings.Handler
	mediaHandler         = media.Service
	moderationHandler    = moderation.Handler
	noticesHandler       = notices.Handler
	notificationsHandler = notifications.Service
	privacyHandler       = privacy.Handler
	reportsHandler       = reports.Handler
)

// features implements api.StrictServerInterface through the methods of its embedded handlers.
type features struct {
	*accountHandler
	*articlesHandler
	*authHandler
	*buildingsHandler
	*chatHandler
	*documentsHandler
	*healthHandler
	*listingsHandler
	*mediaHandler
	*moderationHandler
	*noticesHandler
	*notificationsHandler
	*privacyHandler
	*reportsHandler
}

func newFeatures(shared *services.Services) *features {
	authentication := auth.NewHandler(shared)
	return &features{
		accountHandler:       &account.Handler{Services: shared, Auth: authentication},
		articlesHandler:      &articles.Handler{Services: shared},
		authHandler:          authentication,
		buildingsHandler:     &buildings.Handler{Services: shared},
		chatHandler:          &chat.Handler{Services: shared},
		documentsHandler:     &documents.Handler{Services: shared},
		healthHandler:        &healthHandler{pool: shared.Store.Pool},
		listingsHandler:      &listings.Handler{Services: shared},
		mediaHandler:         shared.Media,
		moderationHandler:    &moderation.Handler{Services: shared},
		noticesHandler:       &notices.Handler{Services: shared},
		notificationsHandler: shared.Notifications,
		privacyHandler:       &privacy.Handler{Services: shared, Auth: authentication},
		reportsHandler:       &reports.Handler{Services: shared},
	}
}

func (f *features) registerJobs(runner *jobs.Runner) {
	f.accountHandler.RegisterJobs(runner)
	f.articlesHandler.RegisterJobs(runner)
	f.authHandler.RegisterJobs(runner)
	f.buildingsHandler.RegisterJobs(runner)
	f.listingsHandler.RegisterJobs(runner)
	f.mediaHandler.RegisterJobs(runner)
	f.noticesHandler.RegisterJobs(runner)
	f.notificationsHandler.RegisterJobs(runner)
	f.privacyHandler.RegisterJobs(runner)
	f.reportsHandler.RegisterJobs(runner)
}

func (f *features) createRouter(shared *services.Services) *routing.Router {
	router := routing.NewRouter(f.Authenticate)
	strictHandler := api.NewStrictHandlerWithOptions(f, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingProblem,
		ResponseErrorHandlerFunc: apperr.WriteProblem,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{BaseRouter: router, ErrorHandlerFunc: writeDecodingProblem})

	router.HandleFunc("GET /ws", shared.Hub.ServeSocket)
	router.HandleFunc("GET /media/{key}", shared.Media.ServeMedia)
	f.buildingsHandler.RegisterRoutes(router)
	f.documentsHandler.RegisterRoutes(router)
	f.notificationsHandler.RegisterRoutes(router)
	f.privacyHandler.RegisterRoutes(router)
	f.RegisterEvents()
	return router
}

// writeDecodingProblem handles input that passed validation and does not fit its Go type, such as
// a date that is not in the calendar.
func writeDecodingProblem(w http.ResponseWriter, r *http.Request, _ error) {
	apperr.WriteProblem(w, r, apperr.NewInvalid("invalid_value", "a parameter or the body cannot be decoded"))
}
