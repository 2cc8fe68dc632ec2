package httpapi

import "math"

// mapSlice never returns nil, which would be sent as null where the schema requires an array.
func mapSlice[Source, Target any](items []Source, mapItem func(Source) Target) []Target {
	mapped := make([]Target, len(items))
	for index, item := range items {
		mapped[index] = mapItem(item)
	}
	return mapped
}

// mapStrings is mapSlice between two string types.
func mapStrings[To, From ~string](items []From) []To {
	return mapSlice(items, func(item From) To { return To(item) })
}

// omitZero returns nil for the zero value.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// getOrZero is the inverse of omitZero.
func getOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// roundDecimals keeps meaningless digits, which do not compress, out of a reply.
func roundDecimals(value float64, decimalCount int) float64 {
	scale := math.Pow10(decimalCount)
	return math.Round(value*scale) / scale
}

func roundMetres(valueM float64) float64 {
	return roundDecimals(valueM, 1)
}

func roundCoordinate(degrees float64) float64 {
	return roundDecimals(degrees, 6)
}
