// Package pages serves the HTML pages: the target of the sign-in link, and the legal pages that the
// app stores require.
package pages

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

const contentSecurityPolicy = "default-src 'self'; connect-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed assets
	assetFiles embed.FS
)

var templateByPath = map[string]*template.Template{
	"/sign-in":          parseTemplate("sign_in"),
	"/privacy":          parseTemplate("privacy"),
	"/terms":            parseTemplate("terms"),
	"/account-deletion": parseTemplate("account_deletion"),
}

type templateData struct {
	SupportEmail string
}

// AddRoutes adds the pages and their assets to router.
func AddRoutes(router chi.Router, supportEmail string) {
	router = router.With(
		middleware.SetHeader("Content-Security-Policy", contentSecurityPolicy),
		middleware.SetHeader("Cache-Control", "public, max-age=3600"),
	)
	router.Method(http.MethodGet, "/assets/{name}", http.FileServerFS(assetFiles))
	for path, pageTemplate := range templateByPath {
		renderPage := func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Content-Type", "text/html; charset=utf-8")
			_ = pageTemplate.Execute(w, templateData{SupportEmail: supportEmail}) // Fails only if the client has disconnected.
		}
		router.Get(path, renderPage)
		router.Head(path, renderPage) // Link checkers in mail filters and app stores send HEAD.
	}
}

func parseTemplate(name string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/layout.html.tmpl", "templates/"+name+".html.tmpl"))
}
