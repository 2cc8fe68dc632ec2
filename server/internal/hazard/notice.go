package hazard

// NoticeKind is the kind of a Notice.
type NoticeKind string

// Notice kinds.
const (
	NoticeBicycleBan      NoticeKind = "bicycle_ban"
	NoticePrivateWay      NoticeKind = "private_way"
	NoticeSteps           NoticeKind = "steps"
	NoticeFord            NoticeKind = "ford"
	NoticeSeasonalClosure NoticeKind = "seasonal_closure"
	NoticeSteepDescent    NoticeKind = "steep_descent"
	NoticeGusts           NoticeKind = "gusts"
	NoticeThunderstorm    NoticeKind = "thunderstorm"
	NoticeFog             NoticeKind = "fog"
	NoticeSnow            NoticeKind = "snow"
	NoticeDarkness        NoticeKind = "darkness"
	// NoticeWeatherIfSlower is adverse weather that a rider who climbs slower than estimated would meet.
	NoticeWeatherIfSlower NoticeKind = "weather_if_slower"
	// NoticeUnlocatedIncident is an incident without coordinates on a road that the route uses.
	NoticeUnlocatedIncident NoticeKind = "unlocated_incident"
)

// Notice is an unscored stretch of a route. It is stored as JSON, so field names are a storage format.
type Notice struct {
	Kind NoticeKind `json:"kind"`
	Extent
	// Cause is set for NoticeWeatherIfSlower and NoticeUnlocatedIncident.
	Cause Cause `json:"cause,omitempty"`
	Facts Facts `json:"facts"`
}
