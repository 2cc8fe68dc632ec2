// Package api holds the OpenAPI description of the HTTP API and the code generated from it.
package api

import _ "embed"

// Spec is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Spec []byte
