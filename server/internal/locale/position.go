package locale

// FormatPosition returns a position along a route as a phrase, such as "at km 4.2" or "at mile 2.6".
func (l Locale) FormatPosition(distanceM float64) string {
	if l.Units == Imperial {
		return l.Translate("position.mile", Values{"Number": l.FormatNumber(distanceM/metresPerMile, 1)})
	}
	return l.Translate("position.kilometre", Values{"Number": l.FormatNumber(distanceM/metresPerKilometre, 1)})
}
