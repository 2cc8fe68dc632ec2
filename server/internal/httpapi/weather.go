package httpapi

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voral/server/api"
	"voral/server/internal/apperror"
	"voral/server/internal/hazard"
	"voral/server/internal/weather"
)

func (h *handler) PreviewRouteWeather(ctx context.Context, request api.PreviewRouteWeatherRequestObject) (api.PreviewRouteWeatherResponseObject, error) {
	ride, err := h.loadWeatherRide(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	startAt, err := weather.ResolveStart(request.Params.StartAt, h.Now())
	if err != nil {
		return nil, err
	}
	report, err := h.Weather.CheckRide(ctx, ride, startAt)
	if err != nil {
		return nil, err
	}
	reader := getReader(ctx)
	return api.PreviewRouteWeather200JSONResponse{
		Weather: mapRouteWeather(report, true),
		Hazards: mapSlice(report.Hazards, func(found hazard.Hazard) api.Hazard {
			mapped := mapHazard(reader, ride.Track, found)
			mapped.ID, mapped.PassAt = uuid.New(), new(startAt.Add(ride.Schedule.EstimateElapsed(found.StartDistanceM)))
			return mapped
		}),
		Notices: mapSlice(report.Notices, func(notice hazard.Notice) api.Notice { return mapNotice(reader, notice) }),
	}, nil
}

func (h *handler) CompareStartTimes(ctx context.Context, request api.CompareStartTimesRequestObject) (api.CompareStartTimesResponseObject, error) {
	ride, err := h.loadWeatherRide(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	zone, err := time.LoadLocation(request.Params.TimeZone)
	if err != nil || zone == time.Local {
		return nil, fmt.Errorf("%w: timeZone=%q is not an IANA name", apperror.ErrInvalidRequest, request.Params.TimeZone)
	}
	days, err := h.Weather.CompareStarts(ctx, ride, zone)
	if err != nil {
		return nil, err
	}
	return api.CompareStartTimes200JSONResponse{Days: mapSlice(days, mapStartDay)}, nil
}

// loadWeatherRide returns one of a premium user's own routes, at the user's current speeds.
func (h *handler) loadWeatherRide(ctx context.Context, routeID uuid.UUID) (weather.Ride, error) {
	user := getUser(ctx)
	if err := user.RequirePremium(); err != nil {
		return weather.Ride{}, err
	}
	detail, err := h.Library.GetRoute(ctx, user.ID, routeID)
	if err != nil {
		return weather.Ride{}, err
	}
	return detail.BuildRide(user.AppliedSpeeds()), nil
}
