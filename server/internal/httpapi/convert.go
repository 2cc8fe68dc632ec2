package httpapi

// mapSlice never returns nil, which would be sent as null where the schema requires an array.
func mapSlice[Source, Target any](items []Source, mapItem func(Source) Target) []Target {
	mapped := make([]Target, len(items))
	for index, item := range items {
		mapped[index] = mapItem(item)
	}
	return mapped
}

// omitZero returns nil for the zero value.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
