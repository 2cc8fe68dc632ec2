package hazard

// SourceStatus tells how much of a track was checked against one source of data. The values are stored, and are those of
// the API's enumeration of the same name.
type SourceStatus string

// Source statuses.
const (
	StatusChecked   SourceStatus = "checked"
	StatusPartial   SourceStatus = "partial"
	StatusUnchecked SourceStatus = "unchecked"
)
