// Package api holds the contract: openapi.yaml and the models generated from it. Feature services
// take and return these models. The generated HTTP server is in internal/httpapi.
package api

import _ "embed" // for the go:embed directive

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
