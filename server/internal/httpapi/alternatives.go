package httpapi

import (
	"context"

	"github.com/google/uuid"

	"voral/server/api"
	"voral/server/internal/alternative"
	"voral/server/internal/hazardtext"
)

func (h *handler) ListAlternatives(ctx context.Context, request api.ListAlternativesRequestObject) (api.ListAlternativesResponseObject, error) {
	offer, err := h.Alternatives.FindOffer(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListAlternatives200JSONResponse{
		Items: mapSlice(offer.Alternatives, func(offered alternative.Alternative) api.Alternative {
			return mapAlternative(getReader(ctx), request.ID, offered)
		}),
		BetterStart: mapBestStart(offer.BetterStart),
	}, nil
}

func (h *handler) ApplyAlternative(ctx context.Context, request api.ApplyAlternativeRequestObject) (api.ApplyAlternativeResponseObject, error) {
	detail, err := h.Alternatives.ApplyAlternative(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ApplyAlternative202JSONResponse(h.mapRoute(ctx, detail)), nil
}

func (h *handler) UndoDetour(ctx context.Context, request api.UndoDetourRequestObject) (api.UndoDetourResponseObject, error) {
	detail, err := h.Alternatives.UndoDetour(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.UndoDetour200JSONResponse(h.mapRoute(ctx, detail)), nil
}

func mapAlternative(reader hazardtext.Reader, hazardID uuid.UUID, offered alternative.Alternative) api.Alternative {
	mapped := api.Alternative{
		ID:             offered.ID,
		HazardID:       hazardID,
		AddedDistanceM: roundMetres(offered.Detour.AddedDistanceM),
		AddedTimeS:     int(offered.AddedTime.Seconds()),
		NewScore:       offered.Result.Score.Value,
		Result:         mapScoreSummary(reader, offered.Result.BuildSummary()),
		Polyline:       offered.Detour.Polyline,
		StartDistanceM: roundMetres(offered.Detour.StartDistanceM),
		EndDistanceM:   roundMetres(offered.Detour.EndDistanceM),
		ViaRoadType:    api.RoadType(offered.Detour.Via.RoadType),
		ViaRoadLabel:   omitZero(offered.Detour.Via.RoadLabel),
	}
	if addedGainM := offered.Detour.AddedGainM; addedGainM != nil {
		mapped.AddedGainM = new(roundMetres(*addedGainM))
	}
	return mapped
}
