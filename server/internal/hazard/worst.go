package hazard

import (
	"cmp"
	"slices"
)

// Among hazards of SeverityHigh, a road that cannot be ridden comes first, then the one that offers no way out.
var typesByUrgency = []Type{Closure, Tunnel, DangerousRoad, Weather, Roadworks, Unpaved}

var noticeKindsByUrgency = []NoticeKind{NoticeThunderstorm, NoticeBicycleBan}

// Finding is either a hazard or a notice: exactly one field is set.
type Finding struct {
	Hazard *Hazard `json:"hazard,omitempty"`
	Notice *Notice `json:"notice,omitempty"`
}

// FindWorst returns the finding to name beside the score, which a long route would dilute: a hazard of SeverityHigh,
// else a thunderstorm, else a bicycle ban. Of two of a kind it takes the longer. It returns false when there is none.
func FindWorst(hazards []Hazard, notices []Notice) (Finding, bool) {
	hazards = slices.DeleteFunc(slices.Clone(hazards), func(hazard Hazard) bool { return hazard.Severity < SeverityHigh })
	if len(hazards) > 0 {
		worst := slices.MinFunc(hazards, func(a, b Hazard) int {
			return cmp.Or(compareRanks(typesByUrgency, a.Type, b.Type), cmp.Compare(b.LengthM, a.LengthM))
		})
		return Finding{Hazard: &worst}, true
	}
	notices = slices.DeleteFunc(slices.Clone(notices), func(notice Notice) bool {
		return !slices.Contains(noticeKindsByUrgency, notice.Kind)
	})
	if len(notices) > 0 {
		worst := slices.MinFunc(notices, func(a, b Notice) int {
			return cmp.Or(compareRanks(noticeKindsByUrgency, a.Kind, b.Kind), cmp.Compare(b.LengthM, a.LengthM))
		})
		return Finding{Notice: &worst}, true
	}
	return Finding{}, false
}

func compareRanks[T comparable](ranking []T, a, b T) int {
	return cmp.Compare(slices.Index(ranking, a), slices.Index(ranking, b))
}
