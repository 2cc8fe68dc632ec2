// Package migrations holds the SQL migrations, in golang-migrate's naming scheme.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
